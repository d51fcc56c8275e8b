/** The report form over a draft that the caller owns: its validity, and which errors show. */

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { validateDraft, type DraftField, type DraftValidation, type ReportDraft } from '../models';
import type { CalendarDate } from '../utils';

interface ReportFormOptions {
    draft: ReportDraft;
    today: CalendarDate;
    /** The date of the report being edited. */
    storedDate?: CalendarDate;
    /** True while a write is pending. */
    isLocked: boolean;
    onChange: (draft: ReportDraft) => void;
}

export interface ReportFormState
    extends
        Pick<ReportFormOptions, 'draft' | 'today' | 'isLocked'>,
        Pick<DraftValidation, 'lengths' | 'fields'> {
    /** Undefined when the draft is valid. */
    firstError: string | undefined;
    getVisibleError: (field: DraftField) => string | undefined;
    updateDraft: (changes: Partial<ReportDraft>) => void;
    /** Marks fields as left or skipped, so that an empty one shows its error. */
    touchFields: (...fields: DraftField[]) => void;
    resetTouchedFields: () => void;
    /** Shows every error, and increments `revealCount` so that the form scrolls to the first. */
    revealErrors: () => void;
    revealCount: number;
}

export function useReportForm({
    draft,
    today,
    storedDate,
    isLocked,
    onChange,
}: ReportFormOptions): ReportFormState {
    const navigation = useNavigation();
    const [touchedFields, setTouchedFields] = useState<ReadonlySet<DraftField>>(new Set());
    const [revealCount, setRevealCount] = useState(0);
    const { errors, lengths, fields } = validateDraft(draft, today, storedDate);

    function touchFields(...newFields: DraftField[]): void {
        // Leaving the screen blurs its input, which does not count as leaving the field.
        if (!navigation.isFocused()) return;
        setTouchedFields((current) => new Set([...current, ...newFields]));
    }

    function revealErrors(): void {
        touchFields('trailName', 'condition');
        setRevealCount(revealCount + 1);
    }

    function getVisibleError(field: DraftField): string | undefined {
        const hasValue = Boolean(draft[field]?.trim());
        return hasValue || touchedFields.has(field) ? errors[field] : undefined;
    }

    return {
        draft,
        today,
        isLocked,
        lengths,
        fields,
        firstError: Object.values(errors).find(Boolean),
        getVisibleError,
        updateDraft: (changes) => onChange({ ...draft, ...changes }),
        touchFields,
        resetTouchedFields: () => setTouchedFields(new Set()),
        revealErrors,
        revealCount,
    };
}
