/** The trail name input, with recent and matching trails to choose from. */

import { useMemo, useState, type Ref } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { ReportFormState } from '../../hooks';
import { getTrailKey, MAX_TRAIL_NAME_LENGTH, suggestTrails, type TrailSummary } from '../../models';
import { TextField } from '../common';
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

    // Selecting a suggestion keeps the query that produced it, so that the chips do not move.
    const [selection, setSelection] = useState({ trailName: '', query: '' });
    const query = trailName === selection.trailName ? selection.query : trailName;
    const suggestions = useMemo(() => suggestTrails(trails, query), [trails, query]);

    function selectTrail(selectedName: string): void {
        setSelection({ trailName: selectedName, query });
        form.updateDraft({ trailName: selectedName });
        Keyboard.dismiss();
    }

    return (
        <FormField
            label="Trail name"
            error={error}
            counter={counter.length >= MIN_LENGTH_FOR_COUNTER ? counter : undefined}
        >
            <TextField
                ref={inputRef}
                aria-label="Trail name"
                icon="trail-sign-outline"
                placeholder="Which trail?"
                value={trailName}
                hasError={error !== undefined}
                onChangeText={(text) => form.updateDraft({ trailName: text })}
                onBlur={() => form.touchFields('trailName')}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
            />
            {trails.length > 0 && (
                <TrailSuggestions
                    suggestions={suggestions}
                    selectedTrailKey={getTrailKey(trailName)}
                    onSelect={selectTrail}
                />
            )}
        </FormField>
    );
}
