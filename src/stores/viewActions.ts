/** What Reports and Trails are narrowed to. */

import { EMPTY_FILTER, type ReportFilter } from '../models';
import type { ActionContext } from './actionContext';

export interface ViewActions {
    updateFilter: (changes: Partial<ReportFilter>) => void;
    /** Replaces the whole filter, and makes Reports start from the top. */
    resetReportsView: (filter: Partial<ReportFilter>) => void;
    setTrailSearchText: (trailSearchText: string) => void;
}

export function createViewActions({ store }: ActionContext): ViewActions {
    function updateFilter(changes: Partial<ReportFilter>): void {
        // Undo must not replace a view that the user has chosen since the deletion.
        store.setState(({ filter }) => ({
            filter: { ...filter, ...changes },
            undoableTrailKey: null,
        }));
    }

    function resetReportsView(filter: Partial<ReportFilter>): void {
        updateFilter({ ...EMPTY_FILTER, ...filter });
        store.setState(({ viewResetCount }) => ({ viewResetCount: viewResetCount + 1 }));
    }

    return {
        updateFilter,
        resetReportsView,
        setTrailSearchText: (trailSearchText) => store.setState({ trailSearchText }),
    };
}
