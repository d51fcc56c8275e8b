/** Everything that the app needs from the platform. Each entry point passes its own to `App`. */

import type { ComponentType } from 'react';

import type { CalendarDate } from '../utils';
import type { KeyValueStorage } from './storage';

export interface DatePickerProps {
    value: CalendarDate;
    maximumDate: CalendarDate;
    isDisabled: boolean;
    onChange: (date: CalendarDate) => void;
}

export interface PickedFile {
    /** In bytes. */
    size: number;
    /** Decodes UTF-8. Invalid bytes become U+FFFD. */
    text: () => Promise<string>;
}

export interface Device {
    storage: KeyValueStorage;
    /** Returns a version 4 UUID. */
    createId: () => string;
    playHaptic: () => Promise<void>;
    /** Resolves to false if the user cancels. Rejects unless the new file holds exactly `text`. */
    saveFile: (fileName: string, text: string) => Promise<boolean>;
    /** Offers files of every type. Resolves to null if the user cancels. */
    pickFile: () => Promise<PickedFile | null>;
    /** Draws the date field, and opens a picker when it is pressed. */
    DatePicker: ComponentType<DatePickerProps>;
}
