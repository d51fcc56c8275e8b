/**
 * The `draft` value. It has its own write queue and never rejects, so that it cannot delay or
 * block the journal.
 */

import { Mutex } from 'async-mutex';

import { isCondition, type ReportDraft } from '../models';
import { isCalendarDate } from '../utils';
import { getFields, readOptionalFields, type KeyValueStorage } from './storage';

const DRAFT_KEY = 'draft';

interface StoredDraft {
    /** The id that the report will have. If that report exists, the draft has been saved. */
    reportId: string;
    values: ReportDraft;
}

function parseDraft({ reportId, values }: Record<string, unknown>): StoredDraft | null {
    const { trailName, date, condition, note } = getFields(values);
    const isValid =
        typeof reportId === 'string' &&
        reportId !== '' &&
        typeof trailName === 'string' &&
        typeof date === 'string' &&
        isCalendarDate(date) &&
        (condition === null || isCondition(condition)) &&
        typeof note === 'string';
    return isValid ? { reportId, values: { trailName, date, condition, note } } : null;
}

export class DraftRepository {
    private readonly mutex = new Mutex();
    /** Undefined after a failed write, which may have taken effect. */
    private storedText: string | undefined = 'null';
    private storedReportIds: string[] = [];

    constructor(private readonly storage: KeyValueStorage) {}

    async readDraft(): Promise<StoredDraft | null> {
        const draft = parseDraft(await readOptionalFields(this.storage, DRAFT_KEY));
        this.markAsStored(draft);
        return draft;
    }

    /** Does nothing if `draft` is already stored. */
    writeDraft(draft: StoredDraft | null): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const text = JSON.stringify(draft);
            if (text === this.storedText) return;
            if (draft) this.storedReportIds.push(draft.reportId);
            try {
                await this.storage.setItem(DRAFT_KEY, text);
                this.markAsStored(draft);
            } catch {
                this.storedText = undefined;
            }
        });
    }

    /** True while storage may still hold the draft of the report with `reportId`. */
    hasDraftOf(reportId: string): boolean {
        return this.storedReportIds.includes(reportId);
    }

    private markAsStored(draft: StoredDraft | null): void {
        this.storedText = JSON.stringify(draft);
        this.storedReportIds = draft ? [draft.reportId] : [];
    }
}
