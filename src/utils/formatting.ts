/** Dates and counts as the screens display them. */

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, type CalendarDate } from './calendar';

const DATE_PATTERNS = {
    short: 'MMM d',
    weekday: 'EEE, MMM d',
    full: 'MMM d, yyyy',
    month: 'MMMM yyyy',
} as const;

export function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
    // parseISO reads `date` as local time. Passed directly, `format` would read it as UTC.
    return format(parseISO(date), DATE_PATTERNS[style]);
}

/** Returns "Today", "Yesterday" or the date, with its year when that differs from today's. */
export function formatRelativeDate(
    date: CalendarDate,
    today: CalendarDate,
    style: 'short' | 'weekday',
): string {
    if (date === today) return 'Today';
    if (date === addCalendarDays(today, -1)) return 'Yesterday';
    const year = date.slice(0, 4);
    return today.startsWith(year) ? formatDate(date, style) : `${formatDate(date, style)}, ${year}`;
}

/** January through December. */
export const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
    format(new Date(2000, monthIndex), 'MMMM'),
);

const numberFormatter = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
    return numberFormatter.format(value);
}

export function pluralizeNoun(noun: string, count: number): string {
    return count === 1 ? noun : `${noun}s`;
}

/** Returns, for example, "1 report" or "1,200 reports". */
export function formatCount(count: number, noun: string): string {
    return `${formatNumber(count)} ${pluralizeNoun(noun, count)}`;
}

/** Returns "14 of 87", or "87 reports" when the subset is the whole. */
export function formatSubsetCount(count: number, totalCount: number, noun: string): string {
    return count === totalCount
        ? formatCount(totalCount, noun)
        : `${formatNumber(count)} of ${formatNumber(totalCount)}`;
}
