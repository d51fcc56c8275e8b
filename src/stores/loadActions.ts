/** Opening the journal, at launch and when the user retries after a failed read. */

import { findReport, insertReports } from '../models';
import { readBackupRecord, UnsupportedSchemaError, type Device } from '../services';
import type { ActionContext } from './actionContext';
import { purgeDeletedReports } from './purge';

export interface LoadActions {
    openJournal: () => Promise<void>;
    dismissDamageNotice: () => Promise<void>;
}

export function createLoadActions(
    context: ActionContext,
    { createId }: Pick<Device, 'createId'>,
): LoadActions {
    const { store, storage, repository, draftRepository, enqueueTask } = context;

    async function loadJournal(): Promise<void> {
        // Never read twice: iOS serves a rejected write from its cache.
        if (store.getState().status === 'ready') return;
        const { reports, damage } = await repository.loadJournal();
        // Only now, or a draft that was read but never shown would be erased in the background.
        const [storedDraft, lastBackup] = await Promise.all([
            draftRepository.readDraft(),
            readBackupRecord(storage),
        ]);
        const draft =
            storedDraft && !findReport(reports, storedDraft.reportId) ? storedDraft : null;
        store.setState({
            status: 'ready',
            reports: insertReports([], reports),
            damage,
            lastBackup,
            draft: draft?.values ?? null,
            draftReportId: draft?.reportId ?? createId(),
        });
        const draftWrite = draftRepository.writeDraft(draft);
        const hasDeletedReports = store.getState().reports.length < reports.length;
        if (hasDeletedReports) void draftWrite.then(() => purgeDeletedReports(context));
        // A full disk must not fail the load. The next write repeats the repair.
        await repository.runStartupMaintenance().catch(() => undefined);
    }

    async function openJournal(): Promise<void> {
        try {
            await enqueueTask(loadJournal);
        } catch (error) {
            const isUnsupported = error instanceof UnsupportedSchemaError;
            store.setState({ status: isUnsupported ? 'unsupportedSchema' : 'readFailed' });
        }
    }

    async function dismissDamageNotice(): Promise<void> {
        store.setState({ damage: null });
        // If this write fails, the notice returns at the next launch.
        await enqueueTask(() => repository.dismissDamage()).catch(() => undefined);
    }

    return { openJournal, dismissDamageNotice };
}
