/** The form's raw values, and the rules that turn them into valid report fields. */

import {
    cleanSingleLine,
    cleanText,
    countCodePoints,
    formatCount,
    isBlank,
    isCalendarDate,
    type CalendarDate,
} from '../utils';
import type { Condition } from './condition';
import type { ReportFields } from './report';

export const MAX_TRAIL_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 280;

export interface ReportDraft {
    trailName: string;
    date: CalendarDate;
    condition: Condition | null;
    note: string;
}

export type DraftField = keyof ReportDraft;

type DraftErrors = Partial<Record<DraftField, string>>;

export interface DraftValidation {
    errors: DraftErrors;
    /** Code point counts of the cleaned text. */
    lengths: { trailName: number; note: number };
    /** Null when any field has an error. */
    fields: ReportFields | null;
}

export function createBlankDraft(date: CalendarDate, trailName = ''): ReportDraft {
    return { trailName, date, condition: null, note: '' };
}

export function createDraft({ trailName, date, condition, note }: ReportFields): ReportDraft {
    return { trailName, date, condition, note: note ?? '' };
}

export function areDraftsEqual(first: ReportDraft, second: ReportDraft): boolean {
    return (Object.keys(first) as DraftField[]).every((field) => first[field] === second[field]);
}

function cleanDraft(draft: ReportDraft): ReportDraft {
    return { ...draft, trailName: cleanSingleLine(draft.trailName), note: cleanText(draft.note) };
}

/** True if both would be saved as the same report. */
export function areCleanedDraftsEqual(first: ReportDraft, second: ReportDraft): boolean {
    return areDraftsEqual(cleanDraft(first), cleanDraft(second));
}

function getLengthError(length: number, maxLength: number): string | undefined {
    const excessLength = length - maxLength;
    return excessLength > 0 ? `${formatCount(excessLength, 'character')} too long` : undefined;
}

function isWithinLimit(text: string, maxLength: number): boolean {
    return text.length <= maxLength || countCodePoints(text) <= maxLength;
}

export function areFieldsWithinLimits({ trailName, note }: ReportFields): boolean {
    return (
        isWithinLimit(trailName, MAX_TRAIL_NAME_LENGTH) &&
        isWithinLimit(note ?? '', MAX_NOTE_LENGTH)
    );
}

/** `trailName` must have passed through `cleanSingleLine`. */
export function getTrailNameError(trailName: string): string | undefined {
    if (isBlank(trailName)) return 'Enter a trail name';
    return getLengthError(countCodePoints(trailName), MAX_TRAIL_NAME_LENGTH);
}

function getDateError(date: CalendarDate, today: CalendarDate): string | undefined {
    if (!isCalendarDate(date)) return 'Choose a date';
    return date > today ? 'The date can’t be in the future' : undefined;
}

/**
 * `storedDate` is the date of the report being edited. It stays valid even when it is later than
 * `today`, as it can be after a time zone change.
 */
export function validateDraft(
    draft: ReportDraft,
    today: CalendarDate,
    storedDate: CalendarDate | null = null,
): DraftValidation {
    const { trailName, date, condition, note } = cleanDraft(draft);
    const lengths = { trailName: countCodePoints(trailName), note: countCodePoints(note) };

    const errors: DraftErrors = {
        trailName: getTrailNameError(trailName),
        date: date === storedDate ? undefined : getDateError(date, today),
        condition: condition === null ? 'Choose a condition' : undefined,
        note: getLengthError(lengths.note, MAX_NOTE_LENGTH),
    };
    const isValid = condition !== null && !Object.values(errors).some(Boolean);
    const fields = isValid
        ? { trailName, date, condition, note: isBlank(note) ? null : note }
        : null;
    return { errors, lengths, fields };
}
