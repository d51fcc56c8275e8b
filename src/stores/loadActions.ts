/** Opening the journal, at launch and when the user retries after a failed read. */

import { compareReports } from '../models';
import { UnsupportedSchemaError } from '../services';
import type { ActionContext } from './actionContext';
import { purgeReports } from './purge';

export interface LoadActions {
    openJournal: () => Promise<void>;
}

export function createLoadActions(context: ActionContext): LoadActions {
    const { store, repository, enqueueTask } = context;

    async function loadJournal(): Promise<void> {
        // Never read twice: iOS serves a rejected write from its cache.
        if (store.getState().status === 'ready') return;
        const { reports, badRowCount } = await repository.loadJournal();
        store.setState({
            status: 'ready',
            reports: reports.filter((report) => report.deletedAt === null).sort(compareReports),
            badRowCount,
        });
        void purgeReports(
            context,
            reports.filter((report) => report.deletedAt !== null),
        );
        // A full disk must not fail the load. The next write repeats the repair.
        await repository.runStartupMaintenance().catch(() => undefined);
    }

    async function openJournal(): Promise<void> {
        try {
            await enqueueTask(loadJournal);
        } catch (error) {
            const isUnsupported = error instanceof UnsupportedSchemaError;
            store.setState({ status: isUnsupported ? 'unsupportedSchema' : 'readFailed' });
        }
    }

    return { openJournal };
}
