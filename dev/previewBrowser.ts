/** Serves the built preview on the loopback interface, and opens Chromium for a script. */

import { chromium, type Browser } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import which from 'which';

export function findChromiumPath(): string {
    return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}

/** Listens on a free port. */
export async function startPreviewServer(): Promise<{ url: string; stopServer: () => void }> {
    const server = createServer(sirv(path.join(__dirname, 'dist'))).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    return { url: `http://127.0.0.1:${port}`, stopServer: () => server.close() };
}

export async function runWithPreview(
    task: (browser: Browser, previewUrl: string) => Promise<void>,
): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    const { url, stopServer } = await startPreviewServer();
    try {
        await task(browser, url);
    } finally {
        await browser.close();
        stopServer();
    }
}
