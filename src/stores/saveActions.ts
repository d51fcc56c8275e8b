/** Adding and editing reports. State, toast and haptic follow only a successful write. */

import { applyReportEdit, createReport, findReport, type ReportFields } from '../models';
import type { Device } from '../services';
import type { ActionContext } from './actionContext';
import { applyAddition, applyUpdate } from './journalState';

/** Each action resolves to false if its write failed. */
export interface SaveActions {
    addReport: (fields: ReportFields) => Promise<boolean>;
    /** Does nothing if the report has been deleted. */
    updateReport: (reportId: string, fields: ReportFields) => Promise<boolean>;
}

export function createSaveActions(
    { store, repository, showToast, enqueueUserWrite }: ActionContext,
    device: Pick<Device, 'createId' | 'playHaptic'>,
): SaveActions {
    function notifySaved(): void {
        showToast('saved');
        // A failed haptic must not fail the save.
        device.playHaptic().catch(() => undefined);
    }

    function addReport(fields: ReportFields): Promise<boolean> {
        return enqueueUserWrite(async () => {
            const report = createReport(device.createId(), fields, Date.now());
            await repository.insertReport(report);
            store.setState((state) => applyAddition(state, report));
            notifySaved();
        });
    }

    function updateReport(reportId: string, fields: ReportFields): Promise<boolean> {
        return enqueueUserWrite(async () => {
            const previous = findReport(store.getState().reports, reportId);
            if (!previous) return;
            const next = applyReportEdit(previous, fields, Date.now());
            await repository.replaceReport(previous, next);
            store.setState((state) => applyUpdate(state, previous, next));
            notifySaved();
        });
    }

    return { addReport, updateReport };
}
