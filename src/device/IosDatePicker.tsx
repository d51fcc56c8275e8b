/** The date field on iOS, which opens the system's calendar in a bottom sheet. */

import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components';
import type { DatePickerProps } from '../services';
import { gap, palette, radius, sizes } from '../theme';
import DatePickerButton from './DatePickerButton';
import { createPickerOptions } from './pickerOptions';

export default function IosDatePicker(props: DatePickerProps) {
    const insets = useSafeAreaInsets();
    const [isOpen, setIsOpen] = useState(false);

    // A change does not close the sheet, because the month and year wheels report changes too.
    function closeSheet(): void {
        setIsOpen(false);
    }

    return (
        <>
            <DatePickerButton
                date={props.value}
                isDisabled={props.isDisabled}
                onOpen={() => setIsOpen(true)}
            />
            {isOpen && (
                <Modal transparent animationType="fade" onRequestClose={closeSheet}>
                    <View
                        collapsable={false}
                        style={styles.backdrop}
                        onAccessibilityEscape={closeSheet}
                    >
                        <Pressable
                            accessible={false}
                            onPress={closeSheet}
                            style={StyleSheet.absoluteFill}
                        />
                        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
                            <DateTimePicker
                                {...createPickerOptions(props)}
                                display="inline"
                                themeVariant="dark"
                                accentColor={palette.accentText}
                                style={styles.calendar}
                                testID="ios-calendar"
                            />
                            <View style={styles.footer}>
                                <Button label="Done" onPress={closeSheet} />
                            </View>
                        </View>
                    </View>
                </Modal>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    backdrop: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'flex-end',
        backgroundColor: palette.backdrop,
    },
    sheet: {
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        paddingTop: gap.sm,
        borderTopLeftRadius: radius.scene,
        borderTopRightRadius: radius.scene,
        backgroundColor: palette.card,
    },
    calendar: { alignSelf: 'center' },
    footer: { padding: gap.md },
});
