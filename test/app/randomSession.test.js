/** Drives the screens with seeded, hurried input on slow storage, and records what they show. */

import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { screen } from '@testing-library/react-native';

import {
    advanceTime,
    fillNewReport,
    openTab,
    pressButton,
    renderJournal,
} from '../support/renderApp';
import { buildNumberedReports } from '../support/reports';
import { getCardNames, getFormValues } from '../support/screenContents';
import { beginSwipe } from '../support/swipes';

const SEED_COUNT = Number(process.env.SESSION_SEED_COUNT ?? 2);
const STEP_COUNT = 30;
const MAX_WRITE_DELAY_MS = 1500;
const TRAIL_NAME = /[TN]\d+/g;

class RandomSession {
    /** The condition of every report that the screens have shown, by its unique trail name. */
    conditionsByName = new Map();
    deletedNames = new Set();
    /** Swiped, but not yet named by the snackbar. */
    pendingNames = new Set();
    /** What the form last showed since Save was pressed. */
    submittedValues = null;
    nameCount = 0;

    constructor(seed, reports) {
        this.generator = mersenne(seed);
        reports.forEach((report) => this.conditionsByName.set(report.trailName, report.condition));
    }

    pickNumber(maximum) {
        return uniformInt(this.generator, 0, maximum);
    }

    pickItem(items) {
        return items[this.pickNumber(items.length - 1)];
    }

    getSnackbarNames() {
        const detail = screen.queryByText(/^[TN]\d+( · Today|(, [TN]\d+)+)$/);
        return detail?.props.children.match(TRAIL_NAME) ?? [];
    }

    async waitAndObserve(durationMs) {
        await advanceTime(durationMs);
        this.getSnackbarNames().forEach((name) => this.pendingNames.delete(name));
        if (!this.submittedValues) return;
        const values = getFormValues({ includeHiddenElements: true });
        const isSaved = values.trailName === '';
        if (isSaved) {
            this.conditionsByName.set(
                this.submittedValues.trailName,
                this.submittedValues.condition.toLowerCase(),
            );
        }
        this.submittedValues = isSaved ? null : values;
    }

    async swipeCards() {
        await openTab('reports');
        for (let remainingCount = this.pickNumber(2); remainingCount >= 0; remainingCount -= 1) {
            const cardIndex = this.pickItem([1, 1, 2]);
            const name = getCardNames()[cardIndex];
            const endSwipe = await beginSwipe(cardIndex);
            await this.waitAndObserve(this.pickNumber(300));
            if (await endSwipe?.()) {
                this.deletedNames.add(name);
                this.pendingNames.add(name);
            }
            await this.waitAndObserve(this.pickNumber(200));
        }
    }

    async pressUndo() {
        if (!screen.queryByLabelText('Undo')) return;
        [...this.getSnackbarNames(), ...this.pendingNames].forEach((name) =>
            this.deletedNames.delete(name),
        );
        this.pendingNames.clear();
        await pressButton('Undo');
    }

    async saveReport() {
        this.nameCount += 1;
        await fillNewReport({
            trailName: `N${this.nameCount}`,
            condition: this.pickItem(['Icy', 'Clear']),
        });
        this.submittedValues = getFormValues();
        await pressButton('Save');
        if (screen.queryByLabelText('Snowy')) await pressButton('Snowy');
    }

    changeTab() {
        return openTab(this.pickItem(['dashboard', 'reports', 'trails']));
    }
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
    'with seed %i, storage ends up holding exactly what the screens showed',
    async (seed) => {
        const reports = buildNumberedReports(60);
        const session = new RandomSession(seed, reports);
        const { storage } = await renderJournal(reports);
        storage.getWriteDelay = () =>
            session.pickNumber(session.pickItem([0, 100, MAX_WRITE_DELAY_MS]));

        for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
            await session[
                session.pickItem([
                    'swipeCards',
                    'swipeCards',
                    'pressUndo',
                    'saveReport',
                    'changeTab',
                ])
            ]();
            await session.waitAndObserve(session.pickItem([0, 0, 200, 3000]));
        }
        await session.waitAndObserve(60_000);

        const expected = [...session.conditionsByName].filter(
            ([name]) => !session.deletedNames.has(name),
        );
        const stored = storage
            .readJson('reports')
            .map((report) => [report.trailName, report.condition]);
        expect(stored).toEqual(expected);
    },
);
