/** The `meta` value, which records the version of the storage format. */

import { getToday, type CalendarDate } from '../utils';
import { getFields, tryParseJson, type KeyValueStorage } from './storage';

const META_KEY = 'meta';
const SCHEMA_VERSION = 1;

interface AppMeta {
    schemaVersion: number;
    lastOpenedDate: CalendarDate;
}

export class UnsupportedSchemaError extends Error {}

/** A missing or corrupt `meta` passes, because every row is validated on its own. */
export async function assertSupportedSchema(storage: KeyValueStorage): Promise<void> {
    const text = await storage.getItem(META_KEY);
    const version = getFields(tryParseJson(text ?? '')).schemaVersion;
    if (typeof version === 'number' && version > SCHEMA_VERSION) {
        throw new UnsupportedSchemaError(`schemaVersion ${version} exceeds ${SCHEMA_VERSION}`);
    }
}

export function writeMeta(storage: KeyValueStorage): Promise<void> {
    const meta: AppMeta = { schemaVersion: SCHEMA_VERSION, lastOpenedDate: getToday() };
    return storage.setItem(META_KEY, JSON.stringify(meta));
}
