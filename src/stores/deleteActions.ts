/** Soft deletion, and the undo window that ends in a purge. */

import { findReport } from '../models';
import type { ActionContext } from './actionContext';
import { applyDeletion, applyRestoration } from './journalState';
import { purgeReports } from './purge';

const UNDO_TIMEOUT_MS = 5000;

export interface DeleteActions {
    /** Resolves to false if the write failed. */
    deleteReport: (reportId: string) => Promise<boolean>;
    /** Resolves to false if a write failed. Reports that were not restored stay undoable. */
    undoDeletions: () => Promise<boolean>;
    closeUndoWindow: () => Promise<void>;
}

export function createDeleteActions(context: ActionContext): DeleteActions {
    const { store, repository, enqueueUserWrite } = context;
    let undoTimer: ReturnType<typeof setTimeout> | undefined;

    /** Suspends the undo timeout during `task`, then restarts it in full. */
    async function writeWithinUndoWindow(task: () => Promise<void>): Promise<boolean> {
        clearTimeout(undoTimer);
        const isWritten = await enqueueUserWrite(task);
        clearTimeout(undoTimer);
        if (store.getState().undoableReports.length > 0) {
            undoTimer = setTimeout(closeUndoWindow, UNDO_TIMEOUT_MS);
        }
        return isWritten;
    }

    function deleteReport(reportId: string): Promise<boolean> {
        return writeWithinUndoWindow(async () => {
            const previous = findReport(store.getState().reports, reportId);
            if (!previous) return;
            const deleted = { ...previous, deletedAt: Date.now() };
            await repository.replaceReport(previous, deleted);
            store.setState((state) => applyDeletion(state, previous, deleted));
        });
    }

    function undoDeletions(): Promise<boolean> {
        // Read before enqueueing, because the window can close while the task waits.
        const { undoableReports } = store.getState();
        return writeWithinUndoWindow(async () => {
            for (const deleted of undoableReports) {
                // After a double tap, the first call has already restored it.
                if (!repository.isStoredVersion(deleted)) continue;
                const restored = { ...deleted, deletedAt: null };
                await repository.replaceReport(deleted, restored);
                store.setState((state) => applyRestoration(state, deleted, restored));
            }
        });
    }

    function closeUndoWindow(): Promise<void> {
        clearTimeout(undoTimer);
        const { undoableReports } = store.getState();
        store.setState({ undoableReports: [], undoableTrailFilter: null });
        return purgeReports(context, undoableReports);
    }

    return { deleteReport, undoDeletions, closeUndoWindow };
}
