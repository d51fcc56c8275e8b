import { buildReport, buildReports } from '../support/reports';
import { expect, test } from './fixtures';

/** Starts recording every transform that is applied to a stone. Returns a getter. */
async function recordStoneTransforms(page) {
    const transforms = await page.evaluateHandle(() => {
        const values = new Set();
        new MutationObserver(() => {
            const stone = [...document.querySelectorAll('[data-testid=cairn-stone]')].at(-1);
            values.add(stone.parentElement.style.transform);
        }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
        return values;
    });
    return () => transforms.evaluate((values) => values.size);
}

test('shows the three most recent reports', async ({ app }) => {
    const reports = ['17', '20', '18', '19'].map((day) => buildReport({ date: `2026-05-${day}` }));
    await app.openApp({ reports });
    await expect(app.getCards()).toHaveText([/Today/, /Yesterday/, /May 18/]);
});

test('today rolls over while the Dashboard is open', async ({ app, page }) => {
    await app.openApp({ reports: buildReports(2) });
    await page.clock.fastForward('12:00:00');
    await app.expectCounts(2, 0);
});

test('today rolls over on foreground, without a timer firing', async ({ app, page }) => {
    await app.openApp({ reports: buildReports(2) });
    await app.setVisibility('hidden');
    await page.clock.setSystemTime(new Date('2026-05-21T08:00-06:00'));
    await app.setVisibility('visible');
    await app.expectCounts(2, 0);
});

test('the tenth report drops a third stone', async ({ app, page }) => {
    await app.openApp({ reports: buildReports(9) });
    const countTransforms = await recordStoneTransforms(page);
    await app.addReport({ trailName: 'Lake 22' });
    await expect(app.getElement('cairn-stone')).toHaveCount(3);
    await expect.poll(countTransforms).toBeGreaterThan(2);
});

test('a new stone is not animated under Reduce Motion', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.openApp({ reports: buildReports(9) });
    const countTransforms = await recordStoneTransforms(page);
    await app.addReport({ trailName: 'Lake 22' });
    await expect(app.getElement('cairn-stone')).toHaveCount(3);
    await page.clock.runFor(1000);
    expect(await countTransforms()).toBe(1);
});

test('an ordinary visit replays no animation', async ({ app, page }) => {
    await app.openApp({ reports: buildReports(10) });
    const countTransforms = await recordStoneTransforms(page);
    await app.openTab('trails');
    await app.openTab('dashboard');
    await page.clock.runFor(1000);
    expect(await countTransforms()).toBe(1);
});

test('a sample journal never touches the stored one', async ({ app }) => {
    const reports = buildReports(1);
    await app.openApp({ reports }, '?sample=87');
    await app.addReport({ trailName: 'Lake 22' });
    await app.expectCounts(88, 2);
    expect(await app.readStoredReports()).toEqual(reports);
});
