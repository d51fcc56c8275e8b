import { openJournal } from '../support/journal';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildReport, NOW } from '../support/reports';

const lakeReport = buildReport({ trailName: 'Lake 22' });
const pineReport = buildReport({ trailName: 'Pine Ridge' });
let storage;
let journal;

beforeEach(async () => {
    storage = createMemoryStorage({ reports: [lakeReport, pineReport] });
    journal = await openJournal(storage);
    await journal.deleteReport(lakeReport.id);
});

test('the row stays soft-deleted until five seconds have passed', async () => {
    await jest.advanceTimersByTimeAsync(4999);
    expect(storage.readJson('reports')).toEqual([{ ...lakeReport, deletedAt: NOW }, pineReport]);
});

test('the row is purged after five seconds', async () => {
    await jest.advanceTimersByTimeAsync(5000);
    expect(storage.readJson('reports')).toEqual([pineReport]);
});

test('the row is purged at the next launch if the app is killed', async () => {
    await openJournal(storage);
    expect(storage.readJson('reports')).toEqual([pineReport]);
});

test('a further deletion restarts the timeout, and undo restores both', async () => {
    await jest.advanceTimersByTimeAsync(4000);
    await journal.deleteReport(pineReport.id);
    await jest.advanceTimersByTimeAsync(4000);
    await journal.undoDeletions();
    expect(storage.readJson('reports')).toEqual([lakeReport, pineReport]);
});

test('a double tap on undo restores the report once', async () => {
    await Promise.all([journal.undoDeletions(), journal.undoDeletions()]);
    expect(journal.getState()).toMatchObject({ reports: [pineReport, lakeReport], toast: null });
});

test('an undo requested just before the window closes takes effect', async () => {
    await Promise.all([journal.undoDeletions(), journal.closeUndoWindow()]);
    expect(storage.readJson('reports')).toEqual([lakeReport, pineReport]);
});

test('a failed undo shows the error and can be retried', async () => {
    storage.shouldFailWrite = () => true;
    await journal.undoDeletions();
    expect(journal.getState()).toMatchObject({ reports: [pineReport], toast: 'writeFailed' });

    storage.shouldFailWrite = () => false;
    await journal.undoDeletions();
    expect(journal.getState()).toMatchObject({ reports: [pineReport, lakeReport], toast: null });
});

test('a failed purge restores nothing and is retried', async () => {
    storage.shouldFailWrite = () => true;
    await journal.closeUndoWindow();
    expect(journal.getState()).toMatchObject({ reports: [pineReport], undoableReports: [] });

    storage.shouldFailWrite = () => false;
    await jest.advanceTimersByTimeAsync(5000);
    expect(storage.readJson('reports')).toEqual([pineReport]);
});

describe("deleting the filtered trail's last report", () => {
    beforeEach(async () => {
        await journal.undoDeletions();
        journal.resetReportsView('pine ridge');
        await journal.deleteReport(pineReport.id);
    });

    test('clears the filter', () => {
        expect(journal.getState().trailFilter).toBeNull();
    });

    test('lets undo restore the filter', async () => {
        await journal.undoDeletions();
        expect(journal.getState().trailFilter).toBe('pine ridge');
    });

    test('does not let undo replace a newer filter', async () => {
        journal.resetReportsView('lake 22');
        await journal.undoDeletions();
        expect(journal.getState().trailFilter).toBe('lake 22');
    });
});
