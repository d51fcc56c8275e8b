import { compareReports, getRecentTrails, suggestTrails } from '../../src/models';
import { buildReport } from '../support/reports';

function getSuggestedNames(reports, query) {
    return suggestTrails(getRecentTrails(reports.sort(compareReports)), query).map(
        (trail) => trail.displayName,
    );
}

test('suggestions start with the last trail saved, then follow the date of the latest report', () => {
    const reports = [
        buildReport({ trailName: 'Recent' }),
        buildReport({ trailName: 'Backfilled', date: '2021-01-01' }),
        buildReport({ trailName: 'Saved last', date: '2020-01-01' }),
    ];
    expect(getSuggestedNames(reports, '')).toEqual(['Saved last', 'Recent', 'Backfilled']);
});

test('suggestions put word starts before other matches', () => {
    const reports = ['Pine Ridge', 'Col-Ridge', 'Lake', 'Old Bridge'].map((trailName) =>
        buildReport({ trailName }),
    );
    expect(getSuggestedNames(reports, 'rid')).toEqual(['Col-Ridge', 'Pine Ridge', 'Old Bridge']);
});

test('suggestions rank a query that contains a hyphen by its word start', () => {
    const reports = ['Col-Ridge', 'Nicol-Ridge'].map((trailName) => buildReport({ trailName }));
    expect(getSuggestedNames(reports, 'col-r')).toEqual(['Col-Ridge', 'Nicol-Ridge']);
});
