import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { flushPromises } from '../support/journal';
import { createMemoryStorage } from '../support/memoryStorage';
import { pressButton, pressElement, renderApp } from '../support/renderApp';
import { buildReport } from '../support/reports';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
let storage;

async function pressHardwareBack() {
    const [, handleBackPress] = addBackListener.mock.lastCall;
    await act(async () => handleBackPress());
}

/** Suspends the next write, and returns a function that completes it. */
function suspendNextWrite() {
    let finishWrite;
    storage.setItem = () => new Promise((resolve) => (finishWrite = resolve));
    return () =>
        act(async () => {
            finishWrite();
            await flushPromises();
        });
}

beforeEach(async () => {
    storage = createMemoryStorage({ reports: [buildReport()] });
    await renderApp(storage);
});

test('the hardware back button closes an unchanged report', async () => {
    await pressElement(screen.getByTestId('report-card'));
    expect(screen.getByText('Edit Report')).toBeOnTheScreen();
    await pressHardwareBack();
    expect(screen.queryByText('Edit Report')).toBeNull();
});

test('the hardware back button asks before discarding changes', async () => {
    await pressElement(screen.getByTestId('report-card'));
    fireEvent.changeText(screen.getByLabelText('Note'), 'Changed');
    await pressHardwareBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a report opened while its deletion is pending is then shown as deleted', async () => {
    const finishWrite = suspendNextWrite();
    const card = screen.getByTestId('report-card');
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await pressElement(card);
    await finishWrite();
    expect(screen.getByText('This report was deleted')).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});
