import { flushPromises, openJournal } from '../support/journal';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildFields, buildReport, buildReports, NOW, TODAY } from '../support/reports';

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

    test('a later report is the latest even when the clock was set back', async () => {
        await journal.addReport(buildFields({ note: 'first' }));
        jest.setSystemTime(NOW - 3_600_000);
        const relaunchedJournal = await openJournal(storage);
        await relaunchedJournal.addReport(buildFields({ note: 'second' }));
        expect(relaunchedJournal.getState().reports[0].note).toBe('second');
    });
});

describe.each([
    ['an addition', (fields) => journal.addReport(fields)],
    ['an edit', (fields) => journal.updateReport(existingReport.id, fields)],
])('%s', (_name, saveReport) => {
    test('clears just the parts of the filter that would hide it', async () => {
        journal.updateFilter({ trailKey: 'lake 22', monthIndex: 4, condition: 'icy', text: 'ice' });
        await saveReport(buildFields({ note: 'Black ice' }));
        expect(journal.getState().filter).toEqual({
            trailKey: null,
            monthIndex: 4,
            condition: null,
            text: 'ice',
        });
    });

    test.each([
        ['lake', ''],
        ['ridge', 'ridge'],
    ])('turns the Trails search %j into %j', async (searchText, expected) => {
        journal.setTrailSearchText(searchText);
        await saveReport(buildFields({ note: 'By the lake' }));
        expect(journal.getState().trailSearchText).toBe(expected);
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
        journal.resetReportsView({ trailKey: 'lake 22' });
        await journal.updateReport(existingReport.id, buildFields());
        expect(journal.getState().filter.trailKey).toBeNull();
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

describe('renaming a trail that spans shards', () => {
    const readNames = () =>
        ['reports', 'reports.2'].flatMap(storage.readJson).map((report) => report.trailName);

    beforeEach(async () => {
        storage = createMemoryStorage({
            reports: buildReports(2),
            'reports.1': [existingReport],
            'reports.2': buildReports(2),
        });
        journal = await openJournal(storage);
    });

    test('writes each affected shard once', async () => {
        await journal.renameTrail('pine ridge', 'Fir Ridge');
        expect(storage.writtenKeys).toEqual(['meta', 'reports', 'reports.2']);
    });

    test('includes reports that await Undo', async () => {
        await journal.deleteReport(journal.getState().reports[0].id);
        await journal.renameTrail('pine ridge', 'Fir Ridge');
        await journal.undoDeletions();
        expect(readNames()).toEqual(Array(4).fill('Fir Ridge'));
    });

    test('increases updatedAt, so that an older backup cannot revert it', async () => {
        await journal.renameTrail('pine ridge', 'Fir Ridge');
        expect(storage.readJson('reports')).toMatchObject([{ updatedAt: NOW }, { updatedAt: NOW }]);
    });

    test.each(['Fir Ridge', 'PINE RIDGE'])(
        'to %j is finished by a retry after it fails part-way',
        async (trailName) => {
            storage.shouldFailWrite = (key) => key === 'reports.2';
            expect(await journal.renameTrail('pine ridge', trailName)).toBe(false);
            storage.shouldFailWrite = () => false;
            await journal.renameTrail('pine ridge', trailName);
            expect(readNames()).toEqual(Array(4).fill(trailName));
        },
    );
});
