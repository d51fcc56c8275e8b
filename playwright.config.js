import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/previewBrowser';

export default defineConfig({
    testDir: 'test/browser',
    fullyParallel: true,
    forbidOnly: true,
    reporter: 'list',
    timeout: 60_000,
    use: {
        viewport: { width: 390, height: 844 },
        // West of UTC, where a date that is parsed as UTC shows as the day before.
        timezoneId: 'America/Denver',
        launchOptions: { executablePath: findChromiumPath() },
    },
});
