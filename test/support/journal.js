/** Opens the journal store on a storage double, as a launch of the app does. */

import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createElement } from 'react';

import { createJournalStore } from '../../src/stores';

export function flushPromises() {
    return setImmediate();
}

export function createTestDevice(storage) {
    return {
        storage,
        createId: randomUUID,
        playHaptic: jest.fn(async () => {}),
        saveFile: jest.fn(async () => true),
        pickFile: jest.fn(async () => null),
        DatePicker: (props) => createElement('DatePicker', { ...props, testID: 'date-picker' }),
    };
}

/** `contents` is a string, which is encoded as UTF-8, or a buffer. */
function createPickedFile(contents) {
    const bytes = Buffer.from(contents);
    return { size: bytes.length, text: async () => bytes.toString() };
}

export async function openJournal(storage) {
    const device = createTestDevice(storage);
    const { getState, actions } = createJournalStore(device);
    await actions.openJournal();
    await flushPromises();
    return { ...actions, getState, device };
}

export function previewFile(journal, contents) {
    journal.device.pickFile.mockResolvedValueOnce(createPickedFile(contents));
    return journal.previewRestore();
}

export async function restoreFile(journal, contents) {
    const { backup } = await previewFile(journal, contents);
    return journal.restoreBackup(backup);
}
