/** Converts between the app's calendar dates and the instants that both native pickers use. */

import type { DatePickerProps } from '../services';
import { createDateFormatter, getEndOfLocalDay, getLocalDate, getLocalMidday } from '../utils';

interface PickerOptions {
    mode: 'date';
    value: Date;
    maximumDate: Date;
    onValueChange: (event: unknown, selectedDate: Date) => void;
}

export function createPickerOptions({
    value,
    maximumDate,
    onChange,
}: DatePickerProps): PickerOptions {
    const formatter = createDateFormatter();
    return {
        mode: 'date',
        // The pickers keep the time of day, and no clock change moves midday to another date.
        value: getLocalMidday(value, formatter),
        // iOS compares instants, so an earlier maximum would exclude today's midday.
        maximumDate: getEndOfLocalDay(maximumDate, formatter),
        onValueChange: (_event, selectedDate) => onChange(getLocalDate(selectedDate.getTime())),
    };
}
