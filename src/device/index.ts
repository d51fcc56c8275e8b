/** The real device: what the phone's entry point passes to `App`. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Device } from '../services';
import { playHaptic } from './haptics';
import { createIosStorage } from './iosStorage';

export const phoneDevice: Device = {
    storage: Platform.OS === 'ios' ? createIosStorage() : AsyncStorage,
    createId: randomUUID,
    playHaptic,
    // A getter, so that the picker library is evaluated with the form and not at launch.
    get DatePicker() {
        /* eslint-disable @typescript-eslint/no-require-imports */
        return Platform.OS === 'ios'
            ? require('./IosDatePicker').default
            : require('./AndroidDatePicker').default;
    },
};
