import { screen } from '@testing-library/react-native';

import {
    advanceTime,
    openTab,
    openTrail,
    pressButton,
    pressTestId,
    renderJournal,
    searchList,
    typeText,
} from '../support/renderApp';
import { buildReport, TODAY } from '../support/reports';
import { expectText, getCardNames, getCardReports } from '../support/screenContents';

const LONG_NOTE = `${'Easy going through the lower woods. '.repeat(6)}Fallen oak tree.`;
const reports = [
    buildReport({ date: '2024-05-04' }),
    buildReport({ date: '2025-03-12', condition: 'icy', note: 'Bring spikes' }),
    buildReport({ date: '2026-05-01', note: 'Footbridge washed out' }),
    buildReport({ date: '2026-05-19', condition: 'clear' }),
    buildReport({ trailName: 'Pnie Ridge', date: '2026-01-02', condition: 'icy', note: LONG_NOTE }),
    buildReport({ trailName: 'Col de l’Écho', note: 'Ice: no\n\nNo spikes needed' }),
];
let storage;

const getCardDates = () => getCardReports().map((report) => report.date);

beforeEach(async () => {
    ({ storage } = await renderJournal(reports));
});

test('the Dashboard shows the three most recent reports', () => {
    expect(getCardDates()).toEqual([TODAY, '2026-05-19', '2026-05-01']);
});

test("a card skips its note's blank lines", () => {
    expect(screen.getByText(/^Ice: no/).props.children).toBe('Ice: no\nNo spikes needed');
});

test('a clear trail still shows a recent hazard, with its date', async () => {
    await openTab('trails');
    expect(screen.getByLabelText(/^Pine Ridge/)).toHaveTextContent(
        /Clear.*May 1 · Footbridge washed out/,
    );
});

test("a trail's row keeps the lines of a note apart", async () => {
    await openTab('trails');
    expectText('Ice: no · No spikes needed');
});

test.each(['reports', 'trails'])('a search of %s with no match offers Clear', async (listName) => {
    await openTab(listName);
    await searchList(listName, '.*');
    expectText(`No ${listName} match '.*'`);
    await pressButton('Clear');
    expectText('Col de l’Écho');
});

describe('Reports', () => {
    beforeEach(() => openTab('reports'));

    test('has one heading per month', () => {
        const headings = screen
            .getAllByText(/^\w+ \d{4}$/)
            .map((heading) => heading.props.children);
        expect(headings).toEqual(['May 2026', 'January 2026', 'March 2025', 'May 2024']);
    });

    test('searches after 200 ms without typing', async () => {
        typeText('Search reports', 'echo');
        await advanceTime(199);
        expectText('6 reports');
        await advanceTime(1);
        expectText('1 of 6');
    });

    test('shows a long note from its emphasised match', async () => {
        await searchList('reports', 'tree fallen');
        expectText('…going through the lower woods. Fallen oak tree.');
        expect(screen.getAllByTestId('search-match').map((match) => match.props.children)).toEqual([
            'Fallen',
            'tree',
        ]);
    });

    test.each([
        ['ice', 'Show 2 Icy reports', 'condition-filter', ['2026-01-02', '2025-03-12']],
        ['mar', 'Show 1 from March', 'month-filter', ['2025-03-12']],
    ])(
        'turns the search %j into a removable filter',
        async (searchText, offerLabel, chipId, expectedDates) => {
            await searchList('reports', searchText);
            await pressButton(offerLabel);
            expect(getCardDates()).toEqual(expectedDates);
            await pressTestId(chipId);
            expectText('6 reports');
        },
    );

    test('drops every search and filter when a trail is opened', async () => {
        await searchList('reports', 'icy');
        await pressTestId('filter-offer');
        await searchList('reports', 'echo');
        await openTrail('Pine Ridge');
        expectText('4 of 6');
    });
});

describe("a trail's history", () => {
    beforeEach(() => openTrail('Pine Ridge'));

    test('puts this month into words by its commonest condition, not its latest', () => {
        expectText('Mostly muddy in May');
    });

    test('has tiles that a screen reader reads in words', () => {
        expect(screen.getByTestId('month-5')).toHaveAccessibleName(
            'Mostly muddy in May, 2 muddy, 1 clear, this month',
        );
    });

    test('narrows to a tapped month of every year, until it is tapped again', async () => {
        await pressTestId('month-5');
        expect(getCardDates()).toEqual(['2026-05-19', '2026-05-01', '2024-05-04']);
        await pressTestId('month-5');
        expectText('4 of 6');
    });

    test('keeps its tiles for a month with no reports', async () => {
        await pressTestId('month-9');
        expectText('No reports from September yet');
        expect(screen.getByTestId('month-3')).toHaveAccessibleName('Icy in March, 1 icy');
    });

    test('is searched on its own', async () => {
        await searchList('reports', 'spikes');
        expect(getCardDates()).toEqual(['2025-03-12']);
    });

    test('says when its filter hides the matches, and offers to search all reports', async () => {
        await searchList('reports', 'oak');
        expectText('A filter is hiding 1 matching report.');
        await pressButton('Search all reports');
        expect(getCardNames()).toEqual(['Pnie Ridge']);
    });
});

describe('renaming a trail', () => {
    beforeEach(async () => {
        await openTrail('Pnie Ridge');
        await pressButton('Rename trail');
    });

    test('shows its history under the cleaned name', async () => {
        typeText('New name', ' Fir\u00a0 Ridge ');
        await pressTestId('dialog-confirm');
        expect(screen.getByTestId('trail-filter')).toHaveProp(
            'accessibilityLabel',
            'Remove filter: Fir Ridge',
        );
    });

    test("follows the form's rules for a name", () => {
        typeText('New name', 'a'.repeat(61));
        expectText('1 character too long');
        expect(screen.getByTestId('dialog-confirm')).toBeDisabled();
    });

    test("to another trail's name gives both counts, then merges them", async () => {
        typeText('New name', 'pine ridge');
        expectText('“Pnie Ridge” (1 report) will be merged with “Pine Ridge” (4 reports).');
        await pressTestId('dialog-confirm');
        expect(getCardNames()).toEqual(Array(5).fill('Pine Ridge'));
    });

    test('says so once when a write fails', async () => {
        storage.shouldFailWrite = () => true;
        typeText('New name', 'Fir Ridge');
        await pressTestId('dialog-confirm');
        expect(screen.getByText(/storage unavailable/)).toHaveTextContent(/Try again to finish/);
    });
});
