/** Saves the journal to a file, and restores one. */

import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { BackupSummary, Button, Dialog, RestoreDialog, ScreenLayout } from '../components';
import { useJournal, useJournalActions, useToday } from '../hooks';
import type { StackScreenProps } from '../navigation/routes';
import type { BackupProblem, RestorePreview } from '../stores';
import JournalNotices from './JournalNotices';
import { useFailureMessage } from './useFailureMessage';

const PROBLEMS: Record<BackupProblem, { title: string; description: string }> = {
    notSaved: {
        title: 'The backup wasn’t saved',
        description:
            'The file couldn’t be written in full. Free some space or choose another folder, then try again.',
    },
    journalTooLarge: {
        title: 'The backup wasn’t saved',
        description: 'Your journal is over 50 MB, which is more than a backup can hold.',
    },
    unreadable: {
        title: 'That file couldn’t be opened',
        description: 'If it’s kept in the cloud, download it to this phone and try again.',
    },
    tooLarge: {
        title: 'That file is too large',
        description: 'It’s over 50 MB, which is more than a Cairnbook backup can be.',
    },
    notBackup: {
        title: 'This isn’t a Cairnbook backup',
        description: 'Look for a file whose name starts with “cairnbook” and a date.',
    },
    notUtf8: {
        title: 'This backup isn’t in UTF-8',
        description:
            'Another program saved it as UTF-16. Save it as UTF-8, or choose the original.',
    },
    newerVersion: {
        title: 'This backup needs a newer Cairnbook',
        description: 'Update the app, then restore it.',
    },
};

export default function BackupScreen({ navigation }: StackScreenProps<'Backup'>) {
    const reports = useJournal((state) => state.reports);
    const lastBackup = useJournal((state) => state.lastBackup);
    const actions = useJournalActions();
    const failureMessage = useFailureMessage();
    const today = useToday();

    const [pendingAction, setPendingAction] = useState<'saveBackup' | 'previewRestore' | null>(
        null,
    );
    const [result, setResult] = useState<BackupProblem | RestorePreview | null>(null);
    // Leaving would hide a failure to save.
    usePreventRemove(pendingAction === 'saveBackup', () => undefined);

    async function runAction(actionName: 'saveBackup' | 'previewRestore'): Promise<void> {
        if (pendingAction) return;
        setPendingAction(actionName);
        setResult(await actions[actionName]().finally(() => setPendingAction(null)));
    }

    function closeDialog(): void {
        setResult(null);
    }

    return (
        <ScreenLayout
            title="Backup"
            onBack={navigation.goBack}
            notices={<JournalNotices />}
            mainAction={
                <>
                    <Button
                        label="Restore from a file"
                        icon="folder-open-outline"
                        variant={reports.length > 0 ? 'secondary' : 'primary'}
                        isBusy={pendingAction === 'previewRestore'}
                        onPress={() => runAction('previewRestore')}
                    />
                    <Button
                        label="Save a backup"
                        icon="download-outline"
                        isDisabled={reports.length === 0}
                        isBusy={pendingAction === 'saveBackup'}
                        onPress={() => runAction('saveBackup')}
                    />
                </>
            }
        >
            <BackupSummary reports={reports} lastBackup={lastBackup} today={today} />
            {typeof result === 'string' ? (
                <Dialog
                    {...PROBLEMS[result]}
                    confirmButton={{ label: 'OK', onPress: closeDialog }}
                />
            ) : (
                result && (
                    <RestoreDialog
                        {...result}
                        failureMessage={failureMessage}
                        onRestore={actions.restoreBackup}
                        onClose={closeDialog}
                    />
                )
            )}
        </ScreenLayout>
    );
}
