/** Permanent removal of soft-deleted reports. */

import type { Report } from '../models';
import type { ActionContext } from './actionContext';

const RETRY_DELAY_MS = 5000;

/** The reports are already hidden, so a failure is retried without notifying the user. */
export async function purgeReports(
    context: ActionContext,
    reports: readonly Report[],
): Promise<void> {
    try {
        await context.enqueueTask(() => context.repository.removeReports(reports));
    } catch {
        setTimeout(() => purgeReports(context, reports), RETRY_DELAY_MS);
    }
}
