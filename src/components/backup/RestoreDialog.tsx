/** Says what restoring a file would do, and shows its progress once the user confirms. */

import { useState } from 'react';

import { useNoticeableWait, useWriteStatus } from '../../hooks';
import type { Backup, RestorePlan } from '../../models';
import { formatCount, formatDate, formatNumber, getLocalDate } from '../../utils';
import { Dialog, ErrorText, FactTable } from '../common';
import ProgressBar from './ProgressBar';

interface RestoreDialogProps {
    backup: Backup;
    plan: RestorePlan;
    /** Names the cause if `onRestore` resolves to false. */
    failureMessage: string;
    onRestore: (backup: Backup, onProgress: (fraction: number) => void) => Promise<boolean>;
    onClose: () => void;
}

function describeBackup(
    backup: Backup,
    hasChanges: boolean,
): { title: string; description: string } {
    if (backup.isDamaged) {
        return {
            title: 'This backup is damaged',
            description: `It was cut short or garbled, or an editor changed its encoding. It holds ${formatCount(backup.reports.length, 'complete report')}.`,
        };
    }
    const origin =
        backup.exportedAt === null
            ? ''
            : `Saved on ${formatDate(getLocalDate(backup.exportedAt), 'full')}. `;
    return hasChanges
        ? {
              title: 'Restore this backup?',
              description: `${origin}Nothing on this phone will be deleted.`,
          }
        : {
              title: 'Nothing to restore',
              description: `${origin}It would not change your journal.`,
          };
}

export default function RestoreDialog({
    backup,
    plan,
    failureMessage,
    onRestore,
    onClose,
}: RestoreDialogProps) {
    const { status, trackWrite } = useWriteStatus();
    const [progress, setProgress] = useState(0);
    const isBusy = status === 'pending';
    const isLongRun = useNoticeableWait(isBusy);
    const hasChanges = plan.reportsToWrite.length > 0;

    async function restoreBackup(): Promise<void> {
        setProgress(0);
        if (await trackWrite(() => onRestore(backup, setProgress))) onClose();
    }

    const buttons = hasChanges
        ? {
              confirmButton: {
                  label: status === 'failed' ? 'Try again' : 'Restore',
                  isBusy,
                  onPress: restoreBackup,
              },
              cancelButton: { label: 'Cancel', onPress: onClose },
          }
        : { confirmButton: { label: 'OK', onPress: onClose } };

    if (status === 'failed') {
        return (
            <Dialog
                title="The restore didn’t finish"
                description="Nothing was lost, and what was restored stays. Try again to bring in the rest."
                {...buttons}
            >
                <ErrorText message={failureMessage} />
            </Dialog>
        );
    }
    return (
        <Dialog {...describeBackup(backup, hasChanges)} {...buttons}>
            {isLongRun && <ProgressBar label="Restoring" fraction={progress} />}
            <FactTable
                valuesByLabel={{
                    New: formatNumber(plan.newCount),
                    Updated: formatNumber(plan.updatedCount),
                    'Already here': formatNumber(plan.unchangedCount),
                    Unreadable: backup.isDamaged ? 'Unknown' : formatNumber(backup.skippedCount),
                }}
            />
        </Dialog>
    );
}
