/** Holds the models behind reviewing against naive versions, on generated journals. */

import * as fc from 'fast-check';

import {
    compareReports,
    CONDITIONS,
    filterReports,
    getTrailKey,
    getTrails,
    parseQuery,
    splitAtMatches,
    summarizeMonths,
} from '../../src/models';
import { buildReport } from '../support/reports';

const PARAMETERS = { seed: 10, numRuns: 300 };

// No word is the start of two others joined, so the naive search needs no rule for joining.
const wordArbitrary = fc.constantFrom(
    'Lake',
    'lake',
    'Écho',
    'echo',
    'Ridge',
    'bridge',
    'Mt',
    '2',
    '10',
);
const textArbitrary = fc
    .array(fc.tuple(wordArbitrary, fc.constantFrom(' ', '. ', '-', ' / ', ', ')), {
        minLength: 1,
        maxLength: 3,
    })
    .map((parts) => parts.flat().slice(0, -1).join(''));
const conditionArbitrary = fc.constantFrom(...CONDITIONS);
const journalArbitrary = fc
    .array(
        fc.record({
            trailName: textArbitrary,
            note: fc.option(textArbitrary),
            condition: conditionArbitrary,
            date: fc.constantFrom('2024-01-31', '2026-01-01', '2024-02-29', '2025-12-31'),
        }),
        { maxLength: 40, size: 'max' },
    )
    .map((rows) =>
        rows
            .map((row) => buildReport({ ...row, trailKey: getTrailKey(row.trailName) }))
            .sort(compareReports),
    );
const filterArbitrary = fc.record(
    {
        trailKey: wordArbitrary.map(getTrailKey),
        monthIndex: fc.constantFrom(0, 1, 11),
        condition: conditionArbitrary,
        text: textArbitrary,
    },
    { requiredKeys: [] },
);

const getMonthIndex = (report) => new Date(report.date).getUTCMonth();
const splitWords = (text) => text.toLowerCase().replaceAll('é', 'e').match(/\w+/g) ?? [];

function compareNames(firstName, secondName) {
    const [first, second] = [firstName, secondName].map((name) => splitWords(name).join(' '));
    return first.localeCompare(second, 'en', { numeric: true });
}

test('each month counts every condition logged in it, commonest first', () => {
    const property = fc.property(journalArbitrary, (reports) => {
        summarizeMonths(reports).forEach((month, monthIndex) => {
            const logged = reports
                .filter((report) => getMonthIndex(report) === monthIndex)
                .map((report) => report.condition);
            const conditions = [...new Set(logged)]
                .map((condition) => ({
                    condition,
                    count: logged.filter((other) => other === condition).length,
                }))
                .sort((first, second) => second.count - first.count);
            expect(month).toMatchObject({ reportCount: logged.length, conditions });
        });
    });
    fc.assert(property, PARAMETERS);
});

test('a filter keeps the reports that meet every part and hold every word', () => {
    const property = fc.property(journalArbitrary, filterArbitrary, (reports, filter) => {
        const expected = reports.filter((report) => {
            const text = splitWords(`${report.trailName} ${report.note ?? ''}`).join(' ');
            return (
                [undefined, report.trailKey].includes(filter.trailKey) &&
                [undefined, getMonthIndex(report)].includes(filter.monthIndex) &&
                [undefined, report.condition].includes(filter.condition) &&
                splitWords(filter.text ?? '').every((word) => text.includes(word))
            );
        });
        expect(filterReports(reports, filter)).toEqual(expected);
    });
    fc.assert(property, PARAMETERS);
});

test('every word that found a report is emphasised on its card', () => {
    const property = fc.property(journalArbitrary, textArbitrary, (reports, text) => {
        for (const { trailName, note } of filterReports(reports, { text })) {
            const emphasisedText = [trailName, note ?? '']
                .flatMap((field) => splitAtMatches(field, parseQuery(text)))
                .flatMap((segment) => (segment.isMatch ? splitWords(segment.text) : []))
                .join(' ');
            splitWords(text).forEach((word) => expect(emphasisedText).toContain(word));
        }
    });
    fc.assert(property, PARAMETERS);
});

test('trails are in the order of a numeric collator', () => {
    const property = fc.property(journalArbitrary, (reports) => {
        const names = getTrails(reports).map((trail) => trail.displayName);
        expect(names).toEqual([...names].sort(compareNames));
    });
    fc.assert(property, PARAMETERS);
});
