/** The browser preview's entry point. `?sample=N` opens a temporary journal of N reports. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { enableScreens } from 'react-native-screens';

import App from '../App';
import type { Device } from '../src/services';
import { getToday } from '../src/utils';
import BrowserDatePicker from './BrowserDatePicker';
import { createSampleReports, createSampleStorage } from './sampleJournal';

// Hides inactive tabs, which is the default on phones only.
enableScreens();

const sampleSize = new URLSearchParams(location.search).get('sample');

const browserDevice: Device = {
    storage:
        sampleSize === null
            ? AsyncStorage
            : createSampleStorage(createSampleReports(Number(sampleSize), getToday())),
    createId: randomUUID,
    playHaptic: async () => undefined,
    DatePicker: BrowserDatePicker,
};

registerRootComponent(() => <App device={browserDevice} />);
