/** The preview's date picker: a transparent `<input type="date">` over the app's date field. */

import type { CSSProperties } from 'react';
import { View } from 'react-native';

import { DateDisplay } from '../src/components';
import type { DatePickerProps } from '../src/services';
import { isCalendarDate } from '../src/utils';

export default function BrowserDatePicker({
    value,
    maximumDate,
    isDisabled,
    onChange,
}: DatePickerProps) {
    return (
        <View>
            <View aria-hidden>
                <DateDisplay date={value} />
            </View>
            <input
                type="date"
                aria-label="Date"
                required
                disabled={isDisabled}
                value={value}
                max={maximumDate}
                onClick={({ currentTarget }) => currentTarget.showPicker()}
                onChange={({ target }) => {
                    // `max` limits the calendar only, whereas native pickers never return a later date.
                    if (isCalendarDate(target.value) && target.value <= maximumDate) {
                        onChange(target.value);
                    }
                }}
                style={inputStyle}
            />
        </View>
    );
}

const inputStyle: CSSProperties = {
    position: 'absolute',
    boxSizing: 'border-box',
    width: '100%',
    height: '100%',
    opacity: 0,
    cursor: 'pointer',
};
