/** Save, enabled only for a valid form. A tap while it is disabled shows what is missing. */

import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import type { ReportFormState } from '../../hooks';
import type { ReportFields } from '../../models';
import { Button } from '../common';

interface SaveButtonProps {
    form: ReportFormState;
    onSave: (fields: ReportFields) => Promise<void>;
}

export default function SaveButton({ form, onSave }: SaveButtonProps) {
    function showErrors(): void {
        form.touchFields('trailName', 'condition');
        Keyboard.dismiss();
    }

    return (
        <Pressable accessible={false} tabIndex={-1} onPress={showErrors} style={styles.container}>
            <View style={!form.isValid && styles.passThrough}>
                <Button
                    label="Save"
                    isDisabled={!form.isValid}
                    onPress={() => form.submitForm(onSave)}
                />
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
    passThrough: { pointerEvents: 'none' },
});
