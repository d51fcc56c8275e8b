/** Discards the draft, and asks first if it has a note. */

import { useState } from 'react';

import { Dialog, TextButton } from '../../components';
import { useJournalActions } from '../../hooks';
import type { ReportDraft } from '../../models';
import { maxFontScales } from '../../theme';
import { isBlank } from '../../utils';

interface StartOverButtonProps {
    draft: ReportDraft;
    isDisabled: boolean;
}

export default function StartOverButton({ draft, isDisabled }: StartOverButtonProps) {
    const { discardDraft } = useJournalActions();
    const [isAsking, setIsAsking] = useState(false);

    function startOver(): void {
        setIsAsking(false);
        void discardDraft();
    }

    return (
        <>
            <TextButton
                label="Start over"
                isDisabled={isDisabled}
                maxFontScale={maxFontScales.header}
                onPress={() => (isBlank(draft.note) ? startOver() : setIsAsking(true))}
            />
            {isAsking && (
                <Dialog
                    title="Discard this report?"
                    description="It hasn’t been saved, and its note will be lost."
                    cancelButton={{ label: 'Keep editing', onPress: () => setIsAsking(false) }}
                    confirmButton={{ label: 'Discard', variant: 'danger', onPress: startOver }}
                />
            )}
        </>
    );
}
