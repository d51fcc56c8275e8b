export { default as BackupButton } from './BackupButton';
export { default as BackupSummary } from './BackupSummary';
export { default as DamageNotice } from './DamageNotice';
export { default as RestoreDialog } from './RestoreDialog';
