import { buildReport } from '../support/reports';
import { expect, test } from './fixtures';

test("a card skips its note's blank lines", async ({ app }) => {
    await app.openApp({ reports: [buildReport({ note: 'Hazards:\n\nBridge out' })] });
    expect(await app.getCards().innerText()).toContain('Hazards:\nBridge out');
});

test.describe('in a small journal', () => {
    test.beforeEach(({ app }) =>
        app.openApp({
            reports: [
                buildReport({ date: '2025-12-12', condition: 'icy', note: 'Bring spikes' }),
                buildReport({ date: '2026-05-01' }),
                buildReport({ trailName: 'Col de l’Écho', note: 'No spikes needed' }),
            ],
        }),
    );

    test('Reports has one heading per month', async ({ app, page }) => {
        await app.openTab('reports');
        await expect(page.getByRole('heading')).toHaveText([
            'Reports',
            'May 2026',
            'December 2025',
        ]);
    });

    test('search waits for 200 ms without typing', async ({ app, page }) => {
        await app.openTab('reports');
        await expect(app.getCards()).toHaveCount(3);
        await app.pauseClock();
        await app.getInput('Search reports').fill('echo');
        await page.clock.runFor(199);
        await expect(app.getCards()).toHaveCount(3);
        await page.clock.runFor(1);
        await expect(app.getCards()).toHaveCount(1);
    });

    test('search combines with the trail filter', async ({ app }) => {
        await app.openTrail('Pine Ridge');
        await app.getInput('Search reports').fill('spikes');
        await expect(app.getCards()).toHaveText([/Bring spikes/]);
    });

    for (const listName of ['reports', 'trails']) {
        test(`a search of ${listName} with no match offers Clear`, async ({ app }) => {
            await app.openTab(listName);
            await app.getInput(`Search ${listName}`).fill('.*');
            await expect(app.getText(`No ${listName} match '.*'`)).toBeVisible();
            await app.getButton('Clear').click();
            await expect(app.getText('Col de l’Écho')).toBeVisible();
        });
    }

    test('a very long query leaves Clear in view', async ({ app }) => {
        await app.openTab('reports');
        await app.getInput('Search reports').fill('avalanche '.repeat(100));
        await expect(app.getButton('Clear')).toBeInViewport();
    });

    test('opening a trail clears earlier search text', async ({ app }) => {
        await app.openTab('reports');
        await app.getInput('Search reports').fill('echo');
        await app.openTrail('Pine Ridge');
        await expect(app.getInput('Search reports')).toBeEmpty();
        await expect(app.getCards()).toHaveCount(2);
    });

    test('"Through the year" reads out each month', async ({ app }) => {
        await app.openTrail('Pine Ridge');
        await expect(app.getElement('year-strip')).toHaveAccessibleName(
            /April: no report\. May \(this month\): Muddy\..*December: Icy/,
        );
    });

    test('"Log this trail" fills in the name', async ({ app }) => {
        await app.openTrail('Pine Ridge');
        await app.getButton('Log this trail').click();
        await expect(app.getInput('Trail name')).toHaveValue('Pine Ridge');
    });
});

test.describe('scrolled far down 10,000 reports', () => {
    test.beforeEach(async ({ app }) => {
        await app.openApp({}, '?sample=10000');
        await app.openTab('reports');
        await expect(app.getText('May 2026')).toBeVisible();
        await app.getElement('report-list').evaluate((list) => (list.scrollTop = 500_000));
        await expect(app.getText('May 2026')).toBeHidden();
    });

    test('at most 40 cards are mounted', async ({ app }) => {
        expect(await app.getCards().count()).toBeLessThanOrEqual(40);
    });

    test('a search shows its matches from the top', async ({ app }) => {
        await app.getInput('Search reports').fill('lake');
        await expect(app.getText('May 2026')).toBeInViewport();
    });

    test('a trail opens at the top', async ({ app }) => {
        await app.openTrail('Alder Creek');
        await expect(app.getElement('year-strip')).toBeInViewport();
    });

    test('a new report is shown at the top', async ({ app }) => {
        await app.addReport({ trailName: 'Brand New' });
        await expect(app.getCards('Brand New')).toBeInViewport();
    });

    test('an edit keeps the scroll position', async ({ app }) => {
        await app.getCards().first().click();
        await app.getInput('Note').fill('Edited');
        await app.getButton('Save').click();
        await expect(app.getCards('Edited')).toBeInViewport();
    });

    test('a swipe deletes one report and keeps the scroll position', async ({ app }) => {
        const label = await app.getCards().first().getAttribute('aria-label');
        await app.dragCard(app.getButton(label).first());
        await expect(app.getText('9,999 reports')).toBeVisible();
        await expect(app.getText('May 2026')).toBeHidden();
    });
});
