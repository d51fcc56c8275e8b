/**
 * The stored journal. It mirrors storage in memory, and updates the mirror only after a write
 * has succeeded. Callers must not overlap writes.
 */

import type { Report } from '../models';
import { appendBadRows } from './badRowLog';
import { assertSupportedSchema, writeMeta } from './meta';
import { createEmptyShard, parseShards, type Shard } from './shardParser';
import { readShardTexts } from './shardReader';
import type { KeyValueStorage } from './storage';

// Keeps a shard below the 2 MB that Android can read back, with every name and note at its limit.
export const MAX_REPORTS_PER_SHARD = 1000;

export class JournalRepository {
    private shards: Shard[] = [];

    constructor(private readonly storage: KeyValueStorage) {}

    /** Returns every stored report, soft-deleted ones included. Writes nothing. */
    async loadJournal(): Promise<{ reports: Report[]; badRowCount: number }> {
        await assertSupportedSchema(this.storage);
        this.shards = parseShards(await readShardTexts(this.storage));
        return {
            reports: this.shards.flatMap((shard) => shard.reports),
            badRowCount: this.shards.flatMap((shard) => shard.badRows).length,
        };
    }

    /** The writes that follow a successful load. */
    async runStartupMaintenance(): Promise<void> {
        await this.repairShards();
        await writeMeta(this.storage);
    }

    async insertReport(report: Report): Promise<void> {
        let shard = this.shards.find(({ reports }) => reports.length < MAX_REPORTS_PER_SHARD);
        if (!shard) {
            shard = createEmptyShard(this.shards.length);
            this.shards.push(shard);
        }
        await this.commitShard(shard, [...shard.reports, report]);
    }

    /** `previous` must be the stored object itself. The report stays in its shard. */
    async replaceReport(previous: Report, next: Report): Promise<void> {
        const shard = this.findShard(previous);
        if (!shard) throw new Error(`previous is not the stored version of report ${previous.id}`);
        await this.commitShard(
            shard,
            shard.reports.map((report) => (report === previous ? next : report)),
        );
    }

    /** Compares by identity, so a report that was replaced in the meantime is kept. */
    async removeReports(reports: readonly Report[]): Promise<void> {
        const affectedShards = new Set(reports.flatMap((report) => this.findShard(report) ?? []));
        for (const shard of affectedShards) {
            await this.commitShard(
                shard,
                shard.reports.filter((report) => !reports.includes(report)),
            );
        }
    }

    /** False once `report` has been replaced or removed. */
    isStoredVersion(report: Report): boolean {
        return this.findShard(report) !== undefined;
    }

    private findShard(report: Report): Shard | undefined {
        return this.shards.find((shard) => shard.reports.includes(report));
    }

    private async commitShard(shard: Shard, reports: Report[]): Promise<void> {
        // Every shard is repaired first: a duplicate left elsewhere would remain after a deletion.
        await this.repairShards();
        await this.writeShard(shard, reports);
    }

    /** Moves bad rows to the log. A shard is overwritten only after the log holds its bad rows. */
    private async repairShards(): Promise<void> {
        for (const shard of this.shards.filter(({ badRows }) => badRows.length > 0)) {
            await appendBadRows(this.storage, shard.badRows);
            await this.writeShard(shard, shard.reports);
            shard.badRows = [];
        }
    }

    private async writeShard(shard: Shard, reports: Report[]): Promise<void> {
        await this.storage.setItem(shard.key, JSON.stringify(reports));
        shard.reports = reports;
    }
}
