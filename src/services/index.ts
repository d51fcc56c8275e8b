export {
    createBackupFileName,
    MAX_BACKUP_BYTES,
    readBackup,
    serializeBackup,
    type BackupRefusal,
} from './backupFile';
export { readBackupRecord, writeBackupRecord } from './backupRecord';
export type { Damage } from './damageRecord';
export type { DatePickerProps, Device, PickedFile } from './device';
export { DraftRepository } from './draftRepository';
export { JournalRepository } from './journalRepository';
export { UnsupportedSchemaError } from './meta';
export { StorageError, wrapStorageErrors, type KeyValueStorage } from './storage';
