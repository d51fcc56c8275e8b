/** The trail name input, with recent and matching trails to choose from. */

import { useState, type Ref } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { ReportFormState } from '../../hooks';
import { getTrailKey, MAX_TRAIL_NAME_LENGTH, type TrailSummary } from '../../models';
import { TrailNameInput } from '../common';
import FormField from './FormField';
import TrailSuggestions from './TrailSuggestions';

const MIN_LENGTH_FOR_COUNTER = 50;

interface TrailNameFieldProps {
    form: ReportFormState;
    trails: readonly TrailSummary[];
    inputRef?: Ref<TextInput>;
}

export default function TrailNameField({ form, trails, inputRef }: TrailNameFieldProps) {
    const { trailName } = form.draft;
    const error = form.getVisibleError('trailName');
    const counter = { length: form.lengths.trailName, maxLength: MAX_TRAIL_NAME_LENGTH };

    // Only typing narrows the suggestions, so that selecting one does not move the chips.
    const [initialName] = useState(trailName);
    const [typedText, setTypedText] = useState<string | null>(null);
    const initialTrailKey = getTrailKey(initialName);
    const searchText =
        typedText ??
        (trails.some((trail) => trail.trailKey === initialTrailKey) ? '' : initialName);

    function changeText(text: string): void {
        setTypedText(text);
        form.updateDraft({ trailName: text });
    }

    function selectTrail(selectedName: string): void {
        form.updateDraft({ trailName: selectedName });
        Keyboard.dismiss();
    }

    return (
        <FormField
            label="Trail name"
            error={error}
            counter={counter.length >= MIN_LENGTH_FOR_COUNTER ? counter : undefined}
        >
            <TrailNameInput
                ref={inputRef}
                aria-label="Trail name"
                placeholder="Which trail?"
                value={trailName}
                hasError={error !== undefined}
                editable={!form.isLocked}
                onChangeText={changeText}
                onBlur={() => form.touchFields('trailName')}
            />
            {trails.length > 0 && (
                <TrailSuggestions
                    trails={trails}
                    searchText={searchText}
                    initialTrailKey={initialTrailKey}
                    isDisabled={form.isLocked}
                    selectedTrailKey={getTrailKey(trailName)}
                    onSelect={selectTrail}
                />
            )}
        </FormField>
    );
}
