/** What the store's actions share: the state, the repository and one write queue. */

import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { JournalRepository, type KeyValueStorage } from '../services';
import { INITIAL_STATE, type JournalState, type Toast } from './journalState';

const TOAST_TIMEOUTS_MS: Record<Toast, number> = { saved: 2500, writeFailed: 6000 };

export interface ActionContext {
    store: StoreApi<JournalState>;
    repository: JournalRepository;
    showToast: (toast: Toast) => void;
    /** Runs `task` after every task that was enqueued before it has settled. */
    enqueueTask: (task: () => Promise<void>) => Promise<void>;
    /** Enqueues a write that the user requested. A failure shows a toast and resolves to false. */
    enqueueUserWrite: (task: () => Promise<void>) => Promise<boolean>;
}

export function createActionContext(storage: KeyValueStorage): ActionContext {
    const store = createStore<JournalState>(() => INITIAL_STATE);
    const mutex = new Mutex();
    let toastTimer: ReturnType<typeof setTimeout> | undefined;

    function showToast(toast: Toast): void {
        store.setState({ toast });
        clearTimeout(toastTimer);
        toastTimer = setTimeout(() => store.setState({ toast: null }), TOAST_TIMEOUTS_MS[toast]);
    }

    function enqueueTask(task: () => Promise<void>): Promise<void> {
        return mutex.runExclusive(task);
    }

    async function enqueueUserWrite(task: () => Promise<void>): Promise<boolean> {
        store.setState({ toast: null });
        try {
            await enqueueTask(task);
            return true;
        } catch {
            showToast('writeFailed');
            return false;
        }
    }

    return {
        store,
        repository: new JournalRepository(storage),
        showToast,
        enqueueTask,
        enqueueUserWrite,
    };
}
