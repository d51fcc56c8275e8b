import { openJournal, restoreFile } from '../support/journal';
import { createAndroidStorage, createMemoryStorage } from '../support/memoryStorage';
import { buildFields, buildReport, buildReports } from '../support/reports';

describe("within Android's limits", () => {
    const japaneseFields = buildFields({ trailName: '槍'.repeat(60), note: '雪'.repeat(280) });

    test('2,000 full Japanese reports in a single array are unreadable', async () => {
        const journal = await openJournal(
            createAndroidStorage({ reports: buildReports(2000, japaneseFields) }),
        );
        expect(journal.getState().status).toBe('readFailed');
    });

    test('a full shard of four-byte characters is readable', async () => {
        const reports = buildReports(1000, { trailName: '🥾'.repeat(60), note: '🥾'.repeat(280) });
        const journal = await openJournal(createAndroidStorage({ reports }));
        expect(journal.getState().reports).toHaveLength(1000);
    });

    test('10,000 full reports in mixed scripts survive a backup, a restore and a restart', async () => {
        const scripts = ['雪', '🥾', 'ж', 'é', 'ج', 'क'];
        const reports = Array.from({ length: 10_000 }, (_, index) => {
            const character = scripts[Math.floor(index / 1000) % scripts.length];
            return buildReport({ trailName: character.repeat(60), note: character.repeat(280) });
        });
        const oldPhone = await openJournal(createMemoryStorage({ reports }));
        await oldPhone.saveBackup();
        const [, text] = oldPhone.device.saveFile.mock.lastCall;

        const storage = createAndroidStorage();
        await restoreFile(await openJournal(storage), text);
        expect((await openJournal(storage)).getState().reports).toEqual(reports.reverse());
    });
});
