/** Everything that the app needs from the platform. Each entry point passes its own to `App`. */

import type { ComponentType } from 'react';

import type { CalendarDate } from '../utils';
import type { KeyValueStorage } from './storage';

export interface DatePickerProps {
    value: CalendarDate;
    maximumDate: CalendarDate;
    onChange: (date: CalendarDate) => void;
}

export interface Device {
    storage: KeyValueStorage;
    /** Returns a version 4 UUID. */
    createId: () => string;
    playHaptic: () => Promise<void>;
    /** Draws the date field, and opens a picker when it is pressed. */
    DatePicker: ComponentType<DatePickerProps>;
}
