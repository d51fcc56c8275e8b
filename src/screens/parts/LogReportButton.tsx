/** Opens Add Report, with `trailName` filled in when it is given. If there is a draft, it asks. */

import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Dialog } from '../../components';
import { useJournal, useJournalActions } from '../../hooks';
import { CONDITION_STYLES, MAX_TRAIL_NAME_LENGTH, type ReportDraft } from '../../models';
import type { TabRoutes } from '../../navigation/routes';
import { cleanSingleLine, formatRelativeDate, getToday, truncateText } from '../../utils';

interface LogReportButtonProps {
    trailName?: string;
    testID?: string;
}

function describeDraft({ trailName, date, condition }: ReportDraft): string {
    const name = truncateText(cleanSingleLine(trailName), MAX_TRAIL_NAME_LENGTH) || 'No trail yet';
    const conditionLabel = condition ? CONDITION_STYLES[condition].label : 'No condition yet';
    return `${name}\n${formatRelativeDate(date, getToday(), 'weekday')} · ${conditionLabel}`;
}

export default function LogReportButton({ trailName = '', testID }: LogReportButtonProps) {
    const navigation = useNavigation<NavigationProp<TabRoutes>>();
    const { prefillTrailName, discardDraft } = useJournalActions();
    const [isAsking, setIsAsking] = useState(false);
    const hasDraft = useJournal((state) => state.draft !== null);
    const isDraftLocked = useJournal((state) => state.isDraftLocked);
    // Read only while asking, so that typing in the form does not render this button.
    const askedDraft = useJournal((state) => (isAsking ? state.draft : null));

    function openForm(): void {
        setIsAsking(false);
        navigation.navigate('AddReport');
    }

    function openBlankForm(): void {
        prefillTrailName(trailName);
        openForm();
    }

    return (
        <>
            <Button
                label={trailName ? 'Log this trail' : 'Log a report'}
                icon="add"
                // A locked draft is being saved, and the blank form follows it.
                onPress={hasDraft && !isDraftLocked ? () => setIsAsking(true) : openBlankForm}
                testID={testID}
            />
            {askedDraft && (
                <Dialog
                    title="Finish your unsaved report?"
                    description={describeDraft(askedDraft)}
                    cancelButton={{ label: 'Continue', variant: 'primary', onPress: openForm }}
                    confirmButton={{
                        label: 'Start over',
                        variant: 'danger',
                        isBusy: isDraftLocked,
                        onPress: () => discardDraft().then(openBlankForm),
                    }}
                />
            )}
        </>
    );
}
