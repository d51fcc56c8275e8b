/** The journal store's state, and its pure transitions. */

import {
    applyReportChange,
    filterReportsByTrail,
    searchReports,
    type Report,
    type ReportList,
} from '../models';

export type Toast = 'saved' | 'writeFailed';

export interface JournalState {
    status: 'loading' | 'ready' | 'readFailed' | 'unsupportedSchema';
    /** Every stored report that is not soft-deleted. */
    reports: ReportList;
    /** Soft-deleted reports that Undo would restore. */
    undoableReports: readonly Report[];
    searchText: string;
    /** The trailKey that Reports is filtered to. */
    trailFilter: string | null;
    /** The trail filter that a deletion cleared, for Undo to restore. */
    undoableTrailFilter: string | null;
    /** Incremented to make Reports scroll to the top. */
    viewResetCount: number;
    toast: Toast | null;
    /** Bad rows found by this launch. Zero once the user dismisses the notice. */
    badRowCount: number;
}

export const INITIAL_STATE: JournalState = {
    status: 'loading',
    reports: [],
    undoableReports: [],
    searchText: '',
    trailFilter: null,
    undoableTrailFilter: null,
    viewResetCount: 0,
    toast: null,
    badRowCount: 0,
};

/** Also clears a search or trail filter that would hide `report`. */
export function applyAddition(state: JournalState, report: Report): JournalState {
    const matchesSearch = searchReports([report], state.searchText).length > 0;
    const matchesFilter = filterReportsByTrail([report], state.trailFilter).length > 0;
    return {
        ...state,
        reports: applyReportChange(state.reports, undefined, report),
        searchText: matchesSearch ? state.searchText : '',
        trailFilter: matchesFilter ? state.trailFilter : null,
        viewResetCount: state.viewResetCount + 1,
    };
}

/** Also clears the trail filter if its trail has no report left. */
export function applyUpdate(state: JournalState, previous: Report, next: Report): JournalState {
    const reports = applyReportChange(state.reports, previous, next);
    const isFilterEmptied =
        previous.trailKey === state.trailFilter &&
        !reports.some((report) => report.trailKey === state.trailFilter);
    return { ...state, reports, trailFilter: isFilterEmptied ? null : state.trailFilter };
}

export function applyDeletion(
    state: JournalState,
    previous: Report,
    deleted: Report,
): JournalState {
    const nextState = applyUpdate(state, previous, deleted);
    const isFilterCleared = nextState.trailFilter !== state.trailFilter;
    return {
        ...nextState,
        undoableReports: [...state.undoableReports, deleted],
        undoableTrailFilter: isFilterCleared ? state.trailFilter : state.undoableTrailFilter,
    };
}

export function applyRestoration(
    state: JournalState,
    deleted: Report,
    restored: Report,
): JournalState {
    const nextState = {
        ...applyUpdate(state, deleted, restored),
        undoableReports: state.undoableReports.filter((report) => report !== deleted),
    };
    if (restored.trailKey !== state.undoableTrailFilter) return nextState;
    // A filter chosen after the deletion takes precedence.
    return {
        ...nextState,
        trailFilter: state.trailFilter ?? restored.trailKey,
        undoableTrailFilter: null,
    };
}
