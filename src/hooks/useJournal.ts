/** Access to the journal store from React. */

import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { JournalActions, JournalState, JournalStore } from '../stores';

export const JournalStoreContext = createContext<JournalStore | null>(null);

function useJournalStore(): JournalStore {
    const store = use(JournalStoreContext);
    if (!store) throw new Error('JournalStoreContext has no provider');
    return store;
}

/** `selector` must return a stable value. A new array on each call makes React loop. */
export function useJournal<Value>(selector: (state: JournalState) => Value): Value {
    return useStore(useJournalStore(), selector);
}

export function useJournalActions(): JournalActions {
    return useJournalStore().actions;
}
