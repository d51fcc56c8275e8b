/** Assembles the app's one store from its state and actions. */

import type { StoreApi } from 'zustand/vanilla';

import type { Device } from '../services';
import { createActionContext } from './actionContext';
import { createBackupActions, type BackupActions } from './backupActions';
import { createDeleteActions, type DeleteActions } from './deleteActions';
import { createDraftActions, type DraftActions } from './draftActions';
import type { JournalState } from './journalState';
import { createLoadActions, type LoadActions } from './loadActions';
import { createSaveActions, type SaveActions } from './saveActions';
import { createViewActions, type ViewActions } from './viewActions';

export type JournalActions = LoadActions &
    SaveActions &
    DraftActions &
    DeleteActions &
    ViewActions &
    BackupActions;

export interface JournalStore extends StoreApi<JournalState> {
    actions: JournalActions;
}

export function createJournalStore(device: Omit<Device, 'DatePicker'>): JournalStore {
    const context = createActionContext(device.storage);
    const saveActions = createSaveActions(context, device);
    const actions: JournalActions = {
        ...createLoadActions(context, device),
        ...saveActions,
        ...createDraftActions(context, device, saveActions.addReport),
        ...createDeleteActions(context),
        ...createViewActions(context),
        ...createBackupActions(context, device),
    };
    return { ...context.store, actions };
}
