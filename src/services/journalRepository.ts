/**
 * The stored journal. It mirrors storage in memory, and updates the mirror only after a write
 * has succeeded. Callers must not overlap writes.
 */

import type { Report } from '../models';
import { appendBadRows } from './badRowLog';
import { addDamage, readDamage, writeDamage, type Damage } from './damageRecord';
import { assertSupportedSchema, writeMeta } from './meta';
import { applyBatch, splitBatchByShard, type ReportBatch } from './shardBatch';
import { parseShards, type ParsedJournal } from './shardParser';
import { readShardTexts } from './shardReader';
import { StorageError, type KeyValueStorage } from './storage';

export class JournalRepository {
    private loadedJournal: ParsedJournal | null = null;
    private damage: Damage | null = null;
    private latestTimestamp = 0;

    constructor(private readonly storage: KeyValueStorage) {}

    /** Every write starts here, so a journal that was not read can never be overwritten. */
    private get journal(): ParsedJournal {
        if (!this.loadedJournal) throw new StorageError('loadJournal has not succeeded');
        return this.loadedJournal;
    }

    /** Returns every stored report, soft-deleted ones included. Writes nothing. */
    async loadJournal(): Promise<{ reports: Report[]; damage: Damage | null }> {
        const [, earlierDamage] = await Promise.all([
            assertSupportedSchema(this.storage),
            readDamage(this.storage),
        ]);
        this.loadedJournal = parseShards(await readShardTexts(this.storage));
        this.damage = addDamage(
            earlierDamage,
            this.journal.shards.flatMap((shard) => shard.badRows),
        );
        const reports = this.getReports();
        this.trackTimestamps(reports);
        return { reports, damage: this.damage };
    }

    /** Soft-deleted reports are included. */
    getReports(): Report[] {
        return this.journal.shards.flatMap((shard) => shard.reports);
    }

    /** Later than every timestamp in the journal, even if the system clock was set back. */
    createTimestamp(): number {
        return Math.max(Date.now(), this.latestTimestamp + 1);
    }

    /** The writes that follow a successful load. */
    async runStartupMaintenance(): Promise<void> {
        await this.repairShards();
        await writeMeta(this.storage);
    }

    async dismissDamage(): Promise<void> {
        if (!this.damage) return;
        this.damage = null;
        await writeDamage(this.storage, null);
    }

    /** Writes each affected shard once, in order, and stops at the first failure. */
    async writeBatch(
        batch: ReportBatch,
        onReportsWritten?: (reports: Report[]) => void,
    ): Promise<void> {
        // Every shard is repaired first: a duplicate left elsewhere would remain after a deletion.
        await this.repairShards();
        const { shardsByReportId } = this.journal;
        for (const [shard, shardBatch] of splitBatchByShard(this.journal, batch)) {
            const reports = applyBatch(shard.reports, shardBatch);
            await this.storage.setItem(shard.key, JSON.stringify(reports));
            shard.reports = reports;
            shardBatch.additions.forEach((report) => shardsByReportId.set(report.id, shard));
            shardBatch.removedIds.forEach((id) => shardsByReportId.delete(id));

            const writtenReports = [...shardBatch.replacements.values(), ...shardBatch.additions];
            this.trackTimestamps(writtenReports);
            onReportsWritten?.(writtenReports);
        }
    }

    private trackTimestamps(reports: readonly Report[]): void {
        this.latestTimestamp = reports.reduce(
            (latest, report) => Math.max(latest, report.createdAt, report.updatedAt),
            this.latestTimestamp,
        );
    }

    /** Moves bad rows to the log. Shards are overwritten only once the loss is on record. */
    private async repairShards(): Promise<void> {
        const damagedShards = this.journal.shards.filter(({ badRows }) => badRows.length > 0);
        if (damagedShards.length === 0) return;
        await writeDamage(this.storage, this.damage);
        await appendBadRows(
            this.storage,
            damagedShards.flatMap((shard) => shard.badRows),
        );
        for (const shard of damagedShards) {
            await this.storage.setItem(shard.key, JSON.stringify(shard.reports));
            shard.badRows = [];
        }
    }
}
