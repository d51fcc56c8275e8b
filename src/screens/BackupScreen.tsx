/** Saves the journal to a file, and restores one. */

import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { BackupSummary, Button, Dialog, RestoreDialog, ScreenLayout } from '../components';
import { useJournal, useJournalActions, useToday } from '../hooks';
import type { StackScreenProps } from '../navigation/routes';
import type { BackupProblem, RestorePreview } from '../stores';
import { JournalNotices, useFailureMessage } from './parts';

type TaskResult = BackupProblem | RestorePreview | null;

const PROBLEMS: Record<BackupProblem, { title: string; description: string }> = {
    notSaved: {
        title: 'The backup wasn’t saved',
        description:
            'The file couldn’t be written. Free some space or choose another folder. If no folders were offered, close Cairnbook completely and reopen it.',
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
        description: 'A Cairnbook backup is never over 50 MB.',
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

    const [pendingTask, setPendingTask] = useState<'saving' | 'reading' | null>(null);
    const [result, setResult] = useState<TaskResult>(null);
    // Leaving would hide a failure to save.
    usePreventRemove(pendingTask === 'saving', () => undefined);

    async function runTask(
        name: 'saving' | 'reading',
        task: () => Promise<TaskResult>,
    ): Promise<void> {
        if (pendingTask) return;
        setPendingTask(name);
        setResult(await task().finally(() => setPendingTask(null)));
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
                        isBusy={pendingTask === 'reading'}
                        onPress={() => runTask('reading', actions.previewRestore)}
                    />
                    <Button
                        label="Save a backup"
                        icon="download-outline"
                        isDisabled={reports.length === 0}
                        isBusy={pendingTask === 'saving'}
                        onPress={() => runTask('saving', actions.saveBackup)}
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
