import { buildReport } from '../support/reports';
import { expect, test } from './fixtures';

const TRAIL_NAMES = ['Wolf Hollow', 'Heather Meadows', 'Col de l’Écho', 'Lake 22', 'Pine Ridge'];

function isClipped(element) {
    return (
        element.scrollHeight > element.clientHeight + 1 || element.scrollWidth > element.clientWidth
    );
}

/** Starts counting the frames that show no screen's heading. Returns a getter. */
async function recordBlankFrames(page) {
    const counter = await page.evaluateHandle(() => {
        const result = { count: 0 };
        const isVisible = (element) => element.checkVisibility({ visibilityProperty: true });
        requestAnimationFrame(function checkFrame() {
            if (![...document.querySelectorAll('h1')].some(isVisible)) result.count += 1;
            requestAnimationFrame(checkFrame);
        });
        return result;
    });
    return () => counter.evaluate(({ count }) => count);
}

test('with no trail to offer, the trail name takes focus', async ({ app }) => {
    await app.openApp();
    await app.getElement('quick-add').click();
    await expect(app.getInput('Trail name')).toBeFocused();
});

test('a long name is offered whole, so that its end tells it from a similar one', async ({
    app,
}) => {
    const trailName = 'Tongariro Northern Circuit via Ōtūrere Valley, eastern leg';
    await app.openApp({ reports: [buildReport({ trailName })] });
    await app.openTab('add');
    expect(await app.getText(trailName).evaluate(isClipped)).toBe(false);
});

test.describe('with known trails', () => {
    test.beforeEach(async ({ app }) => {
        await app.openApp({ reports: TRAIL_NAMES.map((trailName) => buildReport({ trailName })) });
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
        await app.expectCounts(6, 6);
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
        await app.expectCounts(6, 6);
    });

    test('a form that was reopened during a slow save never goes blank', async ({ app, page }) => {
        const completeWrites = await app.holdWrites();
        await app.addReport({ trailName: 'Lake 22' });
        await app.openTab('trails');
        await app.openTab('add');
        const countBlankFrames = await recordBlankFrames(page);
        await completeWrites();
        await expect(app.getText('Report saved')).toBeVisible();
        expect(await countBlankFrames()).toBe(0);
    });

    test('a note over the limit is kept whole and blocks Save', async ({ app }) => {
        await app.getElement('trail-suggestion').first().click();
        await app.getRadio('Icy').click();
        await app.getInput('Note').fill('🥾'.repeat(283));
        await expect(app.getText('283/280')).toBeVisible();
        await expect(app.getText('3 characters too long')).toBeVisible();
        await expect(app.getButton('Save')).toBeDisabled();
    });

    test('five ordinary names show without scrolling', async ({ app }) => {
        await expect(app.getElement('trail-suggestion').nth(4)).toBeInViewport({ ratio: 1 });
    });

    test("the note's box grows to show the whole note", async ({ app }) => {
        await app.getInput('Note').fill('Ankle deep.\n'.repeat(12));
        expect(await app.getInput('Note').evaluate(isClipped)).toBe(false);
    });

    test('a failure notice does not cover the note', async ({ app, page }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        await app.failWrites();
        await app.addReport({ trailName: 'Lake 22' });
        await app.getInput('Note').scrollIntoViewIfNeeded();
        const noteBox = await app.getInput('Note').boundingBox();
        const noticeBox = await page.getByRole('alert').boundingBox();
        expect(noteBox.y + noteBox.height).toBeLessThanOrEqual(noticeBox.y);
    });
});
