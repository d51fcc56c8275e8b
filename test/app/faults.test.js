import { createMemoryStorage } from '../support/memoryStorage';
import { openTab, pressButton, renderApp, renderJournal, restartApp } from '../support/renderApp';
import { buildReport, buildReports } from '../support/reports';
import { expectCounts, expectNoText, expectText } from '../support/screenContents';

test('a failed read can be retried', async () => {
    const storage = createMemoryStorage({ reports: buildReports(1) });
    storage.shouldFailRead = () => true;
    await renderApp(storage);
    expectText('Your journal couldn’t be opened');
    storage.shouldFailRead = () => false;
    await pressButton('Try again');
    expectCounts(1, 1);
});

test('a journal from a newer version asks for an update', async () => {
    await renderApp(createMemoryStorage({ meta: { schemaVersion: 2 } }));
    expectText('This journal needs a newer Cairnbook');
});

test('the damage notice gives a count that is known', async () => {
    await renderJournal([buildReport(), ...buildReports(2, { date: '2026-02-30' })]);
    expectText(/^2 damaged reports couldn’t be read/);
});

describe('the notice for a journal cut to its first fifth', () => {
    const MESSAGE = 'Part of your journal was damaged. Reports may be missing.';
    let storage;

    beforeEach(async () => {
        const text = JSON.stringify(buildReports(50));
        ({ storage } = await renderJournal(text.slice(0, text.length / 5)));
    });

    test('returns at the next launch', async () => {
        await restartApp(storage);
        expectText(MESSAGE);
    });

    test('does not return once it is dismissed', async () => {
        await pressButton('Dismiss');
        await restartApp(storage);
        expectNoText(MESSAGE);
    });

    test('stays off the form', async () => {
        await openTab('add');
        expectNoText(/damaged/);
    });

    test('leads to Restore', async () => {
        await pressButton('Restore a backup');
        expectText('Restore from a file');
    });
});
