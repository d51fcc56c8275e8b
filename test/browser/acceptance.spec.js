import { buildReport, buildReports, TODAY } from '../support/reports';
import { expect, test } from './fixtures';

test('1. an empty install shows zero counts and empty states', async ({ app }) => {
    await app.openApp();
    await app.expectCounts(0, 0);
    await expect(app.getText('No reports yet')).toBeVisible();
    await expect(app.getElement('cairn-stone')).toHaveCount(1);
    await app.openTab('reports');
    await expect(app.getText('Your logbook is empty')).toBeVisible();
    await app.openTab('trails');
    await expect(app.getText('Trails appear here after your first report.')).toBeVisible();
});

test("2. quick-add opens Add Report with today's date", async ({ app }) => {
    await app.openApp();
    await app.getElement('quick-add').click();
    await expect(app.getInput('Date')).toHaveValue(TODAY);
});

test('3. a saved report is counted and listed with its stripe', async ({ app }) => {
    await app.openApp();
    await app.addReport({ trailName: 'Pine Ridge' });
    await expect(app.getText('Report saved')).toBeVisible();
    await app.expectCounts(1, 1);
    await app.openTab('reports');
    await expect(app.getCards('Pine Ridge').getByTestId('report-stripe')).toHaveCSS(
        'background-color',
        'rgb(141, 110, 99)',
    );
});

test('4. a blank trail name cannot be saved', async ({ app }) => {
    await app.openApp();
    await app.openTab('add');
    await app.getRadio('Muddy').click();
    await app.tapDisabledSave();
    await expect(app.getButton('Save')).toBeDisabled();
    await expect(app.getText('Enter a trail name')).toBeVisible();
    expect(await app.readStoredReports()).toEqual([]);
});

test('5. the date picker blocks tomorrow', async ({ app }) => {
    await app.openApp();
    await app.openTab('add');
    await app.getInput('Date').fill('2026-05-21');
    await expect(app.getInput('Date')).toHaveAttribute('max', TODAY);
    await expect(app.getInput('Date')).toHaveValue(TODAY);
});

test('6. a backdated report does not count toward today', async ({ app }) => {
    await app.openApp({ reports: buildReports(1) });
    await app.addReport({ trailName: 'Lake 22', date: '2026-05-13' });
    await app.expectCounts(2, 1);
    await expect(app.getCards('Lake 22')).toContainText('Wed, May 13');
});

test('7. names that differ in case and spacing are one trail', async ({ app }) => {
    await app.openApp({ reports: buildReports(2) });
    await app.addReport({ trailName: 'pine ridge ' });
    await app.openTab('trails');
    await expect(app.getElement('trail-row')).toHaveText([/3 reports/]);
});

test('8. a trail row filters Reports, with a removable chip', async ({ app }) => {
    await app.openApp({ reports: [buildReport(), buildReport({ trailName: 'Lake 22' })] });
    await app.openTrail('Lake 22');
    await expect(app.getCards()).toHaveText([/Lake 22/]);
    await app.getElement('trail-filter').click();
    await expect(app.getCards()).toHaveCount(2);
});

test('9. search matches notes in any case', async ({ app }) => {
    await app.openApp({ reports: [buildReport({ note: 'A fallen branch' }), buildReport()] });
    await app.openTab('reports');
    await app.getInput('Search reports').fill('BRANCH');
    await expect(app.getCards()).toHaveText([/fallen branch/]);
});

test('10. a swipe deletes, and can be undone for five seconds', async ({ app, page }) => {
    await app.openApp({ reports: [...buildReports(2), buildReport({ trailName: 'Lake 22' })] });
    await app.openTab('reports');
    await app.dragCard(app.getCards('Lake 22'));
    await expect(app.getCards()).toHaveCount(2);
    await app.getButton('Undo').click();
    await expect(app.getCards()).toHaveCount(3);
    await expect(app.getCards('Lake 22')).toBeInViewport({ ratio: 1 });

    await app.dragCard(app.getCards('Lake 22'));
    await expect(app.getButton('Undo')).toBeVisible();
    await page.clock.fastForward(6000);
    await expect(app.getButton('Undo')).toBeHidden();
    expect(await app.readStoredReports()).toHaveLength(2);
    await app.openTab('dashboard');
    await app.expectCounts(2, 2);
});

test('11. changes made offline survive a restart', async ({ app, page, context }) => {
    await app.openApp({ reports: [buildReport(), buildReport({ trailName: 'Lake 22' })] });
    await context.setOffline(true);
    await app.addReport({ trailName: 'Wolf Hollow' });
    await app.getCards('Pine Ridge').click();
    await app.getInput('Note').fill('Edited offline');
    await app.getButton('Save').click();
    await app.openTab('reports');
    await app.dragCard(app.getCards('Lake 22'));
    await expect(app.getCards()).toHaveCount(2);

    // The preview's own files come from its server, whereas a phone has them installed.
    await context.setOffline(false);
    await page.reload();
    await expect(app.getCards()).toHaveText([/Wolf Hollow/, /Edited offline/]);
});

test("12. today's count resets at midnight", async ({ app, page }) => {
    await app.openApp({ reports: buildReports(2) });
    await app.expectCounts(2, 2);
    await app.openTab('trails');
    await page.clock.fastForward('12:00:00');
    await app.openTab('dashboard');
    await app.expectCounts(2, 0);
});
