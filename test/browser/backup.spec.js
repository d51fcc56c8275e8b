import { readFile } from 'node:fs/promises';

import { buildReports } from '../support/reports';
import { expect, test } from './fixtures';

test("the preview's download can be restored through its file input", async ({ app, page }) => {
    const reports = buildReports(3, { note: 'Мост смыло 🥾' });
    await app.openApp({ reports });
    await app.getElement('open-backup').click();
    const download = page.waitForEvent('download');
    await app.getButton('Save a backup').click();
    const contents = await readFile(await (await download).path());

    await page.evaluate(() => localStorage.removeItem('reports'));
    await page.reload();
    await app.getButton('Restore a backup').click();
    await app.pickFile(contents);
    await app.getElement('dialog-confirm').click();
    await expect(app.getText('Backup restored')).toBeVisible();
    expect(await app.readStoredReports()).toEqual(reports);
});
