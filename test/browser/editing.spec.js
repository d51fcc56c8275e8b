import { buildReport } from '../support/reports';
import { expect, test } from './fixtures';

const reports = [
    buildReport({ trailName: 'Lake 22', date: '2026-05-21' }),
    buildReport({ date: '2026-03-08', condition: 'icy', note: 'Bring spikes' }),
];

test.beforeEach(async ({ app }) => {
    await app.openApp({ reports });
    await app.getCards('Pine Ridge').click();
});

test('the form is prefilled', async ({ app }) => {
    await expect(app.getInput('Trail name')).toHaveValue('Pine Ridge');
    await expect(app.getText('Mar 8, 2026')).toBeVisible();
    await expect(app.getRadio('Icy')).toBeChecked();
    await expect(app.getInput('Note')).toHaveValue('Bring spikes');
});

test('a new name moves the report to that trail', async ({ app }) => {
    await app.getInput('Trail name').fill('lake 22');
    await app.getButton('Save').click();
    await app.openTab('trails');
    await expect(app.getElement('trail-row')).toHaveAccessibleName(/^Lake 22, 2 reports/);
});

test("a report that has become tomorrow's can be saved", async ({ app }) => {
    await app.getButton('Back').click();
    await app.getCards('Lake 22').click();
    await app.getRadio('Snowy').click();
    await app.getButton('Save').click();
    await expect(app.getCards('Lake 22')).toContainText('Snowy');
});

test('a confirmed Delete removes the report, even with unsaved changes', async ({ app }) => {
    await app.getInput('Note').fill('Changed');
    await app.getButton('Delete').click();
    await app.getElement('dialog-confirm').click();
    await expect(app.getCards()).toHaveText([/Lake 22/]);
});

test('a cancelled Delete keeps the report', async ({ app }) => {
    await app.getButton('Delete').click();
    await app.getButton('Cancel').click();
    await expect(app.getElement('dialog-confirm')).toBeHidden();
    expect(await app.readStoredReports()).toEqual(reports);
});

test.describe('leaving with unsaved changes', () => {
    test.beforeEach(async ({ app }) => {
        await app.getInput('Note').fill('Changed');
        await app.getButton('Back').click();
    });

    test('can be cancelled', async ({ app }) => {
        await app.getButton('Keep editing').click();
        await expect(app.getInput('Note')).toHaveValue('Changed');
    });

    test('discards them once confirmed', async ({ app }) => {
        await app.getElement('dialog-confirm').click();
        await expect(app.getCards('Pine Ridge')).toContainText('Bring spikes');
    });
});

test('a failed save keeps the edits', async ({ app }) => {
    await app.failWrites();
    await app.getInput('Note').fill('Changed');
    await app.getButton('Save').click();
    await expect(app.getText("Couldn't save — storage unavailable")).toBeVisible();
    await expect(app.getInput('Note')).toHaveValue('Changed');
});
