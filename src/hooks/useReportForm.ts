/** The state of the report form: its draft, which errors are shown, and submission. */

import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import {
    areDraftsEqual,
    validateDraft,
    type DraftField,
    type DraftValidation,
    type ReportDraft,
    type ReportFields,
} from '../models';
import { getToday, type CalendarDate } from '../utils';
import { useToday } from './useToday';

export interface ReportFormState {
    draft: ReportDraft;
    today: CalendarDate;
    lengths: DraftValidation['lengths'];
    /** Undefined when the draft is valid. */
    firstError: string | undefined;
    isDirty: boolean;
    getVisibleError: (field: DraftField) => string | undefined;
    updateDraft: (changes: Partial<ReportDraft>) => void;
    /** Marks fields as left or skipped, so that an empty one shows its error. */
    touchFields: (...fields: DraftField[]) => void;
    /** Shows every error, and increments `revealCount` so that the form scrolls to the first. */
    revealErrors: () => void;
    revealCount: number;
    resetForm: () => void;
    /** Calls `onSubmit` if the draft is valid and no submission is in progress. */
    submitForm: (onSubmit: (fields: ReportFields) => Promise<void>) => Promise<void>;
}

export function useReportForm(initialDraft: ReportDraft): ReportFormState {
    const navigation = useNavigation();
    const today = useToday();
    const [draft, setDraft] = useState(initialDraft);
    const [touchedFields, setTouchedFields] = useState<ReadonlySet<DraftField>>(new Set());
    const [revealCount, setRevealCount] = useState(0);
    // A ref, because the second tap of a double tap can arrive before the next render.
    const isSubmitting = useRef(false);
    const { errors, lengths } = validateDraft(draft, today, initialDraft.date);

    const updateDraft = useCallback((changes: Partial<ReportDraft>) => {
        setDraft((current) => ({ ...current, ...changes }));
    }, []);

    function resetForm(): void {
        setDraft(initialDraft);
        setTouchedFields(new Set());
        setRevealCount(0);
    }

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

    async function submitForm(onSubmit: (fields: ReportFields) => Promise<void>): Promise<void> {
        // Validated again, because the date or the time zone can change after a render.
        const validFields = validateDraft(draft, getToday(), initialDraft.date).fields;
        if (!validFields || isSubmitting.current) return;
        isSubmitting.current = true;
        try {
            await onSubmit(validFields);
        } finally {
            isSubmitting.current = false;
        }
    }

    return {
        draft,
        today,
        lengths,
        firstError: Object.values(errors).find(Boolean),
        isDirty: !areDraftsEqual(draft, initialDraft),
        getVisibleError,
        updateDraft,
        touchFields,
        revealErrors,
        revealCount,
        resetForm,
        submitForm,
    };
}
