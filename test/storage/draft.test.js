import { flushPromises, openJournal } from '../support/journal';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildFields } from '../support/reports';

const draft = buildFields({ note: 'Half written' });
let storage;
let journal;

async function relaunchApp() {
    return (await openJournal(createMemoryStorage(Object.fromEntries(storage.values)))).getState();
}

beforeEach(async () => {
    storage = createMemoryStorage();
    journal = await openJournal(storage);
    journal.setDraft(draft);
});

test('typing writes nothing until it pauses', async () => {
    await jest.advanceTimersByTimeAsync(400);
    journal.setDraft({ ...draft, note: 'Fully written' });
    await jest.advanceTimersByTimeAsync(500);
    expect(storage.writtenKeys).toEqual(['meta', 'draft']);
});

describe('a stored draft', () => {
    beforeEach(() => journal.persistDraft());

    test('stays on the form until its removal is written', async () => {
        storage.getWriteDelay = () => 1000;
        journal.discardDraft();
        await flushPromises();
        expect(journal.getState().draft).toEqual(draft);
    });

    test('is not stored again when the app leaves the foreground during its removal', async () => {
        await Promise.all([journal.discardDraft(), journal.persistDraft()]);
        await flushPromises();
        expect(storage.writtenKeys).toEqual(['meta', 'draft', 'draft']);
    });

    describe('that is saved but cannot be removed', () => {
        beforeEach(async () => {
            storage.shouldFailWrite = (key) => key === 'draft';
            await journal.saveDraft(draft);
        });

        test('does not come back', async () => {
            expect(await relaunchApp()).toMatchObject({ draft: null, reports: [draft] });
        });

        test('does not come back after its report is deleted', async () => {
            await journal.deleteReport(journal.getState().reports[0].id);
            await journal.closeUndoWindow();
            expect(await relaunchApp()).toMatchObject({ draft: null, reports: [] });
        });
    });
});

test('a draft write that hangs does not delay a save', async () => {
    storage.getWriteDelay = (key) => (key === 'draft' ? 60_000 : 0);
    journal.persistDraft();
    expect(await journal.saveDraft(draft)).toBe(true);
});

test.each(['{"reportId":', '7', '{"reportId":"a","values":{"date":"2026-02-30"}}'])(
    'the journal opens without the corrupt draft %s',
    async (text) => {
        storage.values.set('draft', text);
        expect(await relaunchApp()).toMatchObject({ status: 'ready', draft: null });
    },
);

test('the journal opens when the draft cannot be read', async () => {
    storage.shouldFailRead = (key) => key === 'draft';
    expect((await openJournal(storage)).getState().status).toBe('ready');
});
