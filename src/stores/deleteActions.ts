/** Soft deletion, and the undo window that ends in a purge. */

import { findReport } from '../models';
import type { ActionContext } from './actionContext';
import { purgeDeletedReports } from './purge';
import { applyDeletion, applyUndo } from './transitions';

const UNDO_TIMEOUT_MS = 5000;

export interface DeleteActions {
    /** The report stays listed for at least `delayMs`. Resolves to false if the write failed. */
    deleteReport: (reportId: string, delayMs?: number) => Promise<boolean>;
    /** Includes deletions whose write is pending. Resolves to false if a write failed. */
    undoDeletions: () => Promise<boolean>;
    /** Does nothing while an undo is pending or has failed. */
    closeUndoWindow: () => Promise<void>;
}

async function startDelay(delayMs: number): Promise<void> {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function createDeleteActions(context: ActionContext): DeleteActions {
    const { store, enqueueWriteWithToast, commitReports } = context;
    const idsWithUndoRequest = new Set<string>();
    let undoTimer: ReturnType<typeof setTimeout> | undefined;
    let pendingWriteCount = 0;

    function getUndoableIds(): string[] {
        const { undoableReports, deletingIds } = store.getState();
        return [...undoableReports.map((report) => report.id), ...deletingIds];
    }

    /** Suspends the undo timeout until no such write is pending, then restarts it in full. */
    async function writeWithinUndoWindow(task: () => Promise<void>): Promise<boolean> {
        clearTimeout(undoTimer);
        pendingWriteCount += 1;
        const isWritten = await enqueueWriteWithToast(task);
        pendingWriteCount -= 1;
        if (pendingWriteCount === 0 && store.getState().undoableReports.length > 0) {
            undoTimer = setTimeout(closeUndoWindow, UNDO_TIMEOUT_MS);
        }
        return isWritten;
    }

    async function deleteReport(reportId: string, delayMs = 0): Promise<boolean> {
        const delay = startDelay(delayMs);
        idsWithUndoRequest.delete(reportId);
        store.setState(({ deletingIds }) => ({ deletingIds: [...deletingIds, reportId] }));
        const isDeleted = await writeWithinUndoWindow(async () => {
            await delay;
            const report = findReport(store.getState().reports, reportId);
            if (report) await commitReports([{ ...report, deletedAt: Date.now() }], applyDeletion);
        });
        store.setState(({ deletingIds }) => ({
            deletingIds: deletingIds.filter((id) => id !== reportId),
        }));
        return isDeleted;
    }

    function undoDeletions(): Promise<boolean> {
        getUndoableIds().forEach((id) => idsWithUndoRequest.add(id));
        return writeWithinUndoWindow(() => {
            // By now the queue has written every earlier deletion, and no later one.
            const { undoableReports } = store.getState();
            return commitReports(
                undoableReports.map((report) => ({ ...report, deletedAt: null })),
                applyUndo,
            );
        });
    }

    async function closeUndoWindow(): Promise<void> {
        clearTimeout(undoTimer);
        if (getUndoableIds().some((id) => idsWithUndoRequest.has(id))) return;
        store.setState({ undoableReports: [], undoableTrailKey: null });
        await purgeDeletedReports(context);
    }

    return { deleteReport, undoDeletions, closeUndoWindow };
}
