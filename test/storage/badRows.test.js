import { openJournal } from '../support/journal';
import { createAndroidStorage, createMemoryStorage } from '../support/memoryStorage';
import { buildFields, buildReport, buildReports } from '../support/reports';

const validReport = buildReport();

function getLoggedTexts(storage, key = 'badRows') {
    return storage.readJson(key).map((entry) => entry.text);
}

test.each([
    ['not an object', null],
    ['invalid id', buildReport({ id: 7 })],
    ['duplicate id', buildReport({ id: validReport.id })],
    ['invalid trailName', buildReport({ trailName: 22 })],
    ['blank trailName', buildReport({ trailName: ' ' })],
    ['invalid date', buildReport({ date: '2026-02-30' })],
    ['invalid condition', buildReport({ condition: 'constructor' })],
    ['invalid note', buildReport({ note: {} })],
    ['invalid createdAt', buildReport({ createdAt: '1' })],
    ['invalid updatedAt', buildReport({ updatedAt: null })],
    ['invalid deletedAt', buildReport({ deletedAt: false })],
])('a row is moved to badRows: %s', async (reason, row) => {
    const storage = createMemoryStorage({ reports: [validReport, row] });
    const journal = await openJournal(storage);
    expect(journal.getState().reports).toEqual([validReport]);
    expect(storage.readJson('reports')).toEqual([validReport]);
    expect(storage.readJson('badRows')).toMatchObject([{ reason, text: JSON.stringify(row) }]);
});

describe('with a bad row', () => {
    let storage;

    beforeEach(() => {
        storage = createMemoryStorage({ reports: [validReport, 42] });
    });

    test('it is logged once when its shard repeatedly fails to be rewritten', async () => {
        storage.shouldFailWrite = (key) => key === 'reports';
        await openJournal(storage);
        await openJournal(storage);
        expect(getLoggedTexts(storage)).toEqual(['42']);
    });

    test('its shard is not overwritten while the log cannot be written', async () => {
        storage.shouldFailWrite = (key) => key === 'badRows';
        const journal = await openJournal(storage);
        expect(await journal.addReport(buildFields())).toBe(false);
        expect(storage.readJson('reports')).toEqual([validReport, 42]);
    });

    test('the next save logs it if launch could not', async () => {
        storage.shouldFailWrite = () => true;
        const journal = await openJournal(storage);
        storage.shouldFailWrite = () => false;
        await journal.addReport(buildFields());
        expect(getLoggedTexts(storage)).toEqual(['42']);
    });

    test('a corrupt log is kept, and logging continues under the next key', async () => {
        storage.values.set('badRows', '[{"trunc');
        await openJournal(storage);
        expect(storage.values.get('badRows')).toBe('[{"trunc');
        expect(getLoggedTexts(storage, 'badRows.1')).toEqual(['42']);
    });

    test('an unreadable log does not block saving', async () => {
        storage.shouldFailRead = (key) => key === 'badRows';
        const journal = await openJournal(storage);
        expect(await journal.addReport(buildFields())).toBe(true);
        expect(getLoggedTexts(storage, 'badRows.1')).toEqual(['42']);
    });
});

describe('a corrupt array', () => {
    const reports = buildReports(3, { note: 'Looks like JSON: },{"id":"x"} \\' });
    const [first, second, third] = reports.map((report) => JSON.stringify(report));

    describe.each([
        ['cut inside a row', `[${first},${second.slice(0, -9)}`, [0]],
        ['cut before a closing brace', `[${first},${second.slice(0, -1)}`, [0]],
        ['cut after a row', `[${first},${second}`, [1, 0]],
        ['corrupt in the middle', `[${first},${second.slice(0, 30)}\0\0${third}]`, [2, 0]],
        ['missing its start', `${first.slice(20)},${second},${third}]`, [2, 1]],
        ['not JSON', 'not JSON', []],
        ['empty', '', []],
        ['not an array', 'null', []],
    ])('%s', (_description, text, expectedIndexes) => {
        test('yields its whole rows, and other shards load', async () => {
            const journal = await openJournal(
                createMemoryStorage({ reports: text, 'reports.1': [validReport] }),
            );
            const expectedReports = [
                ...expectedIndexes.map((index) => reports[index]),
                validReport,
            ];
            expect(journal.getState().reports).toEqual(expectedReports);
        });

        test('is logged before it is overwritten', async () => {
            const storage = createMemoryStorage({ reports: text });
            await openJournal(storage);
            expect(getLoggedTexts(storage)).toEqual([text]);
            expect(storage.writtenKeys).toEqual(['damage', 'badRows', 'reports', 'meta']);
        });
    });
});

test('a log of several megabytes stays readable on Android', async () => {
    const text = '雪'.repeat(600_000);
    const storage = createAndroidStorage({ reports: text, 'reports.1': text, 'reports.2': text });
    await openJournal(storage);

    const logKeys = [...storage.values.keys()].filter((key) => key.startsWith('badRows'));
    const logValues = await Promise.all(logKeys.map((key) => storage.getItem(key)));
    const loggedText = logValues
        .flatMap((value) => JSON.parse(value))
        .map((entry) => entry.text)
        .join('');
    expect(loggedText).toHaveLength(3 * text.length);
});

test('a write to a clean shard first repairs the others', async () => {
    const storage = createMemoryStorage({ reports: [validReport], 'reports.1': [validReport] });
    storage.shouldFailWrite = () => true;
    const journal = await openJournal(storage);
    storage.shouldFailWrite = () => false;
    await journal.deleteReport(validReport.id);
    await journal.closeUndoWindow();
    expect((await openJournal(storage)).getState().reports).toEqual([]);
});

describe('the damage record', () => {
    const buildInvalidReport = () => buildReport({ date: '2026-02-30' });
    const readDamage = async (storage) => (await openJournal(storage)).getState().damage;
    const fullText = JSON.stringify(buildReports(50));

    test('counts invalid reports', async () => {
        const storage = createMemoryStorage({
            reports: [buildInvalidReport(), validReport, buildInvalidReport()],
        });
        expect((await readDamage(storage)).reportIds).toHaveLength(2);
    });

    test.each([
        ['a shard cut to its first fifth', { reports: fullText.slice(0, fullText.length / 5) }],
        ['a shard with no row left', { reports: '\0\0\0' }],
        ['a shard missing between two others', { reports: [validReport], 'reports.2': [] }],
        ['a row that may not be a report', { reports: [buildInvalidReport(), 42] }],
        ['a repeated id', { reports: [validReport, validReport] }],
    ])('has no count for %s', async (_description, values) => {
        expect(await readDamage(createMemoryStorage(values))).toEqual({ reportIds: null });
    });

    test('counts a report once when its repair takes two launches', async () => {
        const storage = createMemoryStorage({ reports: [buildInvalidReport()] });
        storage.shouldFailWrite = (key) => key === 'reports';
        await openJournal(storage);
        expect((await readDamage(storage)).reportIds).toHaveLength(1);
    });

    test('adds new damage to damage that was not dismissed', async () => {
        const storage = createMemoryStorage({ reports: [buildInvalidReport()] });
        await openJournal(storage);
        storage.values.set('reports', JSON.stringify([buildInvalidReport()]));
        expect((await readDamage(storage)).reportIds).toHaveLength(2);
    });
});
