/** Turns the stored text of the report arrays into valid reports and bad rows. */

import type { Report } from '../models';
import type { BadRow } from './badRowLog';
import { parseReport, recoverRows } from './reportRows';
import { getShardKey, tryParseJson } from './storage';

/** One stored array of reports. */
export interface Shard {
    key: string;
    reports: Report[];
    /** Invalid content that is still stored under `key`. */
    badRows: BadRow[];
}

export interface ParsedJournal {
    shards: Shard[];
    shardsByReportId: Map<string, Shard>;
}

export function createEmptyShard(shardIndex: number): Shard {
    return { key: getShardKey('reports', shardIndex), reports: [], badRows: [] };
}

/** Adds the id of each valid row to `shardsByReportId`. */
function parseShard(
    storedText: string | null,
    shardIndex: number,
    shardsByReportId: Map<string, Shard>,
): Shard {
    const shard = createEmptyShard(shardIndex);
    const sourceKey = shard.key;

    const text = storedText ?? '';
    const parsedValue = tryParseJson(text);
    const isArray = Array.isArray(parsedValue);
    if (!isArray) {
        const reason = storedText === null ? 'missing shard' : 'not a JSON array';
        shard.badRows.push({ sourceKey, rowIndex: null, reason, text });
    }

    const rows: unknown[] = isArray ? parsedValue : recoverRows(text);
    rows.forEach((row, rowIndex) => {
        const report = parseReport(row);
        if (typeof report === 'string' || shardsByReportId.has(report.id)) {
            const reason = typeof report === 'string' ? report : 'duplicate id';
            shard.badRows.push({ sourceKey, rowIndex, reason, text: JSON.stringify(row) });
            return;
        }
        shardsByReportId.set(report.id, shard);
        shard.reports.push(report);
    });
    return shard;
}

/** `texts[i]` is the stored value of shard `i`, or null if that is missing. */
export function parseShards(texts: (string | null)[]): ParsedJournal {
    const shardsByReportId = new Map<string, Shard>();
    const shards = texts.map((text, shardIndex) => parseShard(text, shardIndex, shardsByReportId));
    return { shards, shardsByReportId };
}
