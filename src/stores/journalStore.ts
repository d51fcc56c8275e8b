/** Assembles the app's one store from its state and actions. */

import type { StoreApi } from 'zustand/vanilla';

import type { Device } from '../services';
import { createActionContext } from './actionContext';
import { createDeleteActions, type DeleteActions } from './deleteActions';
import type { JournalState } from './journalState';
import { createLoadActions, type LoadActions } from './loadActions';
import { createSaveActions, type SaveActions } from './saveActions';

export interface JournalActions extends LoadActions, SaveActions, DeleteActions {
    setSearchText: (searchText: string) => void;
    clearTrailFilter: () => void;
    /** Makes Reports list one trail, or all if `trailKey` is null, from the top and unsearched. */
    resetReportsView: (trailKey: string | null) => void;
    dismissBadRowNotice: () => void;
}

export interface JournalStore extends StoreApi<JournalState> {
    actions: JournalActions;
}

export function createJournalStore(device: Omit<Device, 'DatePicker'>): JournalStore {
    const context = createActionContext(device.storage);
    const { store } = context;
    const actions: JournalActions = {
        ...createLoadActions(context),
        ...createSaveActions(context, device),
        ...createDeleteActions(context),
        setSearchText: (searchText) => store.setState({ searchText }),
        clearTrailFilter: () => store.setState({ trailFilter: null }),
        resetReportsView: (trailKey) =>
            store.setState((state) => ({
                trailFilter: trailKey,
                searchText: '',
                viewResetCount: state.viewResetCount + 1,
            })),
        dismissBadRowNotice: () => store.setState({ badRowCount: 0 }),
    };
    return { ...store, actions };
}
