/** The form for a new report. The store owns its draft. */

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { ReportForm, SaveButton, ScreenLayout } from '../components';
import {
    useFocusedJournal,
    useJournal,
    useJournalActions,
    useReportForm,
    useToday,
    useWriteStatus,
} from '../hooks';
import {
    areCleanedDraftsEqual,
    areDraftsEqual,
    createBlankDraft,
    getRecentTrails,
    type ReportFields,
} from '../models';
import { JournalNotices, StartOverButton } from './parts';

export default function AddReportScreen() {
    const draftReportId = useJournal((state) => state.draftReportId);
    const additionCount = useJournal((state) => state.additionCount);
    const [willGoBack, setWillGoBack] = useState(false);
    // When a save leaves this screen, the next form waits until the previous tab has been drawn.
    const isLeaving = useDeferredValue(additionCount) !== additionCount && willGoBack;
    // Each draft gets a new form, without the errors and scroll offsets of the last one.
    return isLeaving ? null : <DraftForm key={draftReportId} onWillGoBackChange={setWillGoBack} />;
}

interface DraftFormProps {
    /** True from Save until the user leaves: a successful write then returns to the previous tab. */
    onWillGoBackChange: (willGoBack: boolean) => void;
}

function DraftForm({ onWillGoBackChange }: DraftFormProps) {
    const navigation = useNavigation();
    const reports = useFocusedJournal((state) => state.reports);
    const trails = useMemo(() => getRecentTrails(reports), [reports]);
    const draft = useJournal((state) => state.draft);
    const prefilledTrailName = useJournal((state) => state.prefilledTrailName);
    const isLocked = useJournal((state) => state.isDraftLocked);
    const { prefillTrailName, setDraft, saveDraft } = useJournalActions();
    const { status, trackWrite } = useWriteStatus();

    const today = useToday();
    const blankDraft = createBlankDraft(today, prefilledTrailName);
    const form = useReportForm({
        draft: draft ?? blankDraft,
        today,
        isLocked,
        onChange: (values) => setDraft(areDraftsEqual(values, blankDraft) ? null : values),
    });

    const trailNameRef = useRef<TextInput>(null);
    const hasLeftSinceSave = useRef(false);
    const handleScreenFocus = useEffectEvent(() => {
        if (trails.length === 0 && !draft) trailNameRef.current?.focus();
    });
    const handleScreenBlur = useEffectEvent(() => {
        hasLeftSinceSave.current = true;
        onWillGoBackChange(false);
        Keyboard.dismiss();
        const isUnchanged = areCleanedDraftsEqual(form.draft, blankDraft);
        // The prefilled name lasts only as long as a draft that began with it.
        if (isUnchanged || isLocked) prefillTrailName('');
        if (isUnchanged) {
            setDraft(null);
            form.resetTouchedFields();
        }
    });
    const isFocused = useIsFocused();
    useEffect(() => {
        if (isFocused) handleScreenFocus();
    }, [isFocused]);
    useEffect(() => navigation.addListener('blur', () => handleScreenBlur()), [navigation]);

    async function saveReport(fields: ReportFields): Promise<void> {
        hasLeftSinceSave.current = false;
        onWillGoBackChange(true);
        const isSaved = await trackWrite(() => saveDraft(fields));
        // A user who left during the write and came back wants to log another report.
        if (!isSaved || hasLeftSinceSave.current) return;
        prefillTrailName('');
        navigation.goBack();
    }

    return (
        <ScreenLayout
            title="Add Report"
            headerAction={draft && <StartOverButton draft={draft} isDisabled={isLocked} />}
            mainAction={
                <>
                    <JournalNotices hasFailedWrite={status === 'failed'} />
                    <SaveButton form={form} onSave={saveReport} />
                </>
            }
        >
            <ReportForm
                key={prefilledTrailName}
                form={form}
                trails={trails}
                trailNameRef={trailNameRef}
            />
        </ScreenLayout>
    );
}
