import { buildReport } from '../support/reports';
import { expect, test } from './fixtures';

const reports = ['Wolf Hollow', 'Lake 22', 'Pine Ridge'].map((trailName) =>
    buildReport({ trailName }),
);

test.use({ hasTouch: true });

test.beforeEach(async ({ app }) => {
    await app.openApp({ reports });
    await app.openTab('reports');
});

test('a touch swipe deletes', async ({ app, page, context }) => {
    const { y } = await app.getCards('Lake 22').boundingBox();
    const client = await context.newCDPSession(page);
    await client.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x: 320, y: y + 30 }],
    });
    for (let x = 300; x >= 100; x -= 20) {
        await client.send('Input.dispatchTouchEvent', {
            type: 'touchMove',
            touchPoints: [{ x, y: y + 30 }],
        });
    }
    await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(app.getCards('Lake 22')).toHaveCount(0);
    await expect(app.getText('Report deleted')).toBeVisible();
});

test('a touch tap opens the report', async ({ app }) => {
    await app.getCards('Lake 22').tap();
    await expect(app.getInput('Trail name')).toHaveValue('Lake 22');
});

for (const [description, delta] of [
    ['short', { deltaX: -50 }],
    ['rightward', { deltaX: 80 }],
    ['vertical', { deltaX: 0, deltaY: 35 }],
    ['mostly vertical', { deltaX: -150, deltaY: 300 }],
]) {
    test(`a ${description} drag does nothing`, async ({ app, page }) => {
        await app.dragCard(app.getCards('Pine Ridge'), delta);
        await page.clock.runFor(1000);
        await expect(app.getCards()).toHaveCount(3);
        await expect(app.getCards('Pine Ridge')).toBeInViewport({ ratio: 1 });
    });
}

test('two swipes share one Undo, which stays through a change of tab', async ({ app }) => {
    await app.dragCard(app.getCards('Pine Ridge'));
    await expect(app.getCards()).toHaveCount(2);
    await app.dragCard(app.getCards('Lake 22'));
    await expect(app.getText('2 reports deleted')).toBeVisible();
    await app.openTab('dashboard');
    await app.expectCounts(1, 1);
    await app.getButton('Undo').click();
    await app.expectCounts(3, 3);
});

test('moving to the background purges at once', async ({ app }) => {
    await app.dragCard(app.getCards('Pine Ridge'));
    await expect(app.getButton('Undo')).toBeVisible();
    await app.setVisibility('hidden');
    expect(await app.readStoredReports()).toHaveLength(2);
});

test("deleting a trail's last report removes its filter and its row", async ({ app }) => {
    await app.openTrail('Lake 22');
    await app.dragCard(app.getCards('Lake 22'));
    await expect(app.getElement('trail-filter')).toBeHidden();
    await app.openTab('trails');
    await expect(app.getElement('trail-row')).toHaveCount(2);
});

test('a card slides back when its deletion cannot be written', async ({ app }) => {
    await app.failWrites();
    await app.dragCard(app.getCards('Pine Ridge'));
    await expect(app.getText("Couldn't save — storage unavailable")).toBeVisible();
    await expect(app.getCards('Pine Ridge')).toBeInViewport({ ratio: 1 });
});

test('a card that was deleted and restored while its tab was hidden is back in view', async ({
    app,
    page,
}) => {
    await expect(app.getCards()).toHaveCount(3);
    await app.pauseClock();
    await app.dragCard(app.getCards('Pine Ridge'));
    await app.openTab('dashboard');
    await page.clock.resume();
    await app.getButton('Undo').click();
    await app.openTab('reports');
    await expect(app.getCards('Pine Ridge')).toBeInViewport({ ratio: 1 });
});
