/** The store's notices. Every screen renders this, and only the focused one shows them. */

import { useIsFocused } from '@react-navigation/native';

import { Notice } from '../components';
import { useJournal, useJournalActions } from '../hooks';
import { formatCount } from '../utils';

const TOASTS = {
    saved: { type: 'success', message: 'Report saved' },
    writeFailed: { type: 'error', message: "Couldn't save — storage unavailable" },
} as const;

export default function JournalNotices() {
    const isFocused = useIsFocused();
    const toast = useJournal((state) => state.toast);
    const deletedCount = useJournal((state) => state.undoableReports.length);
    const badRowCount = useJournal((state) => state.badRowCount);
    const { dismissBadRowNotice, undoDeletions } = useJournalActions();

    if (!isFocused) return null;
    return (
        <>
            {badRowCount > 0 && (
                <Notice
                    type="error"
                    message={`${formatCount(badRowCount, 'damaged record')} set aside. The rest of your journal is here.`}
                    action={{ label: 'OK', onPress: dismissBadRowNotice }}
                />
            )}
            {toast && <Notice {...TOASTS[toast]} />}
            {deletedCount > 0 && (
                <Notice
                    type="deletion"
                    message={
                        deletedCount === 1 ? 'Report deleted' : `${deletedCount} reports deleted`
                    }
                    action={{ label: 'Undo', onPress: undoDeletions }}
                />
            )}
        </>
    );
}
