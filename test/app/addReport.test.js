import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from '../support/journal';
import { createMemoryStorage } from '../support/memoryStorage';
import { fillNewReport, pressButton, renderApp } from '../support/renderApp';
import { setSystemTimeZone } from '../support/timeZone';

let storage;

beforeEach(async () => {
    jest.setSystemTime(Date.parse('2026-05-20T02:00Z'));
    setSystemTimeZone('Asia/Tokyo');
    storage = createMemoryStorage();
    await renderApp(storage);
    await fillNewReport();
});

test('a second tap on Save during the write stores nothing more', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton, { nativeEvent: {} });
    fireEvent.press(saveButton, { nativeEvent: {} });
    await act(flushPromises);
    expect(storage.readJson('reports')).toHaveLength(1);
});

test('an untouched date is resolved in the time zone at the moment of saving', async () => {
    setSystemTimeZone('America/Denver');
    await pressButton('Save');
    expect(storage.readJson('reports')).toMatchObject([{ date: '2026-05-19' }]);
});

test('a chosen date that has become tomorrow is not saved', async () => {
    await pressButton('Today');
    setSystemTimeZone('America/Denver');
    await pressButton('Save');
    expect(storage.readJson('reports')).toBeNull();
});
