/** The `lastBackup` value. */

import type { BackupRecord } from '../models';
import { isTimestamp } from '../utils';
import { readOptionalFields, type KeyValueStorage } from './storage';

const LAST_BACKUP_KEY = 'lastBackup';

export async function readBackupRecord(storage: KeyValueStorage): Promise<BackupRecord | null> {
    const { savedAt, latestUpdatedAt, restoredIds } = await readOptionalFields(
        storage,
        LAST_BACKUP_KEY,
    );
    const isValid =
        isTimestamp(savedAt) && typeof latestUpdatedAt === 'number' && Array.isArray(restoredIds);
    return isValid ? { savedAt, latestUpdatedAt, restoredIds } : null;
}

export function writeBackupRecord(storage: KeyValueStorage, record: BackupRecord): Promise<void> {
    return storage.setItem(LAST_BACKUP_KEY, JSON.stringify(record));
}
