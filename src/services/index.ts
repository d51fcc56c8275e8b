export type { DatePickerProps, Device } from './device';
export { JournalRepository } from './journalRepository';
export { UnsupportedSchemaError } from './meta';
export type { KeyValueStorage } from './storage';
