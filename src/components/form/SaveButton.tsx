/** Save, enabled only for a valid form. A tap while it is disabled shows what is missing. */

import { Pressable, StyleSheet, View } from 'react-native';

import type { ReportFormState } from '../../hooks';
import type { ReportFields } from '../../models';
import { Button } from '../common';

interface SaveButtonProps {
    form: ReportFormState;
    onSave: (fields: ReportFields) => Promise<void>;
}

export default function SaveButton({ form, onSave }: SaveButtonProps) {
    const isDisabled = form.firstError !== undefined;
    return (
        <View style={styles.container}>
            <Button
                label="Save"
                hint={form.firstError}
                isDisabled={isDisabled}
                onPress={() => form.submitForm(onSave)}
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
