/** The device's date picker, with shortcuts for today and yesterday. */

import { StyleSheet, View } from 'react-native';

import { useDevice, type ReportFormState } from '../../hooks';
import { addCalendarDays, type CalendarDate } from '../../utils';
import { Chip } from '../common';
import FormField from './FormField';

interface DateFieldProps {
    form: ReportFormState;
}

export default function DateField({ form }: DateFieldProps) {
    const { DatePicker } = useDevice();
    const { today, isLocked } = form;
    const yesterday = addCalendarDays(today, -1);
    const { date } = form.draft;

    function selectDate(selectedDate: CalendarDate): void {
        form.updateDraft({ date: selectedDate });
        form.touchFields('trailName');
    }

    return (
        <FormField label="Date" error={form.getVisibleError('date')}>
            <View style={styles.row}>
                <View style={styles.picker}>
                    <DatePicker
                        value={date}
                        maximumDate={today}
                        isDisabled={isLocked}
                        onChange={selectDate}
                    />
                </View>
                <View style={styles.shortcuts}>
                    <Chip
                        label="Today"
                        isSelected={date === today}
                        isDisabled={isLocked}
                        onPress={() => selectDate(today)}
                    />
                    <Chip
                        label="Yesterday"
                        isSelected={date === yesterday}
                        isDisabled={isLocked}
                        onPress={() => selectDate(yesterday)}
                    />
                </View>
            </View>
        </FormField>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
    picker: { flexGrow: 1 },
    shortcuts: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
});
