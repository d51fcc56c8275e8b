/** Renders the whole app on a storage double, and drives it. */

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '../../App';
import { createTestDevice, flushPromises } from './journal';
import { createMemoryStorage } from './memoryStorage';
import { getRows } from './screenContents';

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
});

/** Returns the device. */
export async function renderApp(storage = createMemoryStorage(), deviceOverrides = {}) {
    const device = { ...createTestDevice(storage), ...deviceOverrides };
    render(<App device={device} />);
    await act(flushPromises);
    return device;
}

export function renderJournal(reports) {
    return renderApp(createMemoryStorage({ reports }));
}

/** Kills the app, and with it any delayed write, then launches it again. */
export function restartApp(storage) {
    screen.unmount();
    jest.clearAllTimers();
    return renderApp(storage);
}

export function advanceTime(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function passMidnight() {
    jest.setSystemTime(new Date().setHours(23, 59));
    return advanceTime(60_000);
}

export function setAppState(appState) {
    return act(() => {
        appStateListeners.forEach((listener) => listener(appState));
        return flushPromises();
    });
}

/** By default the press has no coordinates, like a screen reader's. */
export async function pressElement(element, event = { nativeEvent: {} }) {
    // fireEvent would pass a disabled control's press on to the props of its parent components.
    if (!element.props.accessibilityState?.disabled) fireEvent.press(element, event);
    await act(flushPromises);
}

export function pressButton(name) {
    return pressElement(screen.getByLabelText(name));
}

export function pressTestId(testId) {
    return pressElement(screen.getByTestId(testId));
}

export function deleteByScreenReader(cardIndex) {
    fireEvent(getRows('report-card')[cardIndex], 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
    });
    return advanceTime(0);
}

export function openTab(name) {
    return pressTestId(`tab-${name}`);
}

export async function openTrail(trailName) {
    await openTab('trails');
    await pressButton(new RegExp(`^${trailName}, `));
}

export function typeText(inputName, text) {
    fireEvent.changeText(screen.getByLabelText(inputName), text);
}

export function searchList(listName, text) {
    typeText(`Search ${listName}`, text);
    return advanceTime(200);
}

export function pickDate(date) {
    fireEvent(screen.getByTestId('date-picker'), 'change', date);
}

export async function fillNewReport({
    trailName = 'Pine Ridge',
    date,
    condition = 'Muddy',
    note,
} = {}) {
    await openTab('add');
    typeText('Trail name', trailName);
    if (date) pickDate(date);
    await pressButton(condition);
    if (note) typeText('Note', note);
}

export async function saveNewReport(values) {
    await fillNewReport(values);
    await pressButton('Save');
}
