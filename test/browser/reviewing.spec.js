import { expect, test } from './fixtures';

/** Runs in the page. Returns the share of the list's height that cards cover. */
function measureCardCoverage(list) {
    const viewport = list.getBoundingClientRect();
    const heights = [...list.querySelectorAll('[data-testid=report-card]')]
        .map((card) => card.getBoundingClientRect())
        .map(({ top, bottom }) => Math.min(bottom, viewport.bottom) - Math.max(top, viewport.top));
    return heights.reduce((sum, height) => sum + Math.max(height, 0), 0) / viewport.height;
}

test('a very long query leaves Clear in view', async ({ app }) => {
    await app.openApp({}, '?sample=3');
    await app.openTab('reports');
    await app.getInput('Search reports').fill('avalanche '.repeat(100));
    await expect(app.getButton('Clear')).toBeInViewport();
});

test.describe('scrolled far down 10,000 reports', () => {
    test.beforeEach(async ({ app }) => {
        await app.openApp({}, '?sample=10000');
        await app.openTab('reports');
        await expect(app.getText('May 2026')).toBeVisible();
        await app.getElement('report-list').evaluate((list) => (list.scrollTop = 500_000));
        await expect(app.getText('May 2026')).toBeHidden();
        await app.waitOutDoubleTap();
    });

    test('at most 40 cards are mounted', async ({ app }) => {
        expect(await app.getCards().count()).toBeLessThanOrEqual(40);
    });

    test('far jumps leave no blank stretch', async ({ app, page }) => {
        const list = app.getElement('report-list');
        for (let jumpIndex = 1; jumpIndex <= 25; jumpIndex += 1) {
            await list.evaluate(
                (element, offset) => (element.scrollTop = offset),
                jumpIndex * 38_000,
            );
            await page.clock.runFor(50);
            await expect.poll(() => list.evaluate(measureCardCoverage)).toBeGreaterThan(0.7);
        }
    });

    test('tapping the current tab returns to the top', async ({ app }) => {
        await app.openTab('reports');
        await expect(app.getText('May 2026')).toBeInViewport();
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
        const cardIndex = await app
            .getCards()
            .evaluateAll((cards) =>
                cards
                    .map((card) => card.getBoundingClientRect().top)
                    .findIndex((top) => top > 200 && top < 500),
            );
        await app.dragCard(app.getCards().nth(cardIndex));
        await expect(app.getText('9,999 reports')).toBeVisible();
        await expect(app.getText('May 2026')).toBeHidden();
    });
});
