/** Decides which shard each change of a batch belongs to. */

import type { Report } from '../models';
import { createEmptyShard, type ParsedJournal, type Shard } from './shardParser';

// Keeps a shard below the 2 MB that Android can read back, with every name and note at its limit.
export const MAX_REPORTS_PER_SHARD = 1000;

/** Each id may occur once. */
export interface ReportBatch {
    /** Each replaces the stored report with its id, or is added if there is none. */
    reports?: readonly Report[];
    removedIds?: readonly string[];
}

interface ShardBatch {
    replacements: Map<string, Report>;
    removedIds: Set<string>;
    additions: Report[];
}

/**
 * Returns the affected shards in order. A report stays in its shard. New reports fill the first
 * shards with room, and empty shards are appended to `shards` as they are needed.
 */
export function splitBatchByShard(
    { shards, shardsByReportId }: ParsedJournal,
    { reports = [], removedIds = [] }: ReportBatch,
): [Shard, ShardBatch][] {
    const batches = new Map<Shard, ShardBatch>();

    function getShardBatch(shard: Shard): ShardBatch {
        const batch = batches.get(shard) ?? {
            replacements: new Map(),
            removedIds: new Set(),
            additions: [],
        };
        batches.set(shard, batch);
        return batch;
    }

    for (const id of removedIds) {
        const shard = shardsByReportId.get(id);
        if (shard) getShardBatch(shard).removedIds.add(id);
    }
    const newReports: Report[] = [];
    for (const report of reports) {
        const shard = shardsByReportId.get(report.id);
        if (shard) {
            getShardBatch(shard).replacements.set(report.id, report);
        } else {
            newReports.push(report);
        }
    }
    for (let index = 0; newReports.length > 0; index += 1) {
        shards[index] ??= createEmptyShard(index);
        const freeCount = MAX_REPORTS_PER_SHARD - shards[index].reports.length;
        if (freeCount > 0) getShardBatch(shards[index]).additions = newReports.splice(0, freeCount);
    }
    return shards
        .filter((shard) => batches.has(shard))
        .map((shard) => [shard, getShardBatch(shard)]);
}

export function applyBatch(
    reports: Report[],
    { replacements, removedIds, additions }: ShardBatch,
): Report[] {
    return reports
        .filter((report) => !removedIds.has(report.id))
        .map((report) => replacements.get(report.id) ?? report)
        .concat(additions);
}
