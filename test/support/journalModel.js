/**
 * A reference model of the journal. Each `plan` method returns the rows that an action would
 * write, as { id, trailName, note, isDeleted }.
 */

export function createModelRow({ id, trailName, note, deletedAt }) {
    return { id, trailName, note, isDeleted: deletedAt !== null };
}

export class JournalModel {
    constructor(reports) {
        this.rowsById = new Map(reports.map((report) => [report.id, createModelRow(report)]));
    }

    getRows() {
        return [...this.rowsById.values()];
    }

    applyRows(rows) {
        rows.forEach((row) => this.rowsById.set(row.id, row));
    }

    planChange(id, changes) {
        const row = this.rowsById.get(id);
        return row && !row.isDeleted ? [{ ...row, ...changes }] : [];
    }

    planRename(oldName, trailName) {
        return this.getRows()
            .filter((row) => row.trailName === oldName)
            .map((row) => ({ ...row, trailName }));
    }

    planUndo() {
        return this.getRows()
            .filter((row) => row.isDeleted)
            .map((row) => ({ ...row, isDeleted: false }));
    }

    purgeDeletedRows() {
        this.planUndo().forEach((row) => this.rowsById.delete(row.id));
    }
}
