/** Saving the journal to a file, and merging a file into it. */

import {
    addRestoredReports,
    createBackupRecord,
    planRestore,
    type Backup,
    type BackupRecord,
    type RestorePlan,
} from '../models';
import {
    createBackupFileName,
    MAX_BACKUP_BYTES,
    readBackup,
    serializeBackup,
    writeBackupRecord,
    type BackupRefusal,
    type Device,
} from '../services';
import type { ActionContext } from './actionContext';
import { applyChanges } from './transitions';

export type BackupProblem = BackupRefusal | 'notSaved' | 'journalTooLarge';

export interface RestorePreview {
    backup: Backup;
    plan: RestorePlan;
}

export interface BackupActions {
    /** Resolves to null if the file was saved, or if the user cancels. */
    saveBackup: () => Promise<BackupProblem | null>;
    /** Lets the user pick a file, and changes nothing. Resolves to null if they cancel. */
    previewRestore: () => Promise<RestorePreview | BackupRefusal | null>;
    /** Resolves to false if a write failed. Calling it again then restores the rest. */
    restoreBackup: (backup: Backup, onProgress?: (fraction: number) => void) => Promise<boolean>;
}

export function createBackupActions(
    {
        store,
        storage,
        repository,
        showToast,
        enqueueTask,
        enqueueWrite,
        commitReports,
    }: ActionContext,
    device: Pick<Device, 'saveFile' | 'pickFile'>,
): BackupActions {
    function recordBackup(lastBackup: BackupRecord): Promise<void> {
        store.setState({ lastBackup });
        return writeBackupRecord(storage, lastBackup);
    }

    async function saveBackup(): Promise<BackupProblem | null> {
        store.setState({ toast: null });
        // Through the queue, so that the file includes every write that is still pending.
        const storedReports = await enqueueTask(() => repository.getReports());
        const reports = storedReports.filter((report) => report.deletedAt === null);
        const exportedAt = Date.now();
        const text = serializeBackup(reports, exportedAt);
        // A file that restoring would refuse is no backup.
        if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) return 'journalTooLarge';
        try {
            if (!(await device.saveFile(createBackupFileName(exportedAt), text))) return null;
        } catch {
            return 'notSaved';
        }
        // The file is safe even if its time cannot be recorded.
        await enqueueTask(() => recordBackup(createBackupRecord(exportedAt, reports))).catch(
            () => undefined,
        );
        showToast('backupSaved');
        return null;
    }

    async function previewRestore(): Promise<RestorePreview | BackupRefusal | null> {
        const file = await device.pickFile();
        if (!file) return null;
        const backup = await readBackup(file);
        if (typeof backup === 'string') return backup;
        return {
            backup,
            plan: await enqueueTask(() => planRestore(repository.getReports(), backup)),
        };
    }

    async function recordRestore(
        { exportedAt, reports }: Backup,
        plan: RestorePlan,
    ): Promise<void> {
        const { reports: currentReports, lastBackup } = store.getState();
        if (currentReports.length === 0 && exportedAt !== null) {
            await recordBackup(createBackupRecord(exportedAt, reports));
        } else if (lastBackup && lastBackup.savedAt !== exportedAt) {
            await recordBackup(addRestoredReports(lastBackup, plan.reportsToWrite));
        }
    }

    function restoreBackup(
        backup: Backup,
        onProgress?: (fraction: number) => void,
    ): Promise<boolean> {
        return enqueueWrite(async () => {
            const plan = planRestore(repository.getReports(), backup);
            // First, because a rerun after a kill can no longer tell that the journal was empty.
            await recordRestore(backup, plan);
            await commitReports(plan.reportsToWrite, applyChanges, onProgress);
            showToast('restored');
        });
    }

    return { saveBackup, previewRestore, restoreBackup };
}
