import { flushPromises, openJournal } from '../support/journal';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildFields, buildReport, NOW, TODAY } from '../support/reports';

const existingReport = buildReport({ trailName: 'Lake 22', date: '2026-05-10' });
let storage;
let journal;

beforeEach(async () => {
    storage = createMemoryStorage({ reports: [existingReport] });
    journal = await openJournal(storage);
});

describe('adding', () => {
    test('stores every field of the report', async () => {
        await journal.addReport(buildFields({ note: 'Fallen branch' }));
        expect(storage.readJson('reports')[1]).toEqual({
            id: expect.any(String),
            trailName: 'Pine Ridge',
            trailKey: 'pine ridge',
            date: TODAY,
            condition: 'muddy',
            note: 'Fallen branch',
            createdAt: NOW,
            updatedAt: NOW,
            deletedAt: null,
        });
    });

    test('keeps reports sorted by date, then by creation time', async () => {
        for (const [note, date] of [
            ['first', TODAY],
            ['backdated', '2026-01-01'],
            ['second', TODAY],
        ]) {
            jest.advanceTimersByTime(1000);
            await journal.addReport(buildFields({ note, date }));
        }
        expect(journal.getState().reports.map((report) => report.note)).toEqual([
            'second',
            'first',
            null,
            'backdated',
        ]);
    });

    test('acknowledges nothing while the write is pending', async () => {
        storage.setItem = () => new Promise(() => {});
        journal.addReport(buildFields());
        await flushPromises();
        expect(journal.getState()).toMatchObject({ reports: [existingReport], toast: null });
        expect(journal.device.playHaptic).not.toHaveBeenCalled();
    });

    test('succeeds when the haptic fails', async () => {
        journal.device.playHaptic.mockRejectedValue(new Error('haptics unavailable'));
        expect(await journal.addReport(buildFields())).toBe(true);
    });

    test('clears a search and a filter that would hide the report', async () => {
        journal.resetReportsView('lake 22');
        journal.setSearchText('ice');
        await journal.addReport(buildFields());
        expect(journal.getState()).toMatchObject({ searchText: '', trailFilter: null });
    });

    test('keeps a search and a filter that match the report', async () => {
        journal.resetReportsView('lake 22');
        journal.setSearchText('ice');
        await journal.addReport(buildFields({ trailName: 'Lake 22', note: 'Black ice' }));
        expect(journal.getState()).toMatchObject({ searchText: 'ice', trailFilter: 'lake 22' });
    });
});

describe('editing', () => {
    test('moves the report to the trail of its new name', async () => {
        await journal.updateReport(existingReport.id, buildFields());
        expect(storage.readJson('reports')).toEqual([
            { ...existingReport, ...buildFields(), trailKey: 'pine ridge', updatedAt: NOW },
        ]);
    });

    test('increases updatedAt even when the clock was set back', async () => {
        jest.setSystemTime(0);
        await journal.updateReport(existingReport.id, buildFields());
        expect(storage.readJson('reports')[0].updatedAt).toBe(existingReport.updatedAt + 1);
    });

    test("clears the filter when a trail's last report is renamed", async () => {
        journal.resetReportsView('lake 22');
        await journal.updateReport(existingReport.id, buildFields());
        expect(journal.getState().trailFilter).toBeNull();
    });

    test('does not restore a deleted report', async () => {
        await journal.deleteReport(existingReport.id);
        await journal.updateReport(existingReport.id, buildFields());
        expect(journal.getState()).toMatchObject({ reports: [], toast: null });
    });
});

describe.each([
    ['add', () => journal.addReport(buildFields()), 2],
    ['edit', () => journal.updateReport(existingReport.id, buildFields()), 1],
    ['delete', () => journal.deleteReport(existingReport.id), 0],
])('a failed %s', (_name, runAction, expectedCount) => {
    beforeEach(async () => {
        storage.shouldFailWrite = () => true;
        await runAction();
    });

    test('shows the error and leaves the state as it is stored', () => {
        expect(journal.getState()).toMatchObject({
            reports: [existingReport],
            undoableReports: [],
            toast: 'writeFailed',
        });
    });

    test('succeeds on a retry', async () => {
        storage.shouldFailWrite = () => false;
        expect(await runAction()).toBe(true);
        const { reports } = (await openJournal(storage)).getState();
        expect(reports).toEqual(journal.getState().reports);
        expect(reports).toHaveLength(expectedCount);
    });
});
