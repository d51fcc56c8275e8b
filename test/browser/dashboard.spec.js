import { buildReports } from '../support/reports';
import { expect, test } from './fixtures';
import { showRenderFailure } from './screenStates';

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

test('the cairn is in view after a save, however far the Dashboard was scrolled', async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.openApp({ reports: buildReports(3, { note: 'Ankle deep. '.repeat(9) }) });
    await app.getCards().last().scrollIntoViewIfNeeded();
    await expect(app.getElement('cairn-total')).not.toBeInViewport();
    await app.addReport({ trailName: 'Lake 22' });
    await expect(app.getElement('cairn-total')).toBeInViewport({ ratio: 1 });
});

test('a report saved offline survives a restart', async ({ app, page, context }) => {
    await app.openApp();
    await context.setOffline(true);
    await app.addReport({ trailName: 'Wolf Hollow' });
    await app.expectCounts(1, 1);
    // The preview's own files come from its server, whereas a phone has them installed.
    await context.setOffline(false);
    await page.reload();
    await app.expectCounts(1, 1);
});

test('a screen that throws offers a way back', async ({ app }) => {
    await showRenderFailure(app);
    await app.getButton('Back to Dashboard').click();
    await app.expectCounts(1, 1);
});
