/** The app's one dialog. Android's back button and VoiceOver's escape cancel it. */

import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gap, palette, radius, surfaces } from '../../theme';
import Button, { type ButtonProps } from './Button';
import Message from './Message';

interface DialogProps {
    title: string;
    description?: string;
    /** While it is busy, the dialog cannot be cancelled. */
    confirmButton: ButtonProps;
    /** Without it, the dialog only informs, and going back confirms. */
    cancelButton?: Pick<ButtonProps, 'label' | 'onPress' | 'variant'>;
    onShow?: () => void;
    children?: ReactNode;
}

export default function Dialog({
    title,
    description,
    confirmButton,
    cancelButton,
    onShow,
    children,
}: DialogProps) {
    const insets = useSafeAreaInsets();

    function requestClose(): void {
        if (!confirmButton.isBusy) (cancelButton ?? confirmButton).onPress();
    }

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onShow={onShow}
            onRequestClose={requestClose}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.backdrop, { paddingTop: insets.top }]}
            >
                <View
                    collapsable={false}
                    onAccessibilityEscape={requestClose}
                    style={[styles.dialog, { marginBottom: Math.max(insets.bottom, gap.sm) }]}
                >
                    <ScrollView
                        alwaysBounceVertical={false}
                        keyboardShouldPersistTaps="handled"
                        style={styles.body}
                        contentContainerStyle={styles.bodyContent}
                    >
                        <Message title={title} description={description} />
                        {children}
                    </ScrollView>
                    <View style={styles.buttons}>
                        {cancelButton && (
                            <View style={styles.button}>
                                <Button
                                    variant="secondary"
                                    {...cancelButton}
                                    isDisabled={confirmButton.isBusy}
                                />
                            </View>
                        )}
                        <View style={styles.button}>
                            <Button {...confirmButton} testID="dialog-confirm" />
                        </View>
                    </View>
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: {
        flex: 1,
        backgroundColor: palette.backdrop,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: gap.md,
    },
    dialog: {
        ...surfaces.card,
        flexShrink: 1,
        width: '100%',
        maxWidth: 360,
        gap: 20,
        marginTop: gap.sm,
        padding: 20,
        borderRadius: radius.scene,
    },
    body: { flexGrow: 0 },
    bodyContent: { gap: gap.md },
    // Side by side where both labels fit, which leaves room for a keyboard.
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
    button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
