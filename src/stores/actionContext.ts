/** What the store's actions share: the state, the repositories and one write queue. */

import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Report } from '../models';
import {
    DraftRepository,
    JournalRepository,
    StorageError,
    wrapStorageErrors,
    type KeyValueStorage,
} from '../services';
import { INITIAL_STATE, type JournalState, type Toast } from './journalState';
import type { Transition } from './transitions';

const SUCCESS_TOAST_TIMEOUT_MS = 2500;
const FAILURE_TOAST_TIMEOUT_MS = 6000;

export interface ActionContext {
    store: StoreApi<JournalState>;
    storage: KeyValueStorage;
    repository: JournalRepository;
    draftRepository: DraftRepository;
    showToast: (toast: Toast) => void;
    /** Runs `task` after every task that was enqueued before it has settled. */
    enqueueTask: <Result>(task: () => Result | Promise<Result>) => Promise<Result>;
    /** A failure sets `failureCause` and resolves to false. The caller's dialog must show it. */
    enqueueWrite: (task: () => Promise<void>) => Promise<boolean>;
    /** Like `enqueueWrite`, but a failure also shows a toast, on whichever screen is open. */
    enqueueWriteWithToast: (task: () => Promise<void>) => Promise<boolean>;
    /** Writes `reports`, then applies `transition` to those written, also after a failure. */
    commitReports: (
        reports: readonly Report[],
        transition: Transition,
        onProgress?: (fraction: number) => void,
    ) => Promise<void>;
}

export function createActionContext(deviceStorage: KeyValueStorage): ActionContext {
    const store = createStore<JournalState>(() => INITIAL_STATE);
    const storage = wrapStorageErrors(deviceStorage);
    const repository = new JournalRepository(storage);
    const mutex = new Mutex();
    let toastTimer: ReturnType<typeof setTimeout> | undefined;

    function showToast(toast: Toast): void {
        store.setState({ toast });
        clearTimeout(toastTimer);
        toastTimer = setTimeout(
            () => store.setState({ toast: null }),
            toast === 'writeFailed' ? FAILURE_TOAST_TIMEOUT_MS : SUCCESS_TOAST_TIMEOUT_MS,
        );
    }

    async function enqueueWrite(task: () => Promise<void>): Promise<boolean> {
        store.setState({ toast: null });
        try {
            await mutex.runExclusive(task);
            return true;
        } catch (error) {
            store.setState({ failureCause: error instanceof StorageError ? 'storage' : 'app' });
            return false;
        }
    }

    async function enqueueWriteWithToast(task: () => Promise<void>): Promise<boolean> {
        const isWritten = await enqueueWrite(task);
        if (!isWritten) showToast('writeFailed');
        return isWritten;
    }

    async function commitReports(
        reports: readonly Report[],
        transition: Transition,
        onProgress?: (fraction: number) => void,
    ): Promise<void> {
        const writtenReports: Report[] = [];
        try {
            await repository.writeBatch({ reports }, (shardReports) => {
                writtenReports.push(...shardReports);
                onProgress?.(writtenReports.length / reports.length);
            });
        } finally {
            if (writtenReports.length > 0) {
                store.setState((state) => transition(state, writtenReports));
            }
        }
    }

    return {
        store,
        storage,
        repository,
        draftRepository: new DraftRepository(storage),
        showToast,
        enqueueTask: (task) => mutex.runExclusive(task),
        enqueueWrite,
        enqueueWriteWithToast,
        commitReports,
    };
}
