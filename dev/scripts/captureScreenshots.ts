/** Captures the README's screenshots from the built preview. */

import { runWithPreview } from '../previewBrowser';

void runWithPreview(async (browser, previewUrl) => {
    const page = await browser.newPage({
        viewport: { width: 390, height: 800 },
        deviceScaleFactor: 2,
    });

    async function saveScreenshot(name: string): Promise<void> {
        // Lets the pressed state of the last tap end.
        await page.waitForTimeout(300);
        await page.screenshot({ path: `docs/screenshots/${name}.png` });
    }

    // A fixed date makes the sample journal, and so the images, the same on every run.
    await page.clock.install({ time: '2027-01-07T12:00' });
    await page.goto(`${previewUrl}?sample=900`);
    await page.getByTestId('cairn-total').waitFor();
    await saveScreenshot('dashboard');

    await page.getByTestId('quick-add').click();
    await page.getByTestId('trail-suggestion').first().click();
    await page
        .getByRole('textbox', { name: 'Note' })
        .fill('Fallen branch past the second crossing');
    await page.getByRole('radio', { name: 'Muddy' }).click();
    await saveScreenshot('add-report');

    await page.getByTestId('tab-trails').click();
    await saveScreenshot('trails');

    await page.getByTestId('trail-row').filter({ hasText: 'Heather Meadows' }).click();
    await saveScreenshot('reports');
});
