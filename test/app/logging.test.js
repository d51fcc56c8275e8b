import { fireEvent, screen } from '@testing-library/react-native';

import { JournalRepository } from '../../src/services';
import {
    advanceTime,
    fillNewReport,
    openTab,
    openTrail,
    passMidnight,
    pressButton,
    pressElement,
    pressTestId,
    renderJournal,
    restartApp,
    saveNewReport,
    setAppState,
    typeText,
} from '../support/renderApp';
import { buildNumberedReports, TODAY } from '../support/reports';
import {
    expectNoText,
    expectText,
    getFormValues,
    STORAGE_FAILURE_MESSAGE,
} from '../support/screenContents';
import { setSystemTimeZone } from '../support/timeZone';

const BLANK_FORM = { trailName: '', date: TODAY, condition: null, note: '' };
const TOMORROW = '2026-05-21';
const draft = { trailName: 'Pine Ridge', date: '2026-05-13', condition: 'Icy', note: 'Bridge out' };
let storage;

const getSuggestions = () => screen.queryAllByTestId('trail-suggestion');
const getSuggestedNames = () => getSuggestions().map((chip) => chip.props.accessibilityLabel);
const readNewReports = () => storage.readJson('reports').slice(10);

beforeEach(async () => {
    ({ storage } = await renderJournal(buildNumberedReports(10)));
});

test('a known trail takes four taps', async () => {
    await pressTestId('quick-add');
    await pressElement(getSuggestions()[1]);
    await pressButton('Icy');
    await pressButton('Save');
    expect(readNewReports()).toMatchObject([{ trailName: 'T01', date: TODAY, condition: 'icy' }]);
});

test('a skipped condition shows its message', async () => {
    await openTab('add');
    fireEvent(screen.getByLabelText('Note'), 'focus');
    expectText('Choose a condition');
});

test('an unchanged form shows no error on the next visit', async () => {
    await openTab('add');
    fireEvent(screen.getByLabelText('Trail name'), 'blur');
    await openTab('dashboard');
    await openTab('add');
    expectNoText('Enter a trail name');
});

describe('after a save', () => {
    beforeEach(async () => {
        await openTab('trails');
        await saveNewReport(draft);
    });

    test('the previous tab shows', () => {
        expectText('11 trails');
    });

    test('the toast shows, then goes', async () => {
        expectText('Report saved');
        await advanceTime(2500);
        expectNoText('Report saved');
    });

    test('the form is blank, and offers that trail first', async () => {
        await openTab('add');
        expect(getFormValues()).toEqual(BLANK_FORM);
        expect(getSuggestedNames()[0]).toBe('Pine Ridge');
    });
});

describe('"Log this trail" with no draft', () => {
    beforeEach(async () => {
        await openTrail('T08');
        await pressButton('Log this trail');
    });

    test('marks that trail among the recent ones', () => {
        expect(getSuggestedNames().slice(0, 3)).toEqual(['T08', 'T00', 'T01']);
        expect(getSuggestions()[0]).toBeSelected();
    });

    test('has a date that follows the calendar', async () => {
        await passMidnight();
        expect(getFormValues()).toEqual({ ...BLANK_FORM, trailName: 'T08', date: TOMORROW });
    });

    test('once saved, is blank next time', async () => {
        await pressButton('Icy');
        await pressButton('Save');
        await openTab('add');
        expect(getFormValues()).toEqual(BLANK_FORM);
    });

    test('left unchanged, is blank next time', async () => {
        await openTab('dashboard');
        await openTab('add');
        expect(getFormValues()).toEqual(BLANK_FORM);
    });
});

describe('a draft', () => {
    beforeEach(() => fillNewReport(draft));

    test('is as it was left on the Add Report tab', async () => {
        await openTab('reports');
        await openTab('add');
        expect(getFormValues()).toEqual(draft);
    });

    test('keeps the date that it showed at midnight', async () => {
        await pressButton('Today');
        await passMidnight();
        expect(getFormValues().date).toBe(TODAY);
    });

    test('cannot be saved once a flight west has made its date tomorrow', async () => {
        await pressButton('Today');
        jest.setSystemTime(Date.parse(`${TODAY}T02:00Z`));
        setSystemTimeZone('America/Denver');
        await setAppState('active');
        expectText('The date can’t be in the future');
    });

    test.each(['inactive', 'background'])('survives a kill in the %s state', async (appState) => {
        await setAppState(appState);
        await restartApp(storage);
        await openTab('add');
        expect(getFormValues()).toEqual(draft);
    });

    test('with a note is discarded only after a question', async () => {
        await pressButton('Start over');
        expect(getFormValues()).toEqual(draft);
        await pressTestId('dialog-confirm');
        expect(getFormValues()).toEqual(BLANK_FORM);
    });

    test('without a note is discarded at once', async () => {
        typeText('Note', '');
        await pressButton('Start over');
        expect(getFormValues()).toEqual(BLANK_FORM);
    });

    describe.each([
        ['Log a report', () => openTab('dashboard'), ''],
        ['Log this trail', () => openTrail('T01'), 'T01'],
    ])('and "%s"', (buttonName, openScreen, trailName) => {
        beforeEach(async () => {
            await openScreen();
            await pressButton(buttonName);
        });

        test('Continue keeps the draft that the question names', async () => {
            expectText('Pine Ridge Wed, May 13 · Icy');
            await pressButton('Continue');
            expect(getFormValues()).toEqual(draft);
        });

        test('Start over keeps nothing of it', async () => {
            await pressButton('Start over');
            expect(getFormValues()).toEqual({ ...BLANK_FORM, trailName });
        });
    });

    test("is kept when Android's Back answers the question", async () => {
        await openTab('dashboard');
        await pressTestId('quick-add');
        fireEvent(screen.getByText('Finish your unsaved report?'), 'requestClose');
        expect(getFormValues()).toEqual(draft);
    });
});

test('a draft whose date was never touched keeps it at midnight', async () => {
    await fillNewReport();
    await passMidnight();
    await pressButton('Save');
    expect(readNewReports()).toMatchObject([{ date: TODAY }]);
});

describe('during a slow save', () => {
    beforeEach(async () => {
        storage.getWriteDelay = () => 5000;
        await saveNewReport({ trailName: 'T00' });
    });

    test('every control of the form is locked', () => {
        const names = ['Trail name', 'T00', 'Yesterday', 'Muddy', 'Note', 'Start over', 'Save'];
        names.forEach((name) => expect(screen.getByLabelText(name)).toBeDisabled());
        expect(screen.getByTestId('date-picker')).toHaveProp('isDisabled', true);
    });

    test('Save shows a spinner once the wait can be noticed', async () => {
        const findSpinner = () =>
            screen.queryByTestId('busy-spinner', { includeHiddenElements: true });
        expect(findSpinner()).toBeNull();
        await advanceTime(150);
        expect(findSpinner()).toBeOnTheScreen();
    });

    test('"Log this trail" leads to its own form once the write lands', async () => {
        await openTrail('T01');
        await pressButton('Log this trail');
        await advanceTime(5000);
        expect(getFormValues()).toEqual({ ...BLANK_FORM, trailName: 'T01' });
    });
});

describe('a failed save', () => {
    beforeEach(async () => {
        storage.shouldFailWrite = () => true;
        await saveNewReport(draft);
    });

    test('stays on the form', async () => {
        await advanceTime(60_000);
        expectText(STORAGE_FAILURE_MESSAGE);
    });

    test('can be retried without typing again', async () => {
        storage.shouldFailWrite = () => false;
        await pressButton('Save');
        expect(readNewReports()).toMatchObject([{ ...draft, condition: 'icy' }]);
    });
});

test("a fault in the app's own code is not blamed on storage", async () => {
    jest.spyOn(JournalRepository.prototype, 'writeBatch').mockRejectedValueOnce(new TypeError());
    await saveNewReport();
    expectText("Couldn't save — something went wrong in Cairnbook");
});
