import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';

import { flushPromises } from '../support/journal';
import { pressButton } from '../support/renderApp';
import { setSystemTimeZone } from '../support/timeZone';

// Only the native side is replaced. The library's own JavaScript runs.
const androidDialog = { open: jest.fn(), dismiss: jest.fn() };
const { getEnforcing } = TurboModuleRegistry;
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockImplementation((name) =>
    name.endsWith('Picker') ? androidDialog : getEnforcing(name),
);

// The library looks its native module up when it is imported.
const { DatePicker } = require('../../src/device').phoneDevice;

let resolveAndroidDialog;
androidDialog.open.mockImplementation(
    () => new Promise((resolve) => (resolveAndroidDialog = resolve)),
);

const nativePicker = Platform.select({
    android: {
        getOptions: () => androidDialog.open.mock.lastCall[0],
        selectDate: (timestamp) => resolveAndroidDialog({ action: 'dateSetAction', timestamp }),
        dismissPicker: () => resolveAndroidDialog({ action: 'dismissedAction' }),
    },
    ios: {
        getOptions: () => {
            const { date, maximumDate } = screen.getByTestId('ios-calendar').props;
            return { value: date, maximumDate };
        },
        selectDate: (timestamp) =>
            fireEvent(screen.getByTestId('ios-calendar'), 'change', { nativeEvent: { timestamp } }),
        dismissPicker: () => pressButton('Done'),
    },
});

const onChange = jest.fn();

beforeEach(async () => {
    setSystemTimeZone('Pacific/Auckland');
    render(<DatePicker value="2026-01-10" maximumDate="2026-01-20" onChange={onChange} />);
    await act(flushPromises);
    await pressButton('Date');
});

test('opens at local midday of the selected date', () => {
    expect(nativePicker.getOptions().value).toBe(Date.parse('2026-01-10T12:00+13:00'));
});

test('stops at the end of the maximum date', () => {
    expect(nativePicker.getOptions().maximumDate).toBe(Date.parse('2026-01-20T23:59:59.999+13:00'));
});

test("reports the selection as a date in the system's time zone", async () => {
    nativePicker.selectDate(Date.parse('2026-01-15T12:00+13:00'));
    await flushPromises();
    expect(onChange.mock.calls).toEqual([['2026-01-15']]);
});

test('a dismissal changes nothing, and the picker opens again', async () => {
    await nativePicker.dismissPicker();
    await pressButton('Date');
    nativePicker.selectDate(Date.parse('2026-01-15T12:00+13:00'));
    await flushPromises();
    expect(onChange.mock.calls).toEqual([['2026-01-15']]);
});

test('opening builds one date formatter', async () => {
    await nativePicker.dismissPicker();
    const createFormatter = jest.spyOn(Intl, 'DateTimeFormat');
    await pressButton('Date');
    expect(createFormatter).toHaveBeenCalledTimes(1);
});

// Android's dialog belongs to the system, which closes it.
if (Platform.OS === 'ios') {
    test('Done closes the sheet', async () => {
        await pressButton('Done');
        expect(screen.queryByTestId('ios-calendar')).toBeNull();
    });

    test("VoiceOver's escape closes the sheet, from a view that Fabric does not flatten", () => {
        const sheet = screen.UNSAFE_root.find(
            ({ props }) => props.onAccessibilityEscape && props.collapsable === false,
        );
        fireEvent(sheet, 'accessibilityEscape');
        expect(screen.queryByTestId('ios-calendar')).toBeNull();
    });
}
