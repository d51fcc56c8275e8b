/** A reference model of the journal: the note of every live report, by id. */

export class JournalModel {
    notesById;
    /** Deletions that undo would revert, as { id, note, isRestored }. */
    undoable = [];

    constructor(reports) {
        this.notesById = new Map(reports.map((report) => [report.id, report.note]));
    }

    addReport(id, note) {
        this.notesById.set(id, note);
    }

    updateReport(id, note) {
        if (this.notesById.has(id)) this.notesById.set(id, note);
    }

    deleteReport(id) {
        if (!this.notesById.has(id)) return;
        this.undoable.push({ id, note: this.notesById.get(id), isRestored: false });
        this.notesById.delete(id);
    }

    restoreReport(deletion) {
        if (!deletion.isRestored) this.notesById.set(deletion.id, deletion.note);
        deletion.isRestored = true;
    }
}
