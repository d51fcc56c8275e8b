import { countReportsOnDate, countReportsToNextStone, getStoneCount } from '../../src/models';
import { buildReport, TODAY } from '../support/reports';

test.each([
    [0, 1],
    [1, 2],
    [9, 2],
    [10, 3],
    [49, 3],
    [50, 4],
    [99, 4],
    [100, 5],
    [10_000, 5],
])('%i reports make %i stones', (reportCount, expected) => {
    expect(getStoneCount(reportCount)).toBe(expected);
});

test.each([
    [0, 1],
    [10, 40],
    [87, 13],
    [100, null],
])('at %i reports, the count to the next stone is %s', (reportCount, expected) => {
    expect(countReportsToNextStone(reportCount)).toBe(expected);
});

test("today's count excludes earlier and later dates", () => {
    const reports = ['2026-05-21', TODAY, TODAY, '2026-05-19'].map((date) => buildReport({ date }));
    expect(countReportsOnDate(reports, TODAY)).toBe(2);
});
