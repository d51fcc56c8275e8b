import { findFilterOffer, getTrails, searchReports, searchTrails } from '../../src/models';
import { foldText } from '../../src/utils';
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
    ['heron loop', 'Heron Lake Loop'],
    ['loop heron', 'Heron Lake Loop'],
    ['tree down', 'Downed tree at the fork'],
    ['mt hood', 'Mt Hood'],
    ['mt hood', 'Mt. Hood'],
    ['mt. hood', 'Mt Hood'],
    ['mt. hood', 'Mt. Hood'],
    ['washed out', 'washed out'],
    ['washed out', 'washed-out'],
    ['washed-out', 'washed out'],
    ['washed-out', 'washed-out'],
    ['footbridge', 'Foot-bridge'],
    ['Ramstein-Bretzwil', 'Ramstein - Bretzwil'],
    ['槍・穂高', '槍、穂高'],
    ['°C', '-5 ℃'],
    ['جبل اخضر', 'جَبَل أخضر'],
    ['قلعه', 'قلعـــة'],
    ['כרמל', 'הַר הַכַּרְמֶל'],
    ['12', 'مسار ١٢'],
    ['かもしか', 'カモシカ尾根'],
    ['ガケ', 'がけ'],
    ['елка', 'Ёлка'],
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
    ['heron loop', 'Heron Pond'],
    ['berg', 'Ober Grat'],
    ['.*', 'Mt. Hood *'],
    ['()', 'Rüti (Safien)'],
    ["'", 'Pine Ridge'],
    ['(', 'Pine Ridge'],
    ['.*', 'Pine Ridge'],
    ['かき', 'かぎ'],
    ['かき', 'カギ'],
    ['कम', 'काम'],
    ['사', '산'],
])('%j does not find %j', (query, text) => {
    expect(countMatches(query, text)).toEqual({ byName: 0, byNote: 0, byTrail: 0 });
});

test.each([
    ['bluebell', 'Blue Bell Gap'],
    ['7b', 'Route 7-B'],
])('%j finds the name %j across its separators', (query, trailName) => {
    expect(countMatches(query, trailName)).toMatchObject({ byName: 1, byTrail: 1 });
});

test('each word can be in the name or in the note', () => {
    const reports = ['The bridge is out', 'Dry', null].map((note) =>
        buildReport({ trailName: 'Heron Lake Loop', note }),
    );
    expect(searchReports(reports, 'heron bridge')).toEqual([reports[0]]);
});

test.each([
    ['The bridge isn’t safe', 0],
    ['Brücke gesperrt', 1],
    ['橋が流された', 2],
])('folding %j calls normalize %i times', (text, expectedCount) => {
    const normalize = jest.spyOn(String.prototype, 'normalize');
    foldText(text);
    expect(normalize).toHaveBeenCalledTimes(expectedCount);
    normalize.mockRestore();
});

test.each([
    [' ICY ', { condition: 'icy' }],
    ['ice', { condition: 'icy' }],
    ['mud', { condition: 'muddy' }],
    ['Sept.', { monthIndex: 8 }],
    ['ma', null],
    ['marsh', null],
    ['icy steps', null],
])('the search text %j offers the filter %j', (searchText, expected) => {
    expect(findFilterOffer(searchText)).toEqual(expected);
});
