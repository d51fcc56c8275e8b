import format1Journal from '../fixtures/format1.json';
import { openJournal } from '../support/journal';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildFields, buildReport, buildReports, TODAY } from '../support/reports';

test('the frozen format 1 journal opens whole', async () => {
    const state = (await openJournal(createMemoryStorage(format1Journal))).getState();
    const storedRows = [
        ...JSON.parse(format1Journal.reports),
        ...JSON.parse(format1Journal['reports.2']),
    ];
    expect(state).toMatchObject({ status: 'ready', damage: null });
    expect(state.reports).toHaveLength(6);
    expect(state.reports).toEqual(
        expect.arrayContaining(storedRows.filter((row) => row.deletedAt === null)),
    );
});

test('a first launch writes only meta', async () => {
    const storage = createMemoryStorage();
    await openJournal(storage);
    expect(storage.writtenKeys).toEqual(['meta']);
    expect(storage.readJson('meta')).toEqual({ schemaVersion: 1, lastOpenedDate: TODAY });
});

test('the 1,001st report starts reports.1', async () => {
    const storage = createMemoryStorage({ reports: buildReports(999) });
    const journal = await openJournal(storage);
    await journal.addReport(buildFields());
    await journal.addReport(buildFields());
    expect(storage.readJson('reports')).toHaveLength(1000);
    expect(storage.readJson('reports.1')).toHaveLength(1);
});

test('an edit writes only the shard that holds the report', async () => {
    const report = buildReport();
    const storage = createMemoryStorage({ reports: buildReports(3), 'reports.1': [report] });
    const journal = await openJournal(storage);
    await journal.updateReport(report.id, buildFields({ date: '2020-01-01' }));
    expect(storage.writtenKeys).toEqual(['meta', 'reports.1']);
});

test('an emptied shard stays as an empty array', async () => {
    const storage = createMemoryStorage({ reports: [buildReport({ deletedAt: 1 })] });
    await openJournal(storage);
    expect(storage.values.get('reports')).toBe('[]');
});

test('a shard of any length loads', async () => {
    const journal = await openJournal(createMemoryStorage({ reports: buildReports(2500) }));
    expect(journal.getState().reports).toHaveLength(2500);
});

test('a missing shard does not hide later ones', async () => {
    const journal = await openJournal(
        createMemoryStorage({ 'reports.2': buildReports(1), 'reports.9': buildReports(1) }),
    );
    expect(journal.getState().reports).toHaveLength(2);
});

test('trailKey is recomputed on load', async () => {
    const journal = await openJournal(
        createMemoryStorage({ reports: [buildReport({ trailKey: 'stale' })] }),
    );
    expect(journal.getState().reports[0].trailKey).toBe('pine ridge');
});
