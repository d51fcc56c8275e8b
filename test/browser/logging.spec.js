import { buildReport, TODAY } from '../support/reports';
import { expect, test } from './fixtures';

test.describe('with no trail to offer', () => {
    test.beforeEach(async ({ app }) => {
        await app.openApp();
        await app.getElement('quick-add').click();
    });

    test('the trail name takes focus', async ({ app }) => {
        await expect(app.getInput('Trail name')).toBeFocused();
    });

    test('an untouched form shows no error on a second visit', async ({ app, page }) => {
        await app.openTab('dashboard');
        await app.openTab('add');
        await expect(app.getInput('Trail name')).toBeFocused();
        await expect(page.getByRole('alert')).toHaveCount(0);
    });
});

test.describe('with known trails', () => {
    test.beforeEach(async ({ app }) => {
        await app.openApp({ reports: [buildReport({ trailName: 'Lake 22' }), buildReport()] });
        await app.getElement('quick-add').click();
    });

    test('a report takes four taps and no keyboard', async ({ app, page }) => {
        const focusedInputs = page.locator('input:focus, textarea:focus');
        const remainingTargets = [
            app.getElement('trail-suggestion').first(),
            app.getRadio('Icy'),
            app.getButton('Save'),
        ];
        for (const target of remainingTargets) {
            await expect(focusedInputs).toHaveCount(0);
            await target.click();
        }
        await app.expectCounts(3, 3);
    });

    test('typing narrows the suggestions without moving the form', async ({ app }) => {
        const initialBox = await app.getRadio('Icy').boundingBox();
        await app.getInput('Trail name').fill('lak');
        await expect(app.getElement('trail-suggestion')).toHaveText(['Lake 22']);
        await app.getInput('Trail name').fill('Unknown');
        await expect(app.getElement('trail-suggestion')).toHaveCount(0);
        expect(await app.getRadio('Icy').boundingBox()).toEqual(initialBox);
    });

    test('Today and Yesterday sit beside the date on the narrowest phone', async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        await expect(async () => {
            const dateBox = await app.getInput('Date').boundingBox();
            const todayBox = await app.getButton('Today').boundingBox();
            expect(todayBox.x).toBeGreaterThan(dateBox.x + dateBox.width);
        }).toPass();
    });

    test('a skipped condition shows its message', async ({ app, page }) => {
        await app.getElement('trail-suggestion').first().click();
        await app.getInput('Note').click();
        await expect(page.getByRole('alert')).toHaveText(['Choose a condition']);
    });

    test('a tap on the disabled Save shows what is missing', async ({ app, page }) => {
        await app.tapDisabledSave();
        await expect(page.getByRole('alert')).toHaveText([
            'Enter a trail name',
            'Choose a condition',
        ]);
    });

    test('a tap on the disabled Save scrolls to the first error', async ({ app, page }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        await app.getInput('Note').click();
        await expect(app.getText('Enter a trail name')).not.toBeInViewport();
        await app.tapDisabledSave();
        await expect(app.getText('Enter a trail name')).toBeInViewport();
    });

    test('a double tap on Save does not also press quick-add', async ({ app }) => {
        await app.getElement('trail-suggestion').first().click();
        await app.getRadio('Icy').click();
        await app.pauseClock();
        await app.doubleTap(app.getButton('Save'));
        await app.expectCounts(3, 3);
    });

    test('a note over the limit is kept whole and blocks Save', async ({ app }) => {
        await app.getElement('trail-suggestion').first().click();
        await app.getRadio('Icy').click();
        await app.getInput('Note').fill('🥾'.repeat(283));
        await expect(app.getText('283/280')).toBeVisible();
        await expect(app.getText('3 characters too long')).toBeVisible();
        await expect(app.getButton('Save')).toBeDisabled();
    });

    test('a draft survives a change of tab', async ({ app }) => {
        await app.getInput('Note').fill('Half written');
        await app.openTab('trails');
        await app.openTab('add');
        await expect(app.getInput('Note')).toHaveValue('Half written');
    });

    test('a draft survives the background', async ({ app }) => {
        await app.getInput('Note').fill('Half written');
        await app.setVisibility('hidden');
        await app.setVisibility('visible');
        await expect(app.getInput('Note')).toHaveValue('Half written');
    });

    test("quick-add resets a draft's date and nothing else", async ({ app }) => {
        await app.getInput('Trail name').fill('Wolf Hollow');
        await app.getButton('Yesterday').click();
        await expect(app.getInput('Date')).toHaveValue('2026-05-19');
        await app.openTab('dashboard');
        await app.getElement('quick-add').click();
        await expect(app.getInput('Date')).toHaveValue(TODAY);
        await expect(app.getInput('Trail name')).toHaveValue('Wolf Hollow');
    });

    test('an untouched date follows the calendar over midnight', async ({ app, page }) => {
        await page.clock.fastForward('12:00:00');
        await expect(app.getInput('Date')).toHaveValue('2026-05-21');
    });

    test('a save returns to the previous tab', async ({ app }) => {
        await app.openTab('trails');
        await app.addReport({ trailName: 'Wolf Hollow' });
        await expect(app.getElement('trail-row')).toHaveCount(3);
    });

    test('the last trail saved is suggested first', async ({ app }) => {
        await app.addReport({ trailName: 'Wolf Hollow', date: '2026-01-01' });
        await app.openTab('add');
        await expect(app.getElement('trail-suggestion').first()).toHaveText('Wolf Hollow');
    });

    test('a save resets the form', async ({ app, page }) => {
        await app.addReport({ trailName: 'Wolf Hollow', date: '2026-01-01', note: 'Ice' });
        await app.openTab('add');
        await expect(app.getInput('Trail name')).toBeEmpty();
        await expect(app.getInput('Date')).toHaveValue(TODAY);
        await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
        await expect(app.getText('Enter a trail name')).toBeHidden();
    });
});
