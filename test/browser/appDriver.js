/** Drives the preview through its stable handles. */

import { expect } from '@playwright/test';

import { TODAY } from '../support/reports';

export class AppDriver {
    constructor(page) {
        this.page = page;
    }

    /** Stores `values` unless the journal already exists, so that a reload keeps its changes. */
    async openApp(values = {}, query = '') {
        await this.page.addInitScript((entries) => {
            if (localStorage.length > 0) return;
            for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
        }, Object.entries(values));
        await this.page.goto(`/${query}`);
        await expect(
            this.page.getByRole('heading', { name: 'Cairnbook', exact: true }),
        ).toBeVisible();
    }

    /** Hidden tabs stay mounted, so locators are limited to what is visible. */
    getElement(testId) {
        return this.page.getByTestId(testId).filter({ visible: true });
    }

    getText(text) {
        return this.page.getByText(text, { exact: true }).filter({ visible: true });
    }

    getInput(name) {
        return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
    }

    getButton(name) {
        return this.page.getByRole('button', { name, exact: true });
    }

    getRadio(name) {
        return this.page.getByRole('radio', { name });
    }

    getCards(text = '') {
        return this.getElement('report-card').filter({ hasText: text });
    }

    openTab(name) {
        return this.getElement(`tab-${name}`).click();
    }

    async openTrail(trailName) {
        await this.openTab('trails');
        await this.getElement('trail-row').filter({ hasText: trailName }).click();
    }

    async addReport({ trailName, date, note = '' }) {
        await this.openTab('add');
        await this.getInput('Trail name').fill(trailName);
        if (date) await this.getInput('Date').fill(date);
        await this.getRadio('Muddy').click();
        await this.getInput('Note').fill(note);
        await this.getButton('Save').click();
    }

    /** Off-centre, so that it is not taken for the second tap of a double tap on quick-add. */
    tapDisabledSave() {
        return this.getButton('Save').click({ force: true, position: { x: 40, y: 28 } });
    }

    async doubleTap(element) {
        const { x, y, width, height } = await element.boundingBox();
        await this.page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 50 });
    }

    async dragCard(card, { deltaX = -200, deltaY = 0 } = {}) {
        await card.hover({ position: { x: 260, y: 15 } });
        const { x, y } = await card.boundingBox();
        await this.page.mouse.down();
        await this.page.mouse.move(x + 260 + deltaX, y + 15 + deltaY, { steps: 12 });
        await this.page.mouse.up();
    }

    pauseClock() {
        return this.page.clock.pauseAt(new Date(`${TODAY}T13:00-06:00`));
    }

    /** Without this wait, a tap on the spot of the last one is ignored. */
    waitOutDoubleTap() {
        return this.page.waitForTimeout(300);
    }

    failWrites() {
        return this.page.evaluate(() => {
            Storage.prototype.setItem = () => {
                throw new Error('injected write failure');
            };
        });
    }

    /** Keeps every write pending. Returns a function that completes them. */
    async holdWrites() {
        const release = await this.page.evaluateHandle(() => {
            const { setItem } = Storage.prototype;
            const { promise, resolve } = Promise.withResolvers();
            Storage.prototype.setItem = (key, value) =>
                promise.then(() => setItem.call(localStorage, key, value));
            return resolve;
        });
        return () => release.evaluate((resolve) => resolve());
    }

    async pickFile(contents) {
        const fileChooser = this.page.waitForEvent('filechooser');
        await this.getButton('Restore from a file').click();
        const file = { name: 'journal', mimeType: 'text/plain', buffer: Buffer.from(contents) };
        await (await fileChooser).setFiles(file);
        await this.getElement('dialog-confirm').waitFor();
    }

    readStoredReports() {
        return this.page.evaluate(() => JSON.parse(localStorage.reports ?? '[]'));
    }

    async expectCounts(total, todayCount) {
        await expect(this.getElement('cairn-total')).toHaveText(String(total));
        await expect(this.getElement('cairn-today')).toHaveText(`${todayCount} today`);
    }
}
