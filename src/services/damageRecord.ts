/** The `damage` value: what the journal has lost since the user last dismissed the notice. */

import type { BadRow } from './badRowLog';
import { getFields, readOptionalFields, tryParseJson, type KeyValueStorage } from './storage';

const DAMAGE_KEY = 'damage';
// Keeps the value below the 2 MB that Android can read back.
const MAX_ID_COUNT = 10_000;

export interface Damage {
    /** Ids, so that finding a row again does not count it again. Null if the loss is unknown. */
    reportIds: string[] | null;
}

/** Returns null unless `badRow` is known to be exactly one lost report. */
function getLostReportId({ rowIndex, reason, text }: BadRow): string | null {
    if (rowIndex === null || reason === 'duplicate id') return null;
    const { id } = getFields(tryParseJson(text));
    return typeof id === 'string' && id !== '' ? id : null;
}

export function addDamage(damage: Damage | null, badRows: BadRow[]): Damage | null {
    if (badRows.length === 0 || damage?.reportIds === null) return damage;
    const reportIds = new Set(damage?.reportIds);
    for (const badRow of badRows) {
        const reportId = getLostReportId(badRow);
        if (reportId === null || reportIds.size > MAX_ID_COUNT) return { reportIds: null };
        reportIds.add(reportId);
    }
    return { reportIds: [...reportIds] };
}

export async function readDamage(storage: KeyValueStorage): Promise<Damage | null> {
    const { reportIds } = await readOptionalFields(storage, DAMAGE_KEY);
    return reportIds === null || Array.isArray(reportIds) ? { reportIds } : null;
}

export function writeDamage(storage: KeyValueStorage, damage: Damage | null): Promise<void> {
    return storage.setItem(DAMAGE_KEY, JSON.stringify(damage));
}
