/** Opens the journal store on a storage double, as a launch of the app does. */

import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createJournalStore } from '../../src/stores';

export function flushPromises() {
    return setImmediate();
}

export function createTestDevice(storage) {
    return {
        storage,
        createId: randomUUID,
        playHaptic: jest.fn(async () => {}),
        DatePicker: () => null,
    };
}

export async function openJournal(storage) {
    const device = createTestDevice(storage);
    const { getState, actions } = createJournalStore(device);
    await actions.openJournal();
    await flushPromises();
    return { ...actions, getState, device };
}
