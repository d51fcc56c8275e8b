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

test('after a failed undo, nothing is purged', async () => {
    storage.shouldFailWrite = () => true;
    await journal.undoDeletions();
    storage.shouldFailWrite = () => false;
    await journal.deleteReport(pineReport.id);
    await jest.advanceTimersByTimeAsync(60_000);
    await journal.closeUndoWindow();
    expect(storage.readJson('reports')).toHaveLength(2);
});

test('a report that was restored and deleted again is purged', async () => {
    await journal.undoDeletions();
    await journal.deleteReport(lakeReport.id);
    await jest.advanceTimersByTimeAsync(5000);
    expect(storage.readJson('reports')).toEqual([pineReport]);
});

test('the timeout is suspended while a further deletion is being written', async () => {
    storage.getWriteDelay = () => 6000;
    journal.deleteReport(pineReport.id);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(journal.getState().undoableReports).toHaveLength(2);
});

describe('a failed purge', () => {
    beforeEach(async () => {
        storage.shouldFailWrite = () => true;
        await journal.closeUndoWindow();
        storage.shouldFailWrite = () => false;
    });

    test('restores nothing', () => {
        expect(journal.getState()).toMatchObject({ reports: [pineReport], undoableReports: [] });
    });

    test('leaves no timer running', () => {
        expect(jest.getTimerCount()).toBe(0);
    });

    test('is completed by the next purge', async () => {
        await journal.deleteReport(pineReport.id);
        await journal.closeUndoWindow();
        expect(storage.readJson('reports')).toEqual([]);
    });
});
