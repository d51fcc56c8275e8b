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
    /** Null until the user picks a date. It stands for today, also after midnight. */
    date: CalendarDate | null;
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

export const EMPTY_DRAFT: ReportDraft = { trailName: '', date: null, condition: null, note: '' };

export function createDraft({ trailName, date, condition, note }: ReportFields): ReportDraft {
    return { trailName, date, condition, note: note ?? '' };
}

export function areDraftsEqual(first: ReportDraft, second: ReportDraft): boolean {
    return (
        cleanSingleLine(first.trailName) === cleanSingleLine(second.trailName) &&
        first.date === second.date &&
        first.condition === second.condition &&
        cleanText(first.note) === cleanText(second.note)
    );
}

function getLengthError(length: number, maxLength: number): string | undefined {
    const excessLength = length - maxLength;
    return excessLength > 0 ? `${formatCount(excessLength, 'character')} too long` : undefined;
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
    const trailName = cleanSingleLine(draft.trailName);
    const date = draft.date ?? today;
    const { condition } = draft;
    const note = cleanText(draft.note);
    const lengths = { trailName: countCodePoints(trailName), note: countCodePoints(note) };

    const errors: DraftErrors = {
        trailName: isBlank(trailName)
            ? 'Enter a trail name'
            : getLengthError(lengths.trailName, MAX_TRAIL_NAME_LENGTH),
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
