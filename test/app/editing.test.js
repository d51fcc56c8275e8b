import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
    advanceTime,
    deleteByScreenReader,
    pressButton,
    pressTestId,
    renderJournal,
    typeText,
} from '../support/renderApp';
import { buildReport } from '../support/reports';
import {
    expectNoText,
    expectText,
    getCardReports,
    getFormValues,
    STORAGE_FAILURE_MESSAGE,
} from '../support/screenContents';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
// As after a flight west.
const report = buildReport({ date: '2026-05-21', condition: 'icy', note: 'Bring spikes' });
let storage;

async function pressHardwareBack() {
    const [, handleBackPress] = addBackListener.mock.lastCall;
    await act(async () => handleBackPress());
}

beforeEach(async () => {
    ({ storage } = await renderJournal([report]));
    await pressTestId('report-card');
});

test('the form is prefilled', () => {
    expect(getFormValues()).toEqual({
        trailName: 'Pine Ridge',
        date: '2026-05-21',
        condition: 'Icy',
        note: 'Bring spikes',
    });
});

test('the hardware back button closes an unchanged report', async () => {
    await pressHardwareBack();
    expectNoText('Edit Report');
});

test('a cancelled Delete keeps the report', async () => {
    await pressButton('Delete');
    await pressButton('Cancel');
    expect(storage.readJson('reports')).toEqual([report]);
});

test('a report opened while its deletion is pending is then shown as deleted', async () => {
    await pressButton('Back');
    storage.getWriteDelay = () => 1000;
    await deleteByScreenReader(0);
    await pressTestId('report-card');
    await advanceTime(1000);
    expectText('This report was deleted');
});

describe('with unsaved changes', () => {
    beforeEach(() => typeText('Note', 'Changed'));

    test("Save stores them, although the date has become tomorrow's", async () => {
        await pressButton('Save');
        expect(getCardReports()).toMatchObject([{ date: '2026-05-21', note: 'Changed' }]);
    });

    test('leaving can be cancelled', async () => {
        await pressHardwareBack();
        await pressButton('Keep editing');
        expect(getFormValues().note).toBe('Changed');
    });

    test('leaving discards them once confirmed', async () => {
        await pressButton('Back');
        await pressTestId('dialog-confirm');
        expect(getCardReports()).toEqual([report]);
    });

    test('a confirmed Delete asks no second question', async () => {
        await pressButton('Delete');
        await pressTestId('dialog-confirm');
        expectText('No reports yet');
    });

    test('a failed save keeps them, with its message', async () => {
        storage.shouldFailWrite = () => true;
        await pressButton('Save');
        await advanceTime(60_000);
        expectText(STORAGE_FAILURE_MESSAGE);
        expect(getFormValues().note).toBe('Changed');
    });

    describe('during a slow save', () => {
        beforeEach(async () => {
            storage.getWriteDelay = () => 5000;
            await pressButton('Save');
        });

        test('the condition cannot be changed', async () => {
            await pressButton('Muddy');
            expect(getFormValues().condition).toBe('Icy');
        });

        test('Back neither leaves nor offers to discard', async () => {
            await pressHardwareBack();
            expectText('Edit Report');
            expectNoText('Discard');
        });
    });
});
