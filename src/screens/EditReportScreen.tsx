/** The form for an existing report, above the tabs. */

import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, EmptyState, ScreenLayout } from '../components';
import { ReportForm, SaveButton } from '../components/form';
import { useJournal, useJournalActions, useLeaveConfirmation, useReportForm } from '../hooks';
import {
    createDraft,
    EMPTY_DRAFT,
    findReport,
    getRecentTrails,
    type ReportFields,
} from '../models';
import type { StackScreenProps } from '../navigation/routes';
import { gap } from '../theme';
import JournalNotices from './JournalNotices';

type EditStep = 'editing' | 'confirmingDelete' | 'deleting' | 'finished';

export default function EditReportScreen({ navigation, route }: StackScreenProps<'EditReport'>) {
    const { reportId } = route.params;
    const reports = useJournal((state) => state.reports);
    const report = useMemo(() => findReport(reports, reportId), [reports, reportId]);
    const { updateReport, deleteReport } = useJournalActions();

    const [initialDraft] = useState(() => (report ? createDraft(report) : EMPTY_DRAFT));
    const [trails] = useState(() => getRecentTrails(reports));
    const [step, setStep] = useState<EditStep>('editing');
    const form = useReportForm(initialDraft);
    const leaveConfirmation = useLeaveConfirmation(
        form.isDirty && report !== undefined && step !== 'finished',
    );

    // In an effect, so that the leave confirmation is off before the screen closes.
    useEffect(() => {
        if (step === 'finished') navigation.goBack();
    }, [step, navigation]);

    async function saveReport(fields: ReportFields): Promise<void> {
        const isSaved = await updateReport(reportId, fields);
        if (isSaved) setStep('finished');
    }

    async function confirmDelete(): Promise<void> {
        setStep('deleting');
        const isDeleted = await deleteReport(reportId);
        setStep(isDeleted ? 'finished' : 'editing');
    }

    if (!report && step === 'editing') {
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
            notices={<JournalNotices />}
            mainAction={
                <View style={styles.actions}>
                    <Button
                        label="Delete"
                        variant="danger"
                        icon="trash-outline"
                        onPress={() => setStep('confirmingDelete')}
                    />
                    <SaveButton form={form} onSave={saveReport} />
                </View>
            }
        >
            <ReportForm form={form} trails={trails} />
            {step === 'confirmingDelete' && (
                <ConfirmDialog
                    title="Delete this report?"
                    description="It will be removed from your logbook."
                    confirmLabel="Delete"
                    cancelLabel="Cancel"
                    onConfirm={confirmDelete}
                    onCancel={() => setStep('editing')}
                />
            )}
            {leaveConfirmation.isPending && (
                <ConfirmDialog
                    title="Discard your changes?"
                    description="Your edits to this report haven’t been saved."
                    confirmLabel="Discard"
                    cancelLabel="Keep editing"
                    onConfirm={leaveConfirmation.confirmLeave}
                    onCancel={leaveConfirmation.cancelLeave}
                />
            )}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: gap.sm },
});
