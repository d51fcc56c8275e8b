import {
    getRecentTrails,
    getTrails,
    searchReports,
    searchTrails,
    suggestTrails,
} from '../../src/models';
import { buildReport } from '../support/reports';

function countMatches(query, text) {
    const namedReports = [buildReport({ trailName: text })];
    return {
        byName: searchReports(namedReports, query).length,
        byNote: searchReports([buildReport({ trailName: 'X', note: text })], query).length,
        byTrail: searchTrails(getTrails(namedReports), query).length,
    };
}

test.each([
    ['ECHO', 'Col de l’Écho'],
    ['écho', 'Col de l’Écho'],
    ['écho', 'Echo Lake'],
    ['tromso', 'Tromsø'],
    ['lysica', 'Łysica'],
    ['strasse', 'Straße'],
    ['oeschinen', 'Œschinen'],
    ['naeroy', 'Nærøy'],
    ['thorsmork', 'Þórsmörk'],
    ['cuonjavaggi', 'Čuoŋjávággi'],
    ['kackar dagi', 'Kaçkar Dağı'],
    ['izmir', 'İzmir'],
    ['ΟΣ', 'Όσσα'],
    ['devils', 'Devil’s Den'],
    ["devil's", 'Devil’s Den'],
    ['devil’s', "Devil's Den"],
    ['puu', 'Puʻu'],
    ['(', 'Rüti(Safien)'],
    ['.*', 'a .* b'],
    ['a - b', 'A – B'],
    ['1839', '１８３９峰'],
    ['ｶﾞ', 'ガ'],
    [' fallen  branch ', 'Fallen\nbranch'],
    ['fallen\u00a0branch', 'Fallen branch'],
])('%j finds %j', (query, text) => {
    expect(countMatches(query, text)).toEqual({ byName: 1, byNote: 1, byTrail: 1 });
});

test.each([
    ['(', 'Pine Ridge'],
    ['.*', 'Pine Ridge'],
    ['かき', 'かぎ'],
    ['कम', 'काम'],
    ['사', '산'],
])('%j does not find %j', (query, text) => {
    expect(countMatches(query, text)).toEqual({ byName: 0, byNote: 0, byTrail: 0 });
});

test.each([
    ['ramstein bretzwil', 'Ramstein - Bretzwil'],
    ['Ramstein-Bretzwil', 'Ramstein - Bretzwil'],
    ['mt hood', 'Mt. Hood'],
    ['ruti safien', 'Rüti(Safien)'],
])('%j finds the trail %j despite its punctuation', (query, trailName) => {
    expect(countMatches(query, trailName)).toMatchObject({ byName: 1, byTrail: 1 });
});

test('a query does not match across the name and the note', () => {
    const reports = [buildReport({ trailName: 'Pine', note: 'Ridge' })];
    expect(searchReports(reports, 'pine ridge')).toEqual([]);
});

describe('suggestions', () => {
    function getSuggestedNames(reports, query) {
        return suggestTrails(getRecentTrails(reports), query).map((trail) => trail.displayName);
    }

    test('start with the last trail saved, even if its report is backdated', () => {
        const reports = [
            buildReport({ trailName: 'Recent' }),
            buildReport({ trailName: 'Backdated', date: '2020-01-01' }),
        ];
        expect(getSuggestedNames(reports, '')).toEqual(['Backdated', 'Recent']);
    });

    test('put word starts before other matches', () => {
        const reports = ['Pine Ridge', 'Col-Ridge', 'Lake', 'Old Bridge'].map((trailName) =>
            buildReport({ trailName }),
        );
        expect(getSuggestedNames(reports, 'rid')).toEqual([
            'Col-Ridge',
            'Pine Ridge',
            'Old Bridge',
        ]);
    });

    test('rank a query that contains a hyphen by its word start', () => {
        const reports = ['Col-Ridge', 'Nicol-Ridge'].map((trailName) => buildReport({ trailName }));
        expect(getSuggestedNames(reports, 'col-r')).toEqual(['Col-Ridge', 'Nicol-Ridge']);
    });
});
