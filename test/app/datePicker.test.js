import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';

import { phoneDevice } from '../../src/device';
import { flushPromises } from '../support/journal';
import { pressButton } from '../support/renderApp';
import { setSystemTimeZone } from '../support/timeZone';

// Only the native side is replaced. The library's own JavaScript runs.
const androidDialog = { open: jest.fn(), dismiss: jest.fn() };
const { getEnforcing } = TurboModuleRegistry;
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockImplementation((name) =>
    name.endsWith('Picker') ? androidDialog : getEnforcing(name),
);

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
    const { DatePicker } = phoneDevice;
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

test('closes without a change when dismissed', async () => {
    await nativePicker.dismissPicker();
    await flushPromises();
    expect(onChange).not.toHaveBeenCalled();
    expect(screen.queryByTestId('ios-calendar')).toBeNull();
});
