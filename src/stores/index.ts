export type { BackupProblem, RestorePreview } from './backupActions';
export type { JournalState } from './journalState';
export { createJournalStore, type JournalActions, type JournalStore } from './journalStore';
