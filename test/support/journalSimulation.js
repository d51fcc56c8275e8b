/** Runs the real store beside the reference model, on storage whose writes the test settles. */

import { isDeepStrictEqual } from 'node:util';

import { createJournalStore } from '../../src/stores';
import { createTestDevice, flushPromises } from './journal';
import { createModelRow, JournalModel } from './journalModel';
import { createMemoryStorage } from './memoryStorage';
import { buildFields } from './reports';

export class JournalSimulation {
    pendingWrites = [];
    /** Actions that have not resolved yet, oldest first, as { planRows, isSuccessful }. */
    pendingActions = [];
    /** The notes of drafts that were discarded, and of every report that was ever stored. */
    finishedNotes = new Set();
    unfinishedUndo = null;
    sequenceNumber = 0;

    constructor(shardsByKey) {
        this.disk = createMemoryStorage(shardsByKey);
        this.model = new JournalModel(Object.values(shardsByKey).flat());
    }

    async launchApp() {
        const setItem = (key, value) =>
            new Promise((resolve, reject) =>
                this.pendingWrites.push({ key, value, resolve, reject }),
            );
        const { actions, getState } = createJournalStore(
            createTestDevice({ getItem: this.disk.getItem, setItem }),
        );
        Object.assign(this, { actions, getState });
        actions.openJournal();
        await flushPromises();
    }

    editDraft() {
        const note = this.getState().draft?.note ?? this.createUniqueText();
        this.actions.setDraft(buildFields({ trailName: this.createUniqueText(), note }));
        this.actions.persistDraft();
    }

    saveDraft() {
        const { draft, draftReportId, isDraftLocked } = this.getState();
        if (!draft || isDraftLocked) return;
        const row = createModelRow({ ...draft, id: draftReportId, deletedAt: null });
        this.trackAction(this.actions.saveDraft(draft), () => [row]);
    }

    discardDraft() {
        const { draft, isDraftLocked } = this.getState();
        if (!draft || isDraftLocked) return;
        this.hasDraftWriteFailed = false;
        this.actions.discardDraft().then(() => {
            // Storage that rejects the write necessarily keeps the draft.
            if (!this.hasDraftWriteFailed) this.finishedNotes.add(draft.note);
        });
    }

    updateReport(report) {
        const changes = { trailName: report.trailName, note: this.createUniqueText() };
        const fields = buildFields({ ...changes, date: `2026-05-1${this.sequenceNumber % 10}` });
        this.trackAction(this.actions.updateReport(report.id, fields), () =>
            this.model.planChange(report.id, changes),
        );
    }

    deleteReport({ id }) {
        if (this.getState().deletingIds.includes(id)) return;
        this.trackAction(this.actions.deleteReport(id), () =>
            this.model.planChange(id, { isDeleted: true }),
        );
    }

    renameTrail({ trailKey, trailName }) {
        const newName = this.createUniqueText();
        this.trackAction(this.actions.renameTrail(trailKey, newName), () =>
            this.model.planRename(trailName, newName),
        );
    }

    undoDeletions() {
        if (this.getState().undoableReports.length === 0) return;
        const undo = this.actions.undoDeletions();
        this.unfinishedUndo = undo;
        undo.then((isSuccessful) => {
            if (isSuccessful && this.unfinishedUndo === undo) this.unfinishedUndo = null;
        });
        this.trackAction(undo, () => this.model.planUndo());
    }

    closeUndoWindow() {
        if (!this.unfinishedUndo) this.model.purgeDeletedRows();
        this.actions.closeUndoWindow();
    }

    async killBeforeWrite() {
        // A write that was never acknowledged may have happened or not.
        this.applyRows(this.keepStoredRows(this.pendingActions[0]?.planRows() ?? []));
        this.model.purgeDeletedRows();
        Object.assign(this, { pendingActions: [], pendingWrites: [], unfinishedUndo: null });
        jest.clearAllTimers();
        await this.launchApp();
    }

    /** The pending writes reach the disk, but the app never learns of it. */
    async killAfterWrite() {
        for (const { key, value } of this.pendingWrites) this.disk.values.set(key, value);
        await this.killBeforeWrite();
    }

    /** Settling writes out of order exposes any that overlap. */
    async settleWrite({ isSuccessful, isNewestFirst }) {
        const write = isNewestFirst ? this.pendingWrites.pop() : this.pendingWrites.shift();
        if (write && isSuccessful) {
            this.disk.values.set(write.key, write.value);
            write.resolve();
        } else if (write) {
            this.hasDraftWriteFailed ||= write.key === 'draft';
            write.reject(new Error('injected write failure'));
        }
        await this.applyResolvedActions();
    }

    async applyResolvedActions() {
        await flushPromises();
        while (this.pendingActions[0]?.isSuccessful !== undefined) {
            const { isSuccessful, planRows } = this.pendingActions.shift();
            const rows = planRows();
            if (isSuccessful) {
                this.applyRows(rows);
            } else if (rows.length > 1) {
                // An undo or a rename can fail part-way.
                this.applyRows(this.keepStoredRows(rows));
            }
        }
    }

    applyRows(rows) {
        this.model.applyRows(rows);
        rows.forEach((row) => this.finishedNotes.add(row.note));
    }

    keepStoredRows(rows) {
        const storedReports = ['reports', 'reports.1'].flatMap(
            (key) => this.disk.readJson(key) ?? [],
        );
        const { rowsById } = new JournalModel(storedReports);
        return rows.filter((row) => isDeepStrictEqual(row, rowsById.get(row.id)));
    }

    trackAction(promise, planRows) {
        const action = { planRows, isSuccessful: undefined };
        this.pendingActions.push(action);
        promise.then((isSuccessful) => {
            action.isSuccessful = isSuccessful;
        });
    }

    createUniqueText() {
        this.sequenceNumber += 1;
        return `text-${this.sequenceNumber}`;
    }
}
