import { openJournal } from '../support/journal';
import { createAndroidStorage } from '../support/memoryStorage';
import { buildFields, buildReports } from '../support/reports';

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

    test('10,000 full Japanese reports are saved and reopened', async () => {
        const storage = createAndroidStorage();
        const journal = await openJournal(storage);
        for (let index = 0; index < 10_000; index += 1) await journal.addReport(japaneseFields);

        const { reports } = (await openJournal(storage)).getState();
        expect(reports.filter((report) => report.note === japaneseFields.note)).toHaveLength(
            10_000,
        );
    });
});
