/** How the state changes once reports have been written. Each function is pure. */

import {
    applyReportChanges,
    EMPTY_FILTER,
    filterReports,
    findReport,
    insertReports,
    widenFilter,
    type Report,
} from '../models';
import type { JournalState } from './journalState';

/** `writtenReports` is never empty. */
export type Transition = (state: JournalState, writtenReports: Report[]) => JournalState;

/** Clears each search and filter that would hide `report`. */
function revealReport(state: JournalState, report: Report): JournalState {
    const text = state.trailSearchText;
    const isTrailListed = filterReports([{ ...report, note: null }], { text }).length > 0;
    return {
        ...state,
        filter: widenFilter(state.filter, report),
        trailSearchText: isTrailListed ? text : '',
    };
}

/** Also clears the trail filter if its trail has no report left. */
export function applyChanges(state: JournalState, writtenReports: Report[]): JournalState {
    const reports = applyReportChanges(state.reports, writtenReports);
    const { trailKey } = state.filter;
    const isTrailEmptied =
        trailKey !== null && !reports.some((report) => report.trailKey === trailKey);
    return {
        ...state,
        reports,
        filter: isTrailEmptied ? { ...state.filter, trailKey: null } : state.filter,
        undoableReports: state.undoableReports
            .map((report) => findReport(writtenReports, report.id) ?? report)
            .filter((report) => report.deletedAt !== null),
    };
}

export function applyAddition(state: JournalState, [report]: Report[]): JournalState {
    return {
        ...revealReport(state, report),
        reports: insertReports(state.reports, [report]),
        additionCount: state.additionCount + 1,
        viewResetCount: state.viewResetCount + 1,
    };
}

export function applyEdit(state: JournalState, [report]: Report[]): JournalState {
    return revealReport(applyChanges(state, [report]), report);
}

export function applyDeletion(state: JournalState, [report]: Report[]): JournalState {
    const nextState = applyChanges(state, [report]);
    const isFilterCleared = nextState.filter.trailKey !== state.filter.trailKey;
    return {
        ...nextState,
        undoableReports: [...state.undoableReports, report],
        undoableTrailKey: isFilterCleared ? report.trailKey : state.undoableTrailKey,
    };
}

export function applyUndo(state: JournalState, writtenReports: Report[]): JournalState {
    const nextState = applyChanges(state, writtenReports);
    const trailKey = state.undoableTrailKey;
    if (!writtenReports.some((report) => report.trailKey === trailKey)) return nextState;
    return { ...nextState, filter: { ...state.filter, trailKey }, undoableTrailKey: null };
}

/** Once no report is left under the old name, its history continues under the new one. */
export function applyRename(state: JournalState, writtenReports: Report[]): JournalState {
    const [report] = writtenReports;
    const nextState = applyChanges(state, writtenReports);
    if (nextState.filter.trailKey === state.filter.trailKey) return nextState;
    return {
        ...revealReport(nextState, report),
        filter: { ...EMPTY_FILTER, trailKey: report.trailKey },
    };
}
