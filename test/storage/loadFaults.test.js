import { openJournal } from '../support/journal';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildFields, buildReport, buildReports } from '../support/reports';

const report = buildReport();

test.each(['meta', 'reports', 'reports.1'])(
    'a failed read of %s fails the load and writes nothing',
    async (failingKey) => {
        const storage = createMemoryStorage({ reports: [report, 'bad row'], 'reports.1': [] });
        storage.shouldFailRead = (key) => key === failingKey;
        const journal = await openJournal(storage);
        await journal.closeUndoWindow();
        expect(journal.getState().status).toBe('readFailed');
        expect(storage.writtenKeys).toEqual([]);
    },
);

test.each([{}, { meta: '{"schemaVer' }, { meta: 'null' }, { meta: { schemaVersion: 'x' } }])(
    'reports load when meta is missing or corrupt: %j',
    async (metaValue) => {
        const journal = await openJournal(createMemoryStorage({ reports: [report], ...metaValue }));
        expect(journal.getState().reports).toEqual([report]);
    },
);

test('a newer schema fails the load and writes nothing', async () => {
    const storage = createMemoryStorage({ meta: { schemaVersion: 2 }, reports: [{ layout: 2 }] });
    const journal = await openJournal(storage);
    expect(journal.getState().status).toBe('unsupportedSchema');
    expect(storage.writtenKeys).toEqual([]);
});

test('the journal opens when every write fails', async () => {
    const storage = createMemoryStorage({
        reports: [report, 'bad row', buildReport({ deletedAt: 1 })],
    });
    storage.shouldFailWrite = () => true;
    expect((await openJournal(storage)).getState()).toMatchObject({
        status: 'ready',
        reports: [report],
    });
});

test.each([
    ['adding', (journal) => journal.addReport(buildFields())],
    ['renaming', (journal) => journal.renameTrail('pine ridge', 'Lake 22')],
    ['restoring', (journal) => journal.restoreBackup({ exportedAt: 1, reports: [report] })],
])('%s cannot overwrite a journal that failed to load', async (_name, runAction) => {
    const storage = createMemoryStorage({ reports: buildReports(500) });
    storage.shouldFailRead = (key) => key === 'reports';
    expect(await runAction(await openJournal(storage))).toBe(false);
    expect(storage.writtenKeys).toEqual([]);
});

test('the background does not erase the draft of a journal that failed to load', async () => {
    const draft = { reportId: 'draft-id', values: buildFields({ note: '' }) };
    const storage = createMemoryStorage({ draft });
    storage.shouldFailRead = (key) => key === 'reports';
    await (await openJournal(storage)).persistDraft();
    expect(storage.readJson('draft')).toEqual(draft);
});

test('an open journal is not read again', async () => {
    const storage = createMemoryStorage({ reports: [report] });
    const journal = await openJournal(storage);
    const getItem = jest.spyOn(storage, 'getItem');
    await journal.openJournal();
    expect(getItem).not.toHaveBeenCalled();
});
