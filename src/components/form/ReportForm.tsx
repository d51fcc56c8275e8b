/** The fields that Add Report and Edit Report share. */

import { use, useEffect, useEffectEvent, useRef, type Ref } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { ReportFormState } from '../../hooks';
import { CONDITIONS, MAX_NOTE_LENGTH, type Condition, type TrailSummary } from '../../models';
import { gap } from '../../theme';
import { FooterHeightContext, TextField } from '../common';
import ConditionChip from './ConditionChip';
import DateField from './DateField';
import FormField from './FormField';
import TrailNameField from './TrailNameField';

interface ReportFormProps {
    form: ReportFormState;
    trails: readonly TrailSummary[];
    trailNameRef?: Ref<TextInput>;
}

export default function ReportForm({ form, trails, trailNameRef }: ReportFormProps) {
    const noteError = form.getVisibleError('note');
    // Keeps the caret above Save and any notice, which sit on top of the keyboard.
    const caretBottomOffset = use(FooterHeightContext) + gap.xl;

    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const scrollToFirstError = useEffectEvent(() => {
        Keyboard.dismiss();
        if (form.getVisibleError('trailName') || form.getVisibleError('date')) {
            scrollRef.current?.scrollTo({ y: 0, animated: false });
        } else {
            scrollRef.current?.scrollToEnd({ animated: false });
        }
    });
    useEffect(() => {
        if (form.revealCount > 0) scrollToFirstError();
    }, [form.revealCount]);

    function selectCondition(condition: Condition): void {
        form.updateDraft({ condition });
        form.touchFields('trailName');
        Keyboard.dismiss();
    }

    return (
        <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={caretBottomOffset}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            <TrailNameField form={form} trails={trails} inputRef={trailNameRef} />
            <DateField form={form} />
            <FormField label="Condition" error={form.getVisibleError('condition')}>
                <View
                    collapsable={false}
                    role="radiogroup"
                    aria-label="Condition"
                    style={styles.conditions}
                >
                    {CONDITIONS.map((condition) => (
                        <ConditionChip
                            key={condition}
                            condition={condition}
                            isSelected={condition === form.draft.condition}
                            isDisabled={form.isLocked}
                            onPress={() => selectCondition(condition)}
                        />
                    ))}
                </View>
            </FormField>
            <FormField
                label="Note"
                isOptional
                error={noteError}
                counter={{ length: form.lengths.note, maxLength: MAX_NOTE_LENGTH }}
            >
                <TextField
                    multiline
                    scrollEnabled={false}
                    editable={!form.isLocked}
                    aria-label="Note"
                    placeholder="Any hazards? Fallen trees, washouts, deep crossings…"
                    value={form.draft.note}
                    hasError={noteError !== undefined}
                    onChangeText={(note) => form.updateDraft({ note })}
                    onFocus={() => form.touchFields('trailName', 'condition')}
                />
            </FormField>
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: gap.md, paddingTop: gap.xs },
    conditions: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
});
