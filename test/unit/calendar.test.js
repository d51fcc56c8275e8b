import {
    addCalendarDays,
    createDateFormatter,
    formatRelativeDate,
    getDelayToNextMinute,
    getEndOfLocalDay,
    getLocalDate,
    getLocalMidday,
    getToday,
    isCalendarDate,
} from '../../src/utils';
import { setSystemTimeZone } from '../support/timeZone';

test.each(['2026-02-28', '2024-02-29', '1999-12-31'])('%s is a calendar date', (text) => {
    expect(isCalendarDate(text)).toBe(true);
});

test.each(['2026-02-30', '2025-02-29', '2026-13-01', '2026-1-1', '2026-01-01T00:00', ''])(
    '%j is not a calendar date',
    (text) => {
        expect(isCalendarDate(text)).toBe(false);
    },
);

test('today follows a time zone change', () => {
    jest.setSystemTime(Date.parse('2026-05-20T02:00Z'));
    setSystemTimeZone('Asia/Tokyo');
    expect(getToday()).toBe('2026-05-20');
    setSystemTimeZone('America/Denver');
    expect(getToday()).toBe('2026-05-19');
});

test('adding days crosses a leap day', () => {
    expect(addCalendarDays('2024-03-01', -1)).toBe('2024-02-29');
});

test('the refresh delay ends exactly at midnight', () => {
    jest.setSystemTime(Date.parse('2026-05-20T23:59:58.500Z'));
    expect(getDelayToNextMinute()).toBe(1500);
});

describe.each([
    ['America/Denver', '2026-03-08', '2026-03-09T05:59:59.999Z'],
    ['America/Santiago', '2026-09-06', '2026-09-07T02:59:59.999Z'],
    ['America/Santiago', '2026-04-04', '2026-04-05T03:59:59.999Z'],
    ['Asia/Kathmandu', '2026-05-20', '2026-05-20T18:14:59.999Z'],
    ['Pacific/Kiritimati', '2026-05-20', '2026-05-20T09:59:59.999Z'],
    ['Pacific/Pago_Pago', '2026-05-20', '2026-05-21T10:59:59.999Z'],
])('in %s on %s', (timeZone, date, expectedEnd) => {
    beforeEach(() => setSystemTimeZone(timeZone));

    test('midday falls on that date', () => {
        expect(getLocalDate(getLocalMidday(date, createDateFormatter()).getTime())).toBe(date);
    });

    test('the day ends at its last millisecond', () => {
        expect(getEndOfLocalDay(date, createDateFormatter()).toISOString()).toBe(expectedEnd);
    });
});

test.each([
    ['2026-03-10', 'Today'],
    ['2026-03-09', 'Yesterday'],
    ['2026-03-08', 'Sun, Mar 8'],
    ['2026-03-11', 'Wed, Mar 11'],
    ['2025-12-31', 'Wed, Dec 31, 2025'],
])('on 2026-03-10, %s reads "%s"', (date, expected) => {
    expect(formatRelativeDate(date, '2026-03-10', 'weekday')).toBe(expected);
});
