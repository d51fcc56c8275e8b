/** The real device: what the phone's entry point passes to `App`. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Device } from '../services';
import AndroidDatePicker from './AndroidDatePicker';
import { pickFile, saveFile } from './files';
import { playHaptic } from './haptics';
import IosDatePicker from './IosDatePicker';
import { createIosStorage } from './iosStorage';

export const phoneDevice: Device = {
    storage: Platform.OS === 'ios' ? createIosStorage() : AsyncStorage,
    createId: randomUUID,
    playHaptic,
    saveFile,
    pickFile,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
};
