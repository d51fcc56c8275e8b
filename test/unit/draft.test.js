import { validateDraft } from '../../src/models';
import { TODAY } from '../support/reports';

function validateOverrides(overrides, storedDate) {
    const draft = {
        trailName: 'Pine Ridge',
        date: TODAY,
        condition: 'icy',
        note: '',
        ...overrides,
    };
    return validateDraft(draft, TODAY, storedDate);
}

test('a minimal draft becomes a report with no note', () => {
    expect(validateOverrides({}).fields).toEqual({
        trailName: 'Pine Ridge',
        date: TODAY,
        condition: 'icy',
        note: null,
    });
});

test.each([
    ['an empty name', 'trailName', '', 'Enter a trail name'],
    ['a name of spaces', 'trailName', ' \t ', 'Enter a trail name'],
    [
        'a name of invisible characters',
        'trailName',
        '\u00a0\u200b\u200e\u3164',
        'Enter a trail name',
    ],
    ['a 61-character name', 'trailName', 'a'.repeat(61), '1 character too long'],
    ['tomorrow', 'date', '2026-05-21', 'The date can’t be in the future'],
    ['an impossible date', 'date', '2026-02-30', 'Choose a date'],
    ['a missing condition', 'condition', null, 'Choose a condition'],
    ['a 285-character note', 'note', 'a'.repeat(285), '5 characters too long'],
])('%s is rejected', (_description, field, value, expectedError) => {
    expect(validateOverrides({ [field]: value })).toMatchObject({
        errors: { [field]: expectedError },
        fields: null,
    });
});

test.each([
    ['trailName', '\ufeff Pine\u00a0 Ridge\u200b\n', 'Pine Ridge'],
    ['trailName', 'Devil’s Den ⛰️', 'Devil’s Den ⛰️'],
    ['note', ' Mud\r\nIce ', 'Mud\nIce'],
    ['note', ' \n\u200b', null],
    ['note', '<b>"x"</b> \\n 👨‍👩‍👧', '<b>"x"</b> \\n 👨‍👩‍👧'],
])('%s %j is stored as %j', (field, value, expected) => {
    expect(validateOverrides({ [field]: value }).fields[field]).toBe(expected);
});

test('limits count code points, not UTF-16 units', () => {
    const { fields } = validateOverrides({ trailName: '🥾'.repeat(60), note: '🥾'.repeat(280) });
    expect(fields).not.toBeNull();
});

test('decomposed text has the length of composed text', () => {
    expect(validateOverrides({ note: 'Cafe\u0301' }).lengths.note).toBe(4);
});

test('a stored date stays valid after it has become tomorrow', () => {
    expect(validateOverrides({ date: '2026-05-21' }, '2026-05-21').fields.date).toBe('2026-05-21');
});

test.each(['trailName', 'note'])(
    'a %s far past its limit is refused without being normalized',
    (field) => {
        const normalize = jest.spyOn(String.prototype, 'normalize');
        const { errors } = validateOverrides({ [field]: `a${'\u0301\u0316'.repeat(80_000)}` });
        expect(normalize.mock.calls.length).toBe(0);
        expect(errors[field]).toMatch(/too long$/);
    },
);
