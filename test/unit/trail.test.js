import * as fc from 'fast-check';

import {
    applyReportChange,
    findReport,
    compareReports,
    getMonthlyConditions,
    getTrailKey,
    getTrails,
} from '../../src/models';
import { buildReport } from '../support/reports';

test.each([
    ['Ridge Loop', ' ridge  loop'],
    ["Devil's Den", 'Devil’s Den'],
    ["Pu'u", 'Puʻu'],
    ['The "Nose"', 'The “Nose”'],
    ['Caf\u00e9', 'Cafe\u0301'],
    ['Ridge Loop', 'Ridge\u00a0Loop'],
    ['Ridge Loop', '\u200eRid\u00adge \u200b Loop'],
    ['Rüti - Schwarz', 'Rüti – Schwarz'],
])('%j and %j are the same trail', (first, second) => {
    expect(getTrailKey(first)).toBe(getTrailKey(second));
});

test.each([
    ['Café', 'Cafe'],
    ['Ridge Loop', 'RidgeLoop'],
])('%j and %j are different trails', (first, second) => {
    expect(getTrailKey(first)).not.toBe(getTrailKey(second));
});

test('a trail takes its name, date and condition from the report with the latest date', () => {
    const reports = [
        buildReport({ trailName: 'Pine Ridge', date: '2026-05-02', condition: 'clear' }),
        buildReport({ trailName: 'pine ridge', date: '2026-05-01', condition: 'icy' }),
    ].sort(compareReports);
    expect(getTrails(reports)).toMatchObject([
        { displayName: 'Pine Ridge', count: 2, lastDate: '2026-05-02', lastCondition: 'clear' },
    ]);
});

test('trails sort from A to Z regardless of case and accents', () => {
    const expectedNames = ['alder', 'Birch', 'Écho', 'Fir', 'Łysica', 'Ōtaki', 'Zermatt'];
    const reports = [...expectedNames].reverse().map((trailName) => buildReport({ trailName }));
    const trails = getTrails(reports);
    expect(trails.map((trail) => trail.displayName)).toEqual(expectedNames);
});

test.each(['__proto__', 'constructor'])('%s is an ordinary trail name', (trailName) => {
    expect(getTrails([buildReport({ trailName })])).toMatchObject([
        { foldedName: trailName, count: 1 },
    ]);
});

test('each month has the latest condition logged in it in any year', () => {
    const reports = [
        buildReport({ date: '2026-01-02', condition: 'icy' }),
        buildReport({ date: '2025-01-30', condition: 'snowy' }),
        buildReport({ date: '2024-12-31', condition: 'muddy' }),
    ];
    expect(getMonthlyConditions(reports)).toEqual(['icy', ...Array(10).fill(null), 'muddy']);
});

test('trails updated change by change equal trails computed from scratch', () => {
    const changeArbitrary = fc.record({
        id: fc.constantFrom('a', 'b', 'c', 'd'),
        trailName: fc.constantFrom('Alder', 'alder', 'Écho', 'Echo', 'Zermatt'),
        date: fc.constantFrom('2026-01-01', '2026-02-02'),
        deletedAt: fc.constantFrom(null, null, 1),
    });
    const property = fc.property(fc.array(changeArbitrary), (changes) => {
        let reports = [];
        for (const change of changes) {
            reports = applyReportChange(
                reports,
                findReport(reports, change.id),
                buildReport(change),
            );
            expect(getTrails(reports)).toEqual(getTrails([...reports].sort(compareReports)));
        }
    });
    fc.assert(property, { seed: 1 });
});
