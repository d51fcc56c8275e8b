/** The browser preview's entry point. `?sample=N` opens a temporary journal of N reports. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { PlatformConfig } from '@shopify/flash-list/dist/native/config/PlatformHelper';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { enableScreens } from 'react-native-screens';

import App from '../App';
import type { Device } from '../src/services';
import { getToday } from '../src/utils';
import BrowserDatePicker from './BrowserDatePicker';
import { pickFile, saveFile } from './browserFiles';
import { ignoreClicksAfterDrags } from './mouseDrags';
import { createSampleReports, createSampleStorage } from './sampleJournal';

// Hides inactive tabs, which is the default on phones only.
enableScreens();
// Draws as far ahead as on a phone. The browser's default is twice as large.
PlatformConfig.defaultDrawDistance = 250;
ignoreClicksAfterDrags();

const sampleSize = new URLSearchParams(location.search).get('sample');

const browserDevice: Device = {
    storage:
        sampleSize === null
            ? AsyncStorage
            : createSampleStorage(createSampleReports(Number(sampleSize), getToday())),
    createId: randomUUID,
    playHaptic: async () => undefined,
    saveFile,
    pickFile,
    DatePicker: BrowserDatePicker,
};

registerRootComponent(() => <App device={browserDevice} />);
