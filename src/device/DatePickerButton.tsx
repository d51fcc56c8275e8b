/** The date field as a button, which closes the keyboard and opens a native picker. */

import { Keyboard } from 'react-native';

import { DateDisplay, Touchable } from '../components';
import { formatDate, type CalendarDate } from '../utils';

interface DatePickerButtonProps {
    date: CalendarDate;
    isDisabled: boolean;
    onOpen: () => void;
}

export default function DatePickerButton({ date, isDisabled, onOpen }: DatePickerButtonProps) {
    function openPicker(): void {
        Keyboard.dismiss();
        onOpen();
    }

    return (
        <Touchable
            aria-label="Date"
            aria-valuetext={formatDate(date, 'full')}
            disabled={isDisabled}
            onPress={openPicker}
        >
            <DateDisplay date={date} />
        </Touchable>
    );
}
