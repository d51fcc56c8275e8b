import { fireEvent, screen } from '@testing-library/react-native';

import {
    advanceTime,
    deleteByScreenReader,
    openTab,
    openTrail,
    pressButton,
    pressElement,
    renderJournal,
    setAppState,
} from '../support/renderApp';
import { buildNumberedReports } from '../support/reports';
import { expectNoText, expectText, getRows } from '../support/screenContents';
import { beginSwipe, swipeCard } from '../support/swipes';

let storage;

function readDeletedNames() {
    return storage
        .readJson('reports')
        .filter((report) => report.deletedAt !== null)
        .map((report) => report.trailName);
}

function createTapEvent(pageX, timeStamp = Date.now()) {
    return { nativeEvent: { pageX, pageY: 300 }, timeStamp };
}

beforeEach(async () => {
    ({ storage } = await renderJournal(buildNumberedReports(40)));
    await openTab('reports');
});

test.each([
    ['short', { translationX: -50 }],
    ['rightward', { translationX: 200 }],
    ['mostly vertical', { translationX: -150, translationY: 300 }],
])('a %s drag deletes nothing', async (_description, translation) => {
    await swipeCard(1, translation);
    expect(readDeletedNames()).toEqual([]);
});

test('five swipes 120 ms apart delete only cards that were under the finger', async () => {
    for (let swipeIndex = 0; swipeIndex < 5; swipeIndex += 1) {
        const endSwipe = await beginSwipe(1);
        await advanceTime(80);
        await endSwipe?.();
        await advanceTime(120);
    }
    await advanceTime(1000);
    expect(readDeletedNames()).toEqual(['T01', 'T02', 'T03']);
});

describe('a row that is recycled under the finger', () => {
    test('is not deleted by the swipe', async () => {
        const endSwipe = await beginSwipe(1);
        await deleteByScreenReader(1);
        await endSwipe();
        await advanceTime(1000);
        expect(readDeletedNames()).toEqual(['T01']);
    });

    test('is not opened by the tap', async () => {
        const card = getRows('report-card')[1];
        fireEvent(card, 'pressIn');
        await deleteByScreenReader(1);
        await pressElement(card, createTapEvent(50));
        expectNoText('Edit Report');
    });
});

test('a gloved tap that drifts 15 points opens the card', async () => {
    const card = getRows('report-card')[1];
    fireEvent(card, 'pressIn', createTapEvent(100));
    await pressElement(card, createTapEvent(115));
    expectText('Edit Report');
});

test('the second tap of a double tap does not confirm the dialog that the first opened', async () => {
    await pressButton(/^T01/);
    await pressElement(screen.getByLabelText('Delete'), createTapEvent(200, 1000));
    await pressElement(screen.getByTestId('dialog-confirm'), createTapEvent(205, 1299));
    expect(readDeletedNames()).toEqual([]);
    await pressElement(screen.getByTestId('dialog-confirm'), createTapEvent(205, 1300));
    expect(readDeletedNames()).toEqual(['T01']);
});

test('a card whose deletion fails can be swiped again', async () => {
    storage.shouldFailWrite = () => true;
    await swipeCard(1);
    storage.shouldFailWrite = () => false;
    await swipeCard(1);
    expect(readDeletedNames()).toEqual(['T01']);
});

describe('after a swipe', () => {
    beforeEach(() => swipeCard(1));

    test('the snackbar names the trail and the date', () => {
        expectText('Report deleted');
        expectText('T01 · Today');
    });

    test('a second swipe joins it, and it stays through a change of tab', async () => {
        await swipeCard(1);
        await openTab('dashboard');
        expectText('2 reports deleted');
        expectText('T01, T02');
    });

    test('Undo also brings back a swipe whose write is pending', async () => {
        storage.getWriteDelay = () => 1500;
        await swipeCard(1);
        await pressButton('Undo');
        await advanceTime(20_000);
        expectText('40 reports');
    });

    test('a failed Undo stays on offer', async () => {
        storage.shouldFailWrite = () => true;
        await pressButton('Undo');
        storage.shouldFailWrite = () => false;
        await advanceTime(20_000);
        await pressButton('Undo');
        expectText('40 reports');
    });

    test.each([
        ['background', 39],
        ['inactive', 40],
    ])('the %s state leaves %i rows stored', async (appState, expectedCount) => {
        await setAppState(appState);
        expect(storage.readJson('reports')).toHaveLength(expectedCount);
    });
});

describe("deleting the filtered trail's last report", () => {
    beforeEach(async () => {
        await openTrail('T01');
        await swipeCard(0);
    });

    test('clears the filter, and Undo restores it', async () => {
        expectText('39 reports');
        await pressButton('Undo');
        expectText('1 of 40');
    });

    test('does not let Undo replace the view chosen by "See all"', async () => {
        await openTab('dashboard');
        await pressElement(screen.getByText('See all'));
        await pressButton('Undo');
        expectText('40 reports');
    });
});
