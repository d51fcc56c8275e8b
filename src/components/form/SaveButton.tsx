/** Save, enabled only for a valid form. A tap while it is disabled shows what is missing. */

import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import type { ReportFormState } from '../../hooks';
import type { ReportFields } from '../../models';
import { Button } from '../common';

interface SaveButtonProps {
    form: ReportFormState;
    onSave: (fields: ReportFields) => void;
}

export default function SaveButton({ form, onSave }: SaveButtonProps) {
    const { fields } = form;
    const isDisabled = fields === null;

    function saveFields(): void {
        Keyboard.dismiss();
        if (fields) onSave(fields);
    }

    return (
        <View style={styles.container}>
            <Button
                label="Save"
                hint={form.firstError}
                isDisabled={isDisabled}
                isBusy={form.isLocked}
                onPress={saveFields}
            />
            {isDisabled && (
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={form.revealErrors}
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
});
