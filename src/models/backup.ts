/** The rules of backups: what a restore changes, and what the last backup does not hold. */

import type { Report } from './report';
import type { ReportList } from './reportList';

/** The Dashboard's backup icon carries a dot from this many changed reports on. */
export const BACKUP_REMINDER_COUNT = 10;

/** The usable contents of a backup file. */
export interface Backup {
    /** Null if the file does not give it. */
    exportedAt: number | null;
    /** Each id occurs once. */
    reports: ReportList;
    skippedCount: number;
    /** If true, an unknown number of reports is missing beyond `skippedCount`. */
    isDamaged: boolean;
}

export interface RestorePlan {
    reportsToWrite: Report[];
    newCount: number;
    updatedCount: number;
    unchangedCount: number;
}

export interface BackupRecord {
    savedAt: number;
    /** The greatest updatedAt in that backup. Unlike `savedAt`, every later change exceeds it. */
    latestUpdatedAt: number;
    /** Reports restored from other files since then, which keep their earlier updatedAt. */
    restoredIds: string[];
}

/** Merges by id: the greater updatedAt wins, and a tie keeps the stored report. */
export function planRestore(storedReports: readonly Report[], backup: Backup): RestorePlan {
    const storedById = new Map(storedReports.map((report) => [report.id, report]));
    const plan: RestorePlan = {
        reportsToWrite: [],
        newCount: 0,
        updatedCount: 0,
        unchangedCount: 0,
    };
    if (storedById.size === 0) {
        return { ...plan, reportsToWrite: [...backup.reports], newCount: backup.reports.length };
    }
    for (const report of backup.reports) {
        const stored = storedById.get(report.id);
        const newest = stored && stored.updatedAt >= report.updatedAt ? stored : report;
        // To the user, a soft-deleted report is gone, so it comes back as a new one.
        if (!stored || stored.deletedAt !== null) {
            plan.reportsToWrite.push(stored ? { ...newest, deletedAt: null } : report);
            plan.newCount += 1;
        } else if (newest === report) {
            plan.reportsToWrite.push(report);
            plan.updatedCount += 1;
        } else {
            plan.unchangedCount += 1;
        }
    }
    return plan;
}

export function createBackupRecord(savedAt: number, reports: ReportList): BackupRecord {
    const latestUpdatedAt = reports.reduce(
        (latest, report) => Math.max(latest, report.updatedAt),
        0,
    );
    return { savedAt, latestUpdatedAt, restoredIds: [] };
}

export function addRestoredReports(record: BackupRecord, reports: ReportList): BackupRecord {
    const restoredIds = new Set([...record.restoredIds, ...reports.map((report) => report.id)]);
    return { ...record, restoredIds: [...restoredIds] };
}

export function countChangesSinceBackup(reports: ReportList, record: BackupRecord | null): number {
    if (!record) return reports.length;
    const restoredIds = new Set(record.restoredIds);
    return reports.filter(
        (report) => report.updatedAt > record.latestUpdatedAt || restoredIds.has(report.id),
    ).length;
}
