/** Runs the real store beside the reference model, on storage whose writes the test settles. */

import { createJournalStore } from '../../src/stores';
import { flushPromises } from './journal';
import { JournalModel } from './journalModel';
import { createMemoryStorage } from './memoryStorage';
import { buildFields } from './reports';

export class JournalSimulation {
    pendingWrites = [];
    /**
     * Actions that have not resolved yet, oldest first. Each has `effects`: model changes as
     * { id, note, apply }, where `note` is the expected note, or undefined for a deletion.
     */
    pendingActions = [];
    reservedIds = [];
    sequenceNumber = 0;

    constructor(reports) {
        this.disk = createMemoryStorage({ reports });
        this.model = new JournalModel(reports);
        this.knownIds = reports.slice(0, 2).map((report) => report.id);
    }

    getActualEntries() {
        return this.store.getState().reports.map((report) => [report.id, report.note]);
    }

    async launchApp() {
        const setItem = (key, value) =>
            new Promise((resolve, reject) =>
                this.pendingWrites.push({ key, value, resolve, reject }),
            );
        this.store = createJournalStore({
            storage: { getItem: this.disk.getItem, setItem },
            createId: () => this.reservedIds.shift(),
            playHaptic: async () => {},
        });
        this.store.actions.openJournal();
        await flushPromises();
    }

    addReport() {
        const note = this.createUniqueText();
        const id = this.createUniqueText();
        this.reservedIds.push(id);
        this.knownIds.push(id);
        this.trackAction(this.store.actions.addReport(buildFields({ note })), [
            { id, note, apply: () => this.model.addReport(id, note) },
        ]);
    }

    updateReport(targetIndex) {
        const id = this.knownIds[targetIndex % this.knownIds.length];
        const note = this.createUniqueText();
        const fields = buildFields({ note, date: `2026-05-1${targetIndex % 10}` });
        this.trackAction(this.store.actions.updateReport(id, fields), [
            { id, note, apply: () => this.model.updateReport(id, note) },
        ]);
    }

    deleteReport(targetIndex) {
        const id = this.knownIds[targetIndex % this.knownIds.length];
        this.trackAction(this.store.actions.deleteReport(id), [
            { id, note: undefined, apply: () => this.model.deleteReport(id) },
        ]);
    }

    undoDeletions() {
        const effects = this.model.undoable.map((deletion) => ({
            id: deletion.id,
            note: deletion.note,
            apply: () => this.model.restoreReport(deletion),
        }));
        this.trackAction(this.store.actions.undoDeletions(), effects);
    }

    /** Also fires the retry timers of failed purges. */
    closeUndoWindow() {
        this.model.undoable = [];
        this.store.actions.closeUndoWindow();
        jest.runOnlyPendingTimers();
    }

    async killBeforeWrite() {
        const interruptedAction = this.pendingActions[0];
        this.pendingActions = [];
        this.pendingWrites = [];
        this.reservedIds = [];
        jest.clearAllTimers();
        await this.launchApp();
        if (interruptedAction) this.applyObservedEffects(interruptedAction.effects);
        this.model.undoable = [];
    }

    /** The pending write reaches the disk, but the app never learns of it. */
    async killAfterWrite() {
        for (const { key, value } of this.pendingWrites) this.disk.values.set(key, value);
        await this.killBeforeWrite();
    }

    /** Settles the newest pending write first, which exposes writes that overlap. */
    async settleWrite(isSuccessful) {
        const write = this.pendingWrites.pop();
        if (write && isSuccessful) {
            this.disk.values.set(write.key, write.value);
            write.resolve();
        } else {
            write?.reject(new Error('injected write failure'));
        }
        await this.applyResolvedActions();
    }

    async applyResolvedActions() {
        await flushPromises();
        while (this.pendingActions[0]?.isSuccessful !== undefined) {
            const { isSuccessful, effects } = this.pendingActions.shift();
            if (isSuccessful) {
                effects.forEach((effect) => effect.apply());
            } else if (effects.length > 1) {
                // An undo of several reports can fail partway.
                this.applyObservedEffects(effects);
            }
        }
    }

    /** An effect that was never acknowledged may have happened or not. */
    applyObservedEffects(effects) {
        const actualNotes = new Map(this.getActualEntries());
        for (const effect of effects) {
            if (actualNotes.get(effect.id) === effect.note) effect.apply();
        }
    }

    trackAction(promise, effects) {
        const action = { effects, isSuccessful: undefined };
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
