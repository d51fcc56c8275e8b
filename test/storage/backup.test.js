import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { countChangesSinceBackup } from '../../src/models';
import { flushPromises, openJournal, previewFile, restoreFile } from '../support/journal';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildBackupText, buildFields, buildReport, buildReports, NOW } from '../support/reports';
import { setSystemTimeZone } from '../support/timeZone';

const frozenText = readFileSync(require.resolve('../fixtures/backup1.json'), 'utf8');
const frozenBackup = JSON.parse(frozenText);

const openReports = (reports) => openJournal(createMemoryStorage({ reports }));
const previewOnEmptyJournal = async (contents) => previewFile(await openReports([]), contents);
const reverseKeys = (object) => Object.fromEntries(Object.entries(object).reverse());

function countChanges(journal) {
    const { reports, lastBackup } = journal.getState();
    return countChangesSinceBackup(reports, lastBackup);
}

test('the frozen version 1 backup restores whole', async () => {
    const storage = createMemoryStorage();
    await restoreFile(await openJournal(storage), frozenText);
    expect(storage.readJson('reports')).toHaveLength(7);
    expect(storage.readJson('reports')).toEqual(frozenBackup.reports);
});

describe('saving', () => {
    test('writes the reports that are not deleted', async () => {
        const [keptReport, deletedReport] = buildReports(2);
        const journal = await openReports([keptReport, deletedReport]);
        journal.deleteReport(deletedReport.id);
        await journal.saveBackup();
        expect(JSON.parse(journal.device.saveFile.mock.lastCall[1])).toEqual({
            app: 'cairnbook',
            schemaVersion: 1,
            exportedAt: NOW,
            reports: [keptReport],
        });
    });

    test('names the file by the local date and time', async () => {
        jest.setSystemTime(Date.parse('2027-03-10T00:05:30+09:00'));
        setSystemTimeZone('Asia/Tokyo');
        const journal = await openReports(buildReports(1));
        await journal.saveBackup();
        expect(journal.device.saveFile.mock.lastCall[0]).toBe('cairnbook-2027-03-10-000530.json');
    });

    test("keeps a note's own replacement character apart from undecodable bytes", async () => {
        const report = buildReport({ note: 'Pasted \ufffd text' });
        const journal = await openReports([report]);
        await journal.saveBackup();
        const { backup } = await previewOnEmptyJournal(journal.device.saveFile.mock.lastCall[1]);
        expect(backup).toMatchObject({ reports: [report], isDamaged: false });
    });

    test('refuses a journal that would be too large to restore', async () => {
        const journal = await openReports([buildReport({ note: '雪'.repeat(17_000_000) })]);
        expect(await journal.saveBackup()).toBe('journalTooLarge');
    });
});

describe('changes since the last backup', () => {
    const report = buildReport();
    const olderReports = buildReports(2, { updatedAt: 1 });
    let journal;

    beforeEach(async () => {
        journal = await openReports([report]);
        await journal.saveBackup();
    });

    test('include an edit made after the clock was set back', async () => {
        jest.setSystemTime(0);
        await journal.updateReport(report.id, buildFields());
        expect(countChanges(journal)).toBe(1);
    });

    test('include older reports restored from another file', async () => {
        await restoreFile(journal, buildBackupText(olderReports));
        expect(countChanges(journal)).toBe(2);
    });
});

describe('reading a file', () => {
    test.each([
        ['a byte order mark', `\ufeff${frozenText}`],
        [
            'indentation and CRLF',
            `${JSON.stringify(frozenBackup, null, '\t')}\n`.replaceAll('\n', '\r\n'),
        ],
        [
            'another key order',
            JSON.stringify(
                reverseKeys({ ...frozenBackup, reports: frozenBackup.reports.map(reverseKeys) }),
            ),
        ],
        ['unknown fields', frozenText.replaceAll('{"', '{"rating":{"stars":5},"')],
    ])('with %s gives the same reports', async (_description, text) => {
        const { backup } = await previewOnEmptyJournal(text);
        expect(backup).toEqual({
            exportedAt: frozenBackup.exportedAt,
            reports: frozenBackup.reports,
            skippedCount: 0,
            isDamaged: false,
        });
    });

    test.each([
        ['an impossible date', { date: '2026-02-30' }],
        ['a 61-character name', { trailName: 'a'.repeat(61) }],
        ['a 281-character note', { note: '🥾'.repeat(281) }],
        ['an overlong id', { id: 'a'.repeat(65) }],
        ['a time in nanoseconds', { updatedAt: 1.79e18 }],
        ['a deletion time', { deletedAt: 1 }],
    ])('skips and counts a row with %s', async (_description, overrides) => {
        const report = buildReport();
        const { backup } = await previewOnEmptyJournal(
            buildBackupText([buildReport(overrides), report]),
        );
        expect(backup).toMatchObject({ reports: [report], skippedCount: 1 });
    });

    test.each([
        ['is cut short', frozenText.slice(0, -40), 6],
        [
            'is cut inside a character',
            Buffer.from(frozenText.slice(0, frozenText.indexOf('槍') + 1)).subarray(0, -1),
            4,
        ],
        ['is cut before its first report', frozenText.slice(0, 40), 0],
        ['has lost its start', frozenText.slice(100), 6],
        ['is garbled in the middle', frozenText.replace('Nettles', '\0\0"}'), 6],
        [
            'is not in UTF-8',
            Buffer.from(buildBackupText([buildReport({ note: 'Café' }), buildReport()]), 'latin1'),
            1,
        ],
    ])('that %s offers its complete reports', async (_description, contents, expectedCount) => {
        const { backup, plan } = await previewOnEmptyJournal(contents);
        expect([backup.isDamaged, plan.newCount]).toEqual([true, expectedCount]);
    });

    test.each([
        ['is empty', '', 'notBackup'],
        ['is null', 'null', 'notBackup'],
        ['is an image', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0xff]), 'notBackup'],
        ["is another app's", buildBackupText(buildReports(1), { app: 'other' }), 'notBackup'],
        ['is in UTF-16', Buffer.from(`\ufeff${frozenText}`, 'utf16le'), 'notUtf8'],
        ['is from a newer version', buildBackupText([], { schemaVersion: 2 }), 'newerVersion'],
        [
            'is from a newer version and cut short',
            buildBackupText(buildReports(2), { schemaVersion: 2 }).slice(0, -9),
            'newerVersion',
        ],
    ])('that %s is refused', async (_description, contents, expectedRefusal) => {
        expect(await previewOnEmptyJournal(contents)).toBe(expectedRefusal);
    });

    test('over 50 MB is refused before it is read', async () => {
        const journal = await openReports([]);
        const file = { size: 50_000_001, text: jest.fn() };
        journal.device.pickFile.mockResolvedValue(file);
        expect(await journal.previewRestore()).toBe('tooLarge');
        expect(file.text).not.toHaveBeenCalled();
    });
});

test('a report that awaits Undo is restored in its newer version, and is not purged', async () => {
    const report = buildReport({ note: 'Newer' });
    const storage = createMemoryStorage({ reports: [report] });
    const journal = await openJournal(storage);
    await journal.deleteReport(report.id);
    await restoreFile(journal, buildBackupText([{ ...report, note: 'Older', updatedAt: 1 }]));
    await journal.closeUndoWindow();
    expect(storage.readJson('reports')).toEqual([report]);
});

describe('for any journal and file', () => {
    const createReportsArbitrary = (note) =>
        fc
            .uniqueArray(fc.record({ id: fc.nat(12).map(String), updatedAt: fc.nat(3) }), {
                selector: (row) => row.id,
            })
            .map((rows) => rows.map((row) => buildReport({ ...row, note })));

    function assertProperty(assertion) {
        const property = fc.asyncProperty(
            createReportsArbitrary('phone'),
            createReportsArbitrary('file'),
            (phoneReports, fileReports) => {
                // Three shards, so that a restore takes several writes.
                const shards = {
                    reports: phoneReports.slice(0, 2),
                    'reports.1': phoneReports.slice(2, 4),
                    'reports.2': phoneReports.slice(4),
                };
                return assertion({
                    phoneReports,
                    fileReports,
                    shards,
                    text: buildBackupText(fileReports),
                });
            },
        );
        return fc.assert(property, { seed: 11, numRuns: 60 });
    }

    async function restoreAndRelaunch(storage, text) {
        await restoreFile(await openJournal(storage), text);
        const { reports, lastBackup } = (await openJournal(storage)).getState();
        return { reports, lastBackup };
    }

    test("a restore keeps the newest version of every report, and the phone's on a tie", () =>
        assertProperty(async ({ phoneReports, fileReports, shards, text }) => {
            const oldestFirst = [...fileReports, ...phoneReports].sort(
                (first, second) => first.updatedAt - second.updatedAt,
            );
            const indexById = (reports) => new Map(reports.map((report) => [report.id, report]));
            const { reports } = await restoreAndRelaunch(createMemoryStorage(shards), text);
            expect(indexById(reports)).toEqual(indexById(oldestFirst));
        }));

    test('a second restore changes nothing', () =>
        assertProperty(async ({ shards, text }) => {
            const storage = createMemoryStorage(shards);
            await restoreAndRelaunch(storage, text);
            const expectedValues = new Map(storage.values);
            await restoreAndRelaunch(storage, text);
            expect(storage.values).toEqual(expectedValues);
        }));

    test('a restore that is killed at any write can be run again to the same result', () =>
        assertProperty(async ({ shards, text }) => {
            const expected = await restoreAndRelaunch(createMemoryStorage(shards), text);
            for (const completedWriteCount of [0, 1, 2, 3]) {
                const storage = createMemoryStorage(shards);
                const journal = await openJournal(storage);
                storage.writtenKeys = [];
                storage.getWriteDelay = () =>
                    storage.writtenKeys.length < completedWriteCount ? 0 : 1;
                restoreFile(journal, text);
                await flushPromises();
                jest.clearAllTimers();
                storage.getWriteDelay = () => 0;
                expect(await restoreAndRelaunch(storage, text)).toEqual(expected);
            }
        }));
});
