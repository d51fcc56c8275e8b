/** The journal store's state. */

import {
    EMPTY_FILTER,
    type BackupRecord,
    type Report,
    type ReportDraft,
    type ReportFilter,
    type ReportList,
} from '../models';
import type { Damage } from '../services';

export type Toast = 'saved' | 'renamed' | 'merged' | 'backupSaved' | 'restored' | 'writeFailed';

export interface JournalState {
    status: 'loading' | 'ready' | 'readFailed' | 'unsupportedSchema';
    /** Every stored report that is not soft-deleted. */
    reports: ReportList;
    /** Counts the reports added since launch. */
    additionCount: number;
    /** Null once the user dismisses the notice. */
    damage: Damage | null;
    lastBackup: BackupRecord | null;

    /** Reports whose deletion has not been written yet. */
    deletingIds: readonly string[];
    /** Soft-deleted reports that Undo would restore. */
    undoableReports: readonly Report[];
    /** The trail filter that a deletion cleared, for Undo to restore. */
    undoableTrailKey: string | null;

    filter: ReportFilter;
    /** Incremented to make Reports start from the top. */
    viewResetCount: number;
    trailSearchText: string;

    /** The values of Add Report. Null until the user changes them. */
    draft: ReportDraft | null;
    /** The id that saving the draft will give its report. */
    draftReportId: string;
    /** The name that Add Report opened with. */
    prefilledTrailName: string;
    /** True while the draft is being saved or discarded. */
    isDraftLocked: boolean;

    toast: Toast | null;
    /** What made the latest failed write fail. */
    failureCause: 'storage' | 'app';
}

export const INITIAL_STATE: JournalState = {
    status: 'loading',
    reports: [],
    additionCount: 0,
    damage: null,
    lastBackup: null,
    deletingIds: [],
    undoableReports: [],
    undoableTrailKey: null,
    filter: EMPTY_FILTER,
    viewResetCount: 0,
    trailSearchText: '',
    draft: null,
    draftReportId: '',
    prefilledTrailName: '',
    isDraftLocked: false,
    toast: null,
    failureCause: 'storage',
};
