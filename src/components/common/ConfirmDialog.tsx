/** Asks before a destructive action. Android's back button cancels it. */

import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { gap, palette, radius, surfaces } from '../../theme';
import Button from './Button';
import Message from './Message';

interface ConfirmDialogProps {
    title: string;
    description: string;
    confirmLabel: string;
    cancelLabel: string;
    onConfirm: () => void;
    onCancel: () => void;
}

export default function ConfirmDialog({
    title,
    description,
    confirmLabel,
    cancelLabel,
    onConfirm,
    onCancel,
}: ConfirmDialogProps) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onCancel}
        >
            <View style={styles.backdrop}>
                <View style={styles.dialog} onAccessibilityEscape={onCancel}>
                    <ScrollView alwaysBounceVertical={false} style={styles.message}>
                        <Message title={title} description={description} />
                    </ScrollView>
                    <View style={styles.buttons}>
                        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
                        <Button
                            label={confirmLabel}
                            variant="danger"
                            onPress={onConfirm}
                            testID="dialog-confirm"
                        />
                    </View>
                </View>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: {
        flex: 1,
        backgroundColor: palette.backdrop,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: gap.lg,
        paddingVertical: gap.xxl,
    },
    dialog: {
        ...surfaces.card,
        flexShrink: 1,
        width: '100%',
        maxWidth: 360,
        gap: gap.lg,
        padding: gap.lg,
        borderRadius: radius.scene,
    },
    message: { flexGrow: 0 },
    buttons: { gap: gap.sm },
});
