/** The form for an existing report, above the tabs. */

import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Dialog, EmptyState, ReportForm, SaveButton, ScreenLayout } from '../components';
import {
    useJournal,
    useJournalActions,
    useLeaveConfirmation,
    useReportForm,
    useToday,
    useWriteStatus,
} from '../hooks';
import {
    areCleanedDraftsEqual,
    createBlankDraft,
    createDraft,
    findReport,
    getRecentTrails,
} from '../models';
import type { StackScreenProps } from '../navigation/routes';
import { gap } from '../theme';
import { JournalNotices } from './parts';

export default function EditReportScreen({ navigation, route }: StackScreenProps<'EditReport'>) {
    const { reportId } = route.params;
    const reports = useJournal((state) => state.reports);
    const report = useMemo(() => findReport(reports, reportId), [reports, reportId]);
    const { updateReport, deleteReport } = useJournalActions();
    const { status, trackWrite } = useWriteStatus();
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
    const isEditable = status === 'idle' || status === 'failed';

    const today = useToday();
    const [trails] = useState(() => getRecentTrails(reports));
    const [initialDraft] = useState(() => (report ? createDraft(report) : createBlankDraft(today)));
    const [draft, setDraft] = useState(initialDraft);
    const form = useReportForm({
        draft,
        today,
        storedDate: initialDraft.date,
        isLocked: !isEditable,
        onChange: setDraft,
    });
    const leaveConfirmation = useLeaveConfirmation(
        isEditable && report !== undefined && !areCleanedDraftsEqual(draft, initialDraft),
        status === 'pending',
    );

    // In an effect, so that the leave confirmation is off before the screen closes.
    useEffect(() => {
        if (status === 'succeeded') navigation.goBack();
    }, [status, navigation]);

    function confirmDelete(): void {
        setIsConfirmingDelete(false);
        void trackWrite(() => deleteReport(reportId));
    }

    if (!report && isEditable) {
        return (
            <ScreenLayout
                title="Edit Report"
                mainAction={<Button label="Back" onPress={navigation.goBack} />}
            >
                <EmptyState
                    icon="trash-outline"
                    title="This report was deleted"
                    description="It’s no longer in your logbook."
                />
            </ScreenLayout>
        );
    }

    return (
        <ScreenLayout
            title="Edit Report"
            onBack={navigation.goBack}
            mainAction={
                <>
                    <JournalNotices hasFailedWrite={status === 'failed'} />
                    <View style={styles.actions}>
                        <Button
                            label="Delete"
                            variant="danger"
                            icon="trash-outline"
                            isDisabled={!isEditable}
                            onPress={() => setIsConfirmingDelete(true)}
                        />
                        <SaveButton
                            form={form}
                            onSave={(fields) => trackWrite(() => updateReport(reportId, fields))}
                        />
                    </View>
                </>
            }
        >
            <ReportForm form={form} trails={trails} />
            {isConfirmingDelete && (
                <Dialog
                    title="Delete this report?"
                    description="It will be removed from your logbook."
                    cancelButton={{ label: 'Cancel', onPress: () => setIsConfirmingDelete(false) }}
                    confirmButton={{ label: 'Delete', variant: 'danger', onPress: confirmDelete }}
                />
            )}
            {leaveConfirmation.isPending && (
                <Dialog
                    title="Discard your changes?"
                    description="Your edits to this report haven’t been saved."
                    cancelButton={{ label: 'Keep editing', onPress: leaveConfirmation.cancelLeave }}
                    confirmButton={{
                        label: 'Discard',
                        variant: 'danger',
                        onPress: leaveConfirmation.confirmLeave,
                    }}
                />
            )}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: gap.sm },
});
