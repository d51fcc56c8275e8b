import { screen } from '@testing-library/react-native';

import {
    advanceTime,
    openTab,
    openTrail,
    passMidnight,
    pressButton,
    pressTestId,
    renderApp,
    renderJournal,
    restartApp,
    saveNewReport,
    searchList,
    setAppState,
    typeText,
} from '../support/renderApp';
import { buildNumberedReports, buildReport, buildReports, NOW, TODAY } from '../support/reports';
import {
    expectCounts,
    expectText,
    getCardNames,
    getCardReports,
    getFormValues,
} from '../support/screenContents';
import { swipeCard } from '../support/swipes';

test('1. an empty install shows zero counts and empty states', async () => {
    await renderApp();
    expectCounts(0, 0);
    await openTab('reports');
    expectText('Your logbook is empty');
    await openTab('trails');
    expectText('Trails appear here after your first report.');
});

test("2. quick-add opens Add Report with today's date", async () => {
    await renderApp();
    await pressTestId('quick-add');
    expect(getFormValues().date).toBe(TODAY);
});

test('3. a saved report is counted and listed with its stripe', async () => {
    await renderApp();
    await saveNewReport({ condition: 'Muddy' });
    expectCounts(1, 1);
    await openTab('reports');
    expect(screen.getByTestId('report-stripe')).toHaveStyle({ backgroundColor: '#8D6E63' });
});

test('4. a blank trail name cannot be saved', async () => {
    const { storage } = await renderApp();
    await saveNewReport({ trailName: ' ' });
    expectText('Enter a trail name');
    expect(screen.getByLabelText('Save')).toBeDisabled();
    expect(storage.readJson('reports')).toBeNull();
});

test('5. the date picker stops at today', async () => {
    await renderApp();
    await openTab('add');
    expect(screen.getByTestId('date-picker')).toHaveProp('maximumDate', TODAY);
});

test('6. a backdated report does not count toward today', async () => {
    await renderJournal(buildReports(1));
    await saveNewReport({ date: '2026-05-13' });
    expectCounts(2, 1);
});

test('7. names that differ in case and spacing are one trail', async () => {
    await renderJournal(buildReports(2));
    await saveNewReport({ trailName: 'pine ridge ' });
    await openTab('trails');
    expect(screen.getByTestId('trail-row')).toHaveTextContent(/3 reports/);
});

test('8. a trail row filters Reports, with a removable chip', async () => {
    await renderJournal(buildNumberedReports(2));
    await openTrail('T01');
    expect(getCardNames()).toEqual(['T01']);
    await pressTestId('trail-filter');
    expect(getCardNames()).toEqual(['T00', 'T01']);
});

test('9. search matches notes in any case', async () => {
    await renderJournal([buildReport({ note: 'A fallen branch' }), buildReport()]);
    await openTab('reports');
    await searchList('reports', 'BRANCH');
    expect(screen.getByTestId('report-card')).toHaveTextContent(/fallen branch/);
});

test('10. a swipe deletes, and can be undone for five seconds', async () => {
    const { storage } = await renderJournal(buildNumberedReports(3));
    await openTab('reports');
    await swipeCard(1);
    await pressButton('Undo');
    expect(getCardNames()).toEqual(['T00', 'T01', 'T02']);

    await swipeCard(1);
    await advanceTime(6000);
    expect(storage.readJson('reports')).toHaveLength(2);
    await openTab('dashboard');
    expectCounts(2, 2);
});

test('11. additions, edits and deletions survive a restart', async () => {
    const { storage } = await renderJournal(buildNumberedReports(2));
    await saveNewReport({ trailName: 'Wolf Hollow' });
    await pressButton(/^T00/);
    typeText('Note', 'Edited offline');
    await pressButton('Save');
    await openTab('reports');
    await swipeCard(2);
    await restartApp(storage);
    expect(getCardReports()).toMatchObject([
        { trailName: 'Wolf Hollow' },
        { note: 'Edited offline' },
    ]);
});

describe("12. today's count resets at midnight", () => {
    const HALF_DAY_MS = 12 * 3_600_000;

    beforeEach(() => renderJournal(buildReports(2)));

    test('on a return to the Dashboard', async () => {
        await openTab('trails');
        jest.setSystemTime(NOW + HALF_DAY_MS);
        await openTab('dashboard');
        expectCounts(2, 0);
    });

    test('while the Dashboard is open', async () => {
        await passMidnight();
        expectCounts(2, 0);
    });

    test('on a return to the foreground, without a timer firing', async () => {
        await setAppState('background');
        jest.setSystemTime(NOW + HALF_DAY_MS);
        await setAppState('active');
        expectCounts(2, 0);
    });
});
