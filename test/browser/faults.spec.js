import { buildReport } from '../support/reports';
import { expect, test } from './fixtures';
import { showReadFailure, showRenderFailure } from './screenStates';

test('a failed save can be retried without typing again', async ({ app }) => {
    await app.openApp();
    const restoreWrites = await app.failWrites();
    await app.addReport({ trailName: 'Pine Ridge', note: 'Fallen branch' });
    await expect(app.getText("Couldn't save — storage unavailable")).toBeVisible();

    await restoreWrites();
    await app.getButton('Save').click();
    await expect(app.getCards()).toHaveText([/Pine Ridge.*Fallen branch/]);
});

test('a failed read can be retried', async ({ app }) => {
    await showReadFailure(app);
    await expect(app.getText('Your journal couldn’t be opened')).toBeVisible();
    await expect(app.getElement('quick-add')).toBeHidden();
    await app.getButton('Try again').click();
    await app.expectCounts(1, 1);
});

test('a journal from a newer version asks for an update', async ({ app }) => {
    await app.openApp({ meta: { schemaVersion: 2 } });
    await expect(app.getText('This journal needs a newer Cairnbook')).toBeVisible();
});

test('bad rows are reported at one launch only', async ({ app, page }) => {
    await app.openApp({ reports: [buildReport(), buildReport({ date: '2026-02-30' }), null] });
    await expect(page.getByRole('alert')).toContainText('2 damaged records set aside');
    await page.reload();
    await app.expectCounts(1, 1);
    await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a screen that throws offers a way back', async ({ app }) => {
    await showRenderFailure(app);
    await app.getButton('Back to Dashboard').click();
    await app.expectCounts(1, 1);
});
