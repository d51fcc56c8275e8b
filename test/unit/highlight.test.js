import { createExcerpt, parseQuery, splitAtMatches } from '../../src/models';

const formatSegments = (segments) =>
    segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

test.each([
    ['tree down', '[Down]ed [tree]'],
    ['echo', 'Col de l’[E\u0301cho]'],
    ['strasse', 'Alte [Straße] 3'],
    ['devils', '🥾 [Devil’s] Den'],
    ['bluebell', '[Blue Bell] Gap'],
    ['berg', 'Ober Grat, Ar[berg]'],
    ['かぎ', 'かき [ｶｷﾞ]'],
    ['اخضر', 'جَبَل [أَخْضَر]'],
    ['(', 'Rüti[(]Safien)'],
])('a card emphasises %j as %j', (searchText, expected) => {
    const text = expected.replace(/[[\]]/g, '');
    expect(formatSegments(splitAtMatches(text, parseQuery(searchText)))).toBe(expected);
});

test.each([
    ['dry', '[Dry] to the hut and then one long climb up to a fallen oak'],
    ['oak', '…then one long climb up to a fallen [oak]'],
    ['dry oak', '[Dry] to the hut and … up to a fallen [oak]'],
])('a card with room for 40 characters shows the matches of %j', (searchText, expected) => {
    const segments = splitAtMatches(
        'Dry to the hut and then one long climb up to a fallen oak',
        parseQuery(searchText),
    );
    expect(formatSegments(createExcerpt(segments, 40))).toBe(expected);
});
