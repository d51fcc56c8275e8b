/** Permanent removal of soft-deleted reports. */

import { findReport } from '../models';
import type { ActionContext } from './actionContext';

/** The reports are already hidden, so a failure is left to the next purge or launch. */
export async function purgeDeletedReports(context: ActionContext): Promise<void> {
    const { store, repository, draftRepository } = context;

    function isPurgeable(reportId: string): boolean {
        // Without its report, a draft that is still stored would come back as unsaved.
        return (
            !findReport(store.getState().undoableReports, reportId) &&
            !draftRepository.hasDraftOf(reportId)
        );
    }

    async function removeReports(): Promise<void> {
        const removedIds = repository
            .getReports()
            .filter((report) => report.deletedAt !== null && isPurgeable(report.id))
            .map((report) => report.id);
        if (removedIds.length > 0) await repository.writeBatch({ removedIds });
    }

    await context.enqueueTask(removeReports).catch(() => undefined);
}
