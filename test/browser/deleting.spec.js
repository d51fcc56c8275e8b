import { buildNumberedReports } from '../support/reports';
import { expect, test } from './fixtures';

const reports = buildNumberedReports(40);

test.use({ hasTouch: true });

test.beforeEach(async ({ app }) => {
    await app.openApp({ reports });
    await app.openTab('reports');
});

test('a touch swipe deletes', async ({ app, page, context }) => {
    const { y } = await app.getCards('T01').boundingBox();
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
    await expect(app.getCards('T01')).toHaveCount(0);
    await expect(app.getText('Report deleted')).toBeVisible();
});

test('a touch tap opens the report', async ({ app }) => {
    await app.getCards('T01').tap();
    await expect(app.getInput('Trail name')).toHaveValue('T01');
});

for (const [description, delta] of [
    ['short', { deltaX: -50 }],
    ['rightward', { deltaX: 80 }],
    ['vertical', { deltaX: 0, deltaY: 35 }],
    ['mostly vertical', { deltaX: -150, deltaY: 300 }],
]) {
    test(`a ${description} drag does nothing`, async ({ app, page }) => {
        await app.dragCard(app.getCards('T00'), delta);
        await page.clock.runFor(1000);
        await expect(app.getText('40 reports')).toBeVisible();
        await expect(app.getCards('T00')).toBeInViewport({ ratio: 1 });
    });
}

test('a card comes back when its deletion cannot be written', async ({ app }) => {
    await app.failWrites();
    await app.dragCard(app.getCards('T00'));
    await expect(app.getText("Couldn't save — storage unavailable")).toBeVisible();
    await expect(app.getCards('T00')).toBeInViewport({ ratio: 1 });
});

test('a card that was deleted and restored while its tab was hidden is back in view', async ({
    app,
    page,
}) => {
    await expect(app.getText('40 reports')).toBeVisible();
    await app.pauseClock();
    await app.dragCard(app.getCards('T00'));
    await app.openTab('dashboard');
    await page.clock.resume();
    await app.getButton('Undo').click();
    await app.openTab('reports');
    await expect(app.getCards('T00')).toBeInViewport({ ratio: 1 });
});

test('five quick swipes on the second card delete only the cards that came there', async ({
    app,
    page,
}) => {
    const { y } = await app.getCards('T01').boundingBox();
    for (let swipeIndex = 0; swipeIndex < 5; swipeIndex += 1) {
        await page.mouse.move(320, y + 30);
        await page.mouse.down();
        await page.mouse.move(100, y + 30, { steps: 6 });
        await page.mouse.up();
        await page.waitForTimeout(120);
    }
    await page.clock.runFor(1000);
    const deletedNames = (await app.readStoredReports())
        .filter((report) => report.deletedAt !== null)
        .map((report) => report.trailName);
    expect(deletedNames.join()).toMatch(/^T01(,T02(,T03(,T04(,T05)?)?)?)?$/);
});
