import {
    applyReportChanges,
    compareReports,
    describeMonth,
    getCurrentNote,
    getTrailKey,
    getTrails,
    summarizeMonths,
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
    ['Großer Weg', 'GROSSER WEG'],
    ['Großer Weg', 'GROẞER WEG'],
    ['İzmir Yolu', 'izmir yolu'],
    ['Kaçkar Dağı', 'KAÇKAR DAĞI'],
    ['Όλυμπος', 'ΟΛΥΜΠΟΣ'],
    ['Paciﬁc Crest', 'Pacific Crest'],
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

test.each([
    ['case and accents', ['alder', 'Birch', 'Écho', 'Fir', 'Łysica', 'Ōtaki', 'Zermatt']],
    [
        'punctuation',
        [
            'Mt. Adams',
            'Mt Zion',
            '«Nord» Ridge',
            'Ridge - Upper',
            'Ridge Walk',
            'Spur 2',
            'Spur 10',
        ],
    ],
    ['word boundaries', ['Red Rock', 'Red-Tail Ridge', 'Redcliff']],
    ['numbers', ['7-B', '007-C', '22 Lake', '200 Steps', '1,000 Steps']],
    ['numbers in other scripts', ['مسار ٢', 'مسار ١٠', '第２峰', '第１０峰']],
    ['kana', ['あお', 'カモシカ', 'さくら']],
])('A to Z order handles %s', (_description, expectedNames) => {
    const reports = [...expectedNames].reverse().map((trailName) => buildReport({ trailName }));
    expect(getTrails(reports).map((trail) => trail.displayName)).toEqual(expectedNames);
});

test.each(['__proto__', 'constructor'])('%s is an ordinary trail name', (trailName) => {
    expect(getTrails([buildReport({ trailName })])).toMatchObject([
        { displayName: trailName, count: 1 },
    ]);
});

test.each([
    ['2026-04-20', 'Bridge out'],
    ['2026-04-19', undefined],
])('with the latest report on 2026-05-20, a note from %s gives %j', (date, expected) => {
    const reports = [
        buildReport(),
        buildReport({ date, note: 'Bridge out' }),
        buildReport({ date, note: 'Older' }),
    ];
    expect(getCurrentNote(getTrails(reports)[0])?.text).toBe(expected);
});

test.each([
    [['muddy', 'muddy'], 'Muddy in May'],
    [['clear', 'muddy', 'muddy'], 'Mostly muddy in May'],
    [['muddy', 'muddy', 'clear', 'icy'], 'Mixed in May'],
    [[], 'No reports from May yet'],
])('a month of %j reads "%s"', (conditions, expected) => {
    const months = summarizeMonths(conditions.map((condition) => buildReport({ condition })));
    expect(describeMonth(months[4])).toBe(expected);
});

test('deleting a report that is not listed removes no other', () => {
    const reports = [buildReport()];
    expect(applyReportChanges(reports, [buildReport({ deletedAt: 1 })])).toEqual(reports);
});
