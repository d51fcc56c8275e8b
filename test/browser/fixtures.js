/** Every browser test fails on a request to another origin, and on a console warning or error. */

import { test as baseTest, expect } from '@playwright/test';

import { startPreviewServer } from '../../dev/previewBrowser';
import { TODAY } from '../support/reports';
import { AppDriver } from './appDriver';

export const test = baseTest.extend({
    // Playwright reads a fixture's dependencies from this pattern, so it cannot be omitted.
    // eslint-disable-next-line no-empty-pattern
    baseURL: async ({}, provideFixture) => {
        const { url, stopServer } = await startPreviewServer();
        await provideFixture(url);
        stopServer();
    },

    app: async ({ page, baseURL }, provideFixture) => {
        const violations = [];
        page.on('request', (request) => {
            if (new URL(request.url()).origin !== baseURL) {
                violations.push(`Request to ${request.url()}`);
            }
        });
        page.on('websocket', (socket) => violations.push(`WebSocket to ${socket.url()}`));
        page.on('pageerror', (error) => violations.push(error.message));
        page.on('console', (message) => {
            const isProblem = ['warning', 'error'].includes(message.type());
            if (isProblem && !message.text().includes('injected render failure')) {
                violations.push(message.text());
            }
        });

        await page.clock.install({ time: new Date(`${TODAY}T12:00-06:00`) });
        await provideFixture(new AppDriver(page));
        expect(violations).toEqual([]);
    },
});

export { expect };
