/** The store's notices. Every screen renders this, and only the focused one shows them. */

import { useIsFocused } from '@react-navigation/native';

import { Notice } from '../../components';
import { useJournal, useJournalActions } from '../../hooks';
import type { Report } from '../../models';
import { formatRelativeDate, getToday } from '../../utils';
import { useFailureMessage } from './useFailureMessage';

const SUCCESS_MESSAGES = {
    saved: 'Report saved',
    renamed: 'Trail renamed',
    merged: 'Trails merged',
    backupSaved: 'Backup saved',
    restored: 'Backup restored',
};

function describeDeletion(reports: readonly Report[]): { message: string; detail: string } {
    if (reports.length > 1) {
        const namesByKey = new Map(reports.map((report) => [report.trailKey, report.trailName]));
        return {
            message: `${reports.length} reports deleted`,
            detail: [...namesByKey.values()].join(', '),
        };
    }
    const { trailName, date } = reports[0];
    return {
        message: 'Report deleted',
        detail: `${trailName} · ${formatRelativeDate(date, getToday(), 'short')}`,
    };
}

interface JournalNoticesProps {
    /** Keeps the failure message in view, where a toast would time out. */
    hasFailedWrite?: boolean;
}

export default function JournalNotices({ hasFailedWrite }: JournalNoticesProps) {
    const isFocused = useIsFocused();
    const toast = useJournal((state) => state.toast);
    const undoableReports = useJournal((state) => state.undoableReports);
    const failureMessage = useFailureMessage();
    const { undoDeletions } = useJournalActions();

    if (!isFocused) return null;
    return (
        <>
            {(hasFailedWrite || toast === 'writeFailed') && (
                <Notice type="error" message={failureMessage} />
            )}
            {toast && toast !== 'writeFailed' && (
                <Notice type="success" message={SUCCESS_MESSAGES[toast]} />
            )}
            {undoableReports.length > 0 && (
                <Notice
                    type="deletion"
                    {...describeDeletion(undoableReports)}
                    action={{ label: 'Undo', onPress: undoDeletions }}
                />
            )}
        </>
    );
}
