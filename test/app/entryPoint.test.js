import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import '../../index';
import { flushPromises } from '../support/journal';
import { fillNewReport, pressButton } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'id-from-expo-crypto' }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => {}),
    performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const [Root] = registerRootComponent.mock.lastCall;

async function saveFirstReport() {
    await act(flushPromises);
    await fillNewReport();
    await pressButton('Save');
}

beforeEach(() => AsyncStorage.clear());

test('the splash screen stays until the journal has loaded', async () => {
    let finishRead;
    AsyncStorage.getItem.mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
    render(<Root />);
    await act(flushPromises);
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    expect(screen.queryByTestId('cairn-total')).toBeNull();

    finishRead(null);
    await act(flushPromises);
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('a saved report reaches AsyncStorage with an id from expo-crypto', async () => {
    render(<Root />);
    await saveFirstReport();
    expect(JSON.parse(await AsyncStorage.getItem('reports'))).toMatchObject([
        { id: 'id-from-expo-crypto', trailName: 'Pine Ridge' },
    ]);
});

test('a save plays the one haptic that needs no permission', async () => {
    render(<Root />);
    await saveFirstReport();
    const calls = {
        impact: Haptics.impactAsync.mock.calls,
        viewFeedback: Haptics.performAndroidHapticsAsync.mock.calls,
    };
    expect(calls).toEqual(
        Platform.select({
            ios: { impact: [['light']], viewFeedback: [] },
            android: { impact: [], viewFeedback: [['virtual-key']] },
        }),
    );
});

test('only iOS writes through the storage guards, which pad each value', async () => {
    render(<Root />);
    await act(flushPromises);
    expect((await AsyncStorage.getItem('meta')).length > 1024).toBe(Platform.OS === 'ios');
});
