/** Calendar dates as YYYY-MM-DD strings, which no time zone change can shift. */

import { findLowerBound } from './binarySearch';

export type CalendarDate = string;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const MAX_TIMESTAMP = Date.UTC(9999, 0);

const CALENDAR_DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;

/** Rejects dates that match the pattern but do not exist, such as 2026-02-30. */
export function isCalendarDate(text: string): boolean {
    return (
        CALENDAR_DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(8))
    );
}

/** True for epoch milliseconds that fall on a calendar date. */
export function isTimestamp(value: unknown): value is number {
    return typeof value === 'number' && value >= 0 && value < MAX_TIMESTAMP;
}

/**
 * Hermes' `Date` keeps the time zone from launch, whereas a new formatter reads the system's.
 * Share one within an operation, and never cache it.
 */
export function createDateFormatter(): Intl.DateTimeFormat {
    return new Intl.DateTimeFormat('en-US', { year: 'numeric', month: '2-digit', day: '2-digit' });
}

/** Returns the date at `timestamp` in the system's current time zone. */
export function getLocalDate(timestamp: number, formatter = createDateFormatter()): CalendarDate {
    const [month, day, year] = formatter.format(timestamp).split('/');
    return `${year}-${month}-${day}`;
}

/** Returns HH:MM:SS at `timestamp` in the system's current time zone. */
export function getLocalTime(timestamp: number): string {
    return new Intl.DateTimeFormat('en-GB', {
        hour: '2-digit',
        minute: '2-digit',
        second: '2-digit',
        hourCycle: 'h23',
    }).format(timestamp);
}

export function getToday(): CalendarDate {
    return getLocalDate(Date.now());
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
    return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for January through 11 for December. */
export function getMonthIndex(date: CalendarDate): number {
    return Number(date.slice(5, 7)) - 1;
}

export function isInSameMonth(first: CalendarDate, second: CalendarDate): boolean {
    return first.slice(0, 7) === second.slice(0, 7);
}

/** Midnight falls on a minute boundary in every time zone, clock changes included. */
export function getDelayToNextMinute(): number {
    return MINUTE_MS - (Date.now() % MINUTE_MS);
}

/** Binary search through `getLocalDate`, because `Date`'s own UTC offset can be stale. */
function findStartOfLocalDay(date: CalendarDate, formatter: Intl.DateTimeFormat): number {
    const rangeStart = Date.parse(date) - DAY_MS;
    const minuteIndex = findLowerBound(
        (2 * DAY_MS) / MINUTE_MS,
        (index) => getLocalDate(rangeStart + index * MINUTE_MS, formatter) < date,
    );
    return rangeStart + minuteIndex * MINUTE_MS;
}

export function getLocalMidday(date: CalendarDate, formatter: Intl.DateTimeFormat): Date {
    return new Date(findStartOfLocalDay(date, formatter) + 12 * HOUR_MS);
}

export function getEndOfLocalDay(date: CalendarDate, formatter: Intl.DateTimeFormat): Date {
    return new Date(findStartOfLocalDay(addCalendarDays(date, 1), formatter) - 1);
}
