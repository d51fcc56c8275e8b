/** The one owner of Add Report's draft, which is kept whole or discarded whole. */

import type { ReportDraft, ReportFields } from '../models';
import type { Device } from '../services';
import type { ActionContext } from './actionContext';
import type { SaveActions } from './saveActions';

// Keeps writes off the path of a keystroke.
const PERSIST_DELAY_MS = 500;

export interface DraftActions {
    /** Sets the name that Add Report shows while there is no draft. */
    prefillTrailName: (trailName: string) => void;
    /** Null means that the form is as it opened. Does nothing while the draft is locked. */
    setDraft: (draft: ReportDraft | null) => void;
    /** Stores the draft without waiting for a pause in typing. */
    persistDraft: () => Promise<void>;
    /** Resolves to false, and keeps the draft, if the report was not written. */
    saveDraft: (fields: ReportFields) => Promise<boolean>;
    discardDraft: () => Promise<void>;
}

export function createDraftActions(
    { store, draftRepository }: ActionContext,
    { createId }: Pick<Device, 'createId'>,
    addReport: SaveActions['addReport'],
): DraftActions {
    let persistTimer: ReturnType<typeof setTimeout> | undefined;
    // Keeps a move to the background from storing a draft whose removal is being written.
    let isDiscarding = false;

    function setDraft(draft: ReportDraft | null): void {
        if (store.getState().isDraftLocked) return;
        store.setState({ draft });
        clearTimeout(persistTimer);
        persistTimer = setTimeout(persistDraft, PERSIST_DELAY_MS);
    }

    function persistDraft(): Promise<void> {
        clearTimeout(persistTimer);
        const { draft, draftReportId } = store.getState();
        return draftRepository.writeDraft(
            draft && !isDiscarding ? { reportId: draftReportId, values: draft } : null,
        );
    }

    /** Locks the draft during `task`, and replaces it with a blank form if `task` succeeds. */
    async function finishDraft(task: () => Promise<boolean>): Promise<boolean> {
        if (store.getState().isDraftLocked) return false;
        store.setState({ isDraftLocked: true });
        const isFinished = await task();
        if (isFinished) store.setState({ draft: null, draftReportId: createId() });
        store.setState({ isDraftLocked: false });
        void persistDraft();
        return isFinished;
    }

    function saveDraft(fields: ReportFields): Promise<boolean> {
        // The report takes the draft's id, so one write both saves it and retires the stored draft.
        return finishDraft(() => addReport(fields, store.getState().draftReportId));
    }

    async function discardDraft(): Promise<void> {
        // Storage is cleared before the form is, so that a kill cannot bring the draft back.
        await finishDraft(async () => {
            isDiscarding = true;
            await persistDraft();
            isDiscarding = false;
            store.setState({ prefilledTrailName: '' });
            return true;
        });
    }

    return {
        prefillTrailName: (prefilledTrailName) => store.setState({ prefilledTrailName }),
        setDraft,
        persistDraft,
        saveDraft,
        discardDraft,
    };
}
