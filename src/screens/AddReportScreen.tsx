/** The form for a new report. It stays mounted, so a draft survives a change of tab. */

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { ScreenLayout } from '../components';
import { ReportForm, SaveButton } from '../components/form';
import { useFocusedJournal, useJournalActions, useReportForm } from '../hooks';
import { EMPTY_DRAFT, getRecentTrails, type ReportFields } from '../models';
import type { TabScreenProps } from '../navigation/routes';
import JournalNotices from './JournalNotices';

export default function AddReportScreen({ navigation, route }: TabScreenProps<'AddReport'>) {
    const reports = useFocusedJournal((state) => state.reports);
    const trails = useMemo(() => getRecentTrails(reports), [reports]);
    const { addReport } = useJournalActions();
    const form = useReportForm(EMPTY_DRAFT);
    const trailNameRef = useRef<TextInput>(null);
    // Remounts the fields after each save, which resets their scroll offsets.
    const [saveCount, setSaveCount] = useState(0);

    const { updateDraft } = form;
    const prefill = route.params?.prefill;
    useLayoutEffect(() => {
        if (prefill) updateDraft(prefill);
    }, [prefill, updateDraft]);

    const handleScreenFocus = useEffectEvent(() => {
        if (trails.length === 0 && !form.isDirty) trailNameRef.current?.focus();
    });
    const handleScreenBlur = useEffectEvent(() => {
        Keyboard.dismiss();
        // An abandoned empty form starts the next visit without errors.
        if (!form.isDirty) form.resetForm();
    });
    const isFocused = useIsFocused();
    useEffect(() => (isFocused ? handleScreenFocus() : handleScreenBlur()), [isFocused]);

    async function saveReport(fields: ReportFields): Promise<void> {
        const isSaved = await addReport(fields);
        if (!isSaved) return;
        form.resetForm();
        setSaveCount(saveCount + 1);
        if (navigation.isFocused()) navigation.goBack();
    }

    return (
        <ScreenLayout
            title="Add Report"
            notices={<JournalNotices />}
            mainAction={<SaveButton form={form} onSave={saveReport} />}
        >
            <ReportForm key={saveCount} form={form} trails={trails} trailNameRef={trailNameRef} />
        </ScreenLayout>
    );
}
