/** Adding, editing and renaming. State, toast and haptic follow only a successful write. */

import {
    applyReportEdit,
    createReport,
    findReport,
    getTrailKey,
    type ReportFields,
} from '../models';
import type { Device } from '../services';
import type { ActionContext } from './actionContext';
import type { Toast } from './journalState';
import { applyAddition, applyEdit, applyRename } from './transitions';

/** Each action resolves to false if a write failed. */
export interface SaveActions {
    /** No stored report may have `reportId`. */
    addReport: (fields: ReportFields, reportId?: string) => Promise<boolean>;
    /** Does nothing if the report has been deleted. */
    updateReport: (reportId: string, fields: ReportFields) => Promise<boolean>;
    /** Includes soft-deleted reports. After a failure, calling it again renames the rest. */
    renameTrail: (trailKey: string, trailName: string) => Promise<boolean>;
}

export function createSaveActions(
    {
        store,
        repository,
        showToast,
        enqueueWrite,
        enqueueWriteWithToast,
        commitReports,
    }: ActionContext,
    device: Pick<Device, 'createId' | 'playHaptic'>,
): SaveActions {
    function notifySuccess(toast: Toast): void {
        showToast(toast);
        // A failed haptic must not fail the save.
        device.playHaptic().catch(() => undefined);
    }

    function addReport(fields: ReportFields, reportId?: string): Promise<boolean> {
        return enqueueWriteWithToast(async () => {
            const id = reportId ?? device.createId();
            await commitReports(
                [createReport(id, fields, repository.createTimestamp())],
                applyAddition,
            );
            notifySuccess('saved');
        });
    }

    function updateReport(reportId: string, fields: ReportFields): Promise<boolean> {
        return enqueueWriteWithToast(async () => {
            const report = findReport(store.getState().reports, reportId);
            if (!report) return;
            const editedReport = applyReportEdit(report, fields, repository.createTimestamp());
            await commitReports([editedReport], applyEdit);
            notifySuccess('saved');
        });
    }

    function renameTrail(trailKey: string, trailName: string): Promise<boolean> {
        return enqueueWrite(async () => {
            const newKey = getTrailKey(trailName);
            const isMerge =
                newKey !== trailKey &&
                store.getState().reports.some((report) => report.trailKey === newKey);
            const updatedAt = repository.createTimestamp();
            const renamedReports = repository
                .getReports()
                .filter((report) => report.trailKey === trailKey && report.trailName !== trailName)
                .map((report) => ({ ...report, trailName, trailKey: newKey, updatedAt }));
            await commitReports(renamedReports, applyRename);
            notifySuccess(isMerge ? 'merged' : 'renamed');
        });
    }

    return { addReport, updateReport, renameTrail };
}
