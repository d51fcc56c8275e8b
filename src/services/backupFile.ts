/** The backup file's format. Every later release must restore what this one writes. */

import { areFieldsWithinLimits, type Backup, type Report, type ReportList } from '../models';
import { getLocalDate, getLocalTime, isTimestamp } from '../utils';
import type { PickedFile } from './device';
import { parseReport, recoverRows } from './reportRows';
import { getFields, tryParseJson } from './storage';

export const MAX_BACKUP_BYTES = 50_000_000;

const APP_NAME = 'cairnbook';
const BACKUP_SCHEMA_VERSION = 1;
const REPORT_FIELD_COUNT = 9;
// With the form's limits, this bounds the size of a shard.
const MAX_ID_LENGTH = 64;
// Decoding yields it for bytes that are not UTF-8. In a report's own text it is written escaped.
const REPLACEMENT_CHARACTER = '\ufffd';
const BYTE_ORDER_MARK = /^\ufeff/;

export type BackupRefusal = 'unreadable' | 'tooLarge' | 'notBackup' | 'notUtf8' | 'newerVersion';

export function createBackupFileName(exportedAt: number): string {
    const time = getLocalTime(exportedAt).replace(/\D/g, '');
    return `${APP_NAME}-${getLocalDate(exportedAt)}-${time}.json`;
}

export function serializeBackup(reports: ReportList, exportedAt: number): string {
    const contents = { app: APP_NAME, schemaVersion: BACKUP_SCHEMA_VERSION, exportedAt, reports };
    return JSON.stringify(contents).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function dropUnknownFields(report: Report): Report {
    if (Object.keys(report).length === REPORT_FIELD_COUNT) return report;
    const { id, trailName, date, condition, note, trailKey, createdAt, updatedAt } = report;
    return {
        id,
        trailName,
        date,
        condition,
        note,
        trailKey,
        createdAt,
        updatedAt,
        deletedAt: null,
    };
}

/** Returns null for a row that must be skipped. */
function parseRow(row: unknown): Report | null {
    const report = parseReport(row);
    if (typeof report === 'string') return null;
    const isRestorable =
        report.deletedAt === null &&
        report.id.length <= MAX_ID_LENGTH &&
        areFieldsWithinLimits(report) &&
        // New timestamps must exceed every stored one, which an enormous number would prevent.
        isTimestamp(Math.max(report.createdAt, report.updatedAt));
    return isRestorable ? dropUnknownFields(report) : null;
}

/** Of rows with the same id, the one with the greatest updatedAt is kept. */
function parseRows(rows: unknown[]): Report[] {
    const reportsById = new Map<string, Report>();
    for (const row of rows) {
        const report = parseRow(row);
        if (!report) continue;
        const duplicate = reportsById.get(report.id);
        if (!duplicate || report.updatedAt > duplicate.updatedAt) {
            reportsById.set(report.id, report);
        }
    }
    return [...reportsById.values()];
}

/** Returns what remains of the file's fields in `text`, which is not valid JSON. */
function recoverContents(text: string): Record<string, unknown> {
    function findField(name: string): unknown {
        return tryParseJson(new RegExp(`"${name}"\\s*:([^,}]+)[,}]`).exec(text)?.[1] ?? '');
    }

    const reports = text.includes('"trailName"') ? recoverRows(text) : [];
    return {
        app: reports.some(parseRow) ? APP_NAME : findField('app'),
        schemaVersion: findField('schemaVersion'),
        exportedAt: findField('exportedAt'),
        reports,
    };
}

function parseBackup(decodedText: string): Backup | BackupRefusal {
    // JSON forbids a raw NUL, so a row with undecodable bytes is dropped, not restored garbled.
    const text = decodedText.replaceAll(REPLACEMENT_CHARACTER, '\0');
    const contents = tryParseJson(text);
    const { app, schemaVersion, exportedAt, reports } = getFields(
        contents ?? recoverContents(text),
    );
    if (app !== APP_NAME) {
        const isUtf16 = text.includes([...APP_NAME].join('\0'));
        return isUtf16 ? 'notUtf8' : 'notBackup';
    }
    if (Number(schemaVersion) > BACKUP_SCHEMA_VERSION) return 'newerVersion';

    const rows = Array.isArray(reports) ? reports : [];
    const validReports = parseRows(rows);
    return {
        exportedAt: isTimestamp(exportedAt) ? exportedAt : null,
        reports: validReports,
        skippedCount: rows.length - validReports.length,
        isDamaged: contents === undefined || !Array.isArray(reports),
    };
}

export async function readBackup(file: PickedFile): Promise<Backup | BackupRefusal> {
    // Reading loads the whole file.
    if (file.size > MAX_BACKUP_BYTES) return 'tooLarge';
    const text = await file.text().catch(() => null);
    return text === null ? 'unreadable' : parseBackup(text.replace(BYTE_ORDER_MARK, ''));
}
