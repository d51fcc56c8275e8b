/** The date field on Android, which opens the system's date dialog. */

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePickerProps } from '../services';
import DatePickerButton from './DatePickerButton';
import { createPickerOptions } from './pickerOptions';

export default function AndroidDatePicker(props: DatePickerProps) {
    // The library's component reopens the dialog whenever a callback changes, and its Material
    // design compares UTC days with a local maximum. Hence `open`, with the default design.
    return (
        <DatePickerButton
            date={props.value}
            isDisabled={props.isDisabled}
            onOpen={() => DateTimePickerAndroid.open(createPickerOptions(props))}
        />
    );
}
