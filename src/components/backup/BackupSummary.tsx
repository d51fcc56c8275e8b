/** Why to keep a backup, and how much of the journal the last one lacks. */

import { useScreenSize } from '../../hooks';
import { countChangesSinceBackup, type BackupRecord, type ReportList } from '../../models';
import { formatCount, formatRelativeDate, getLocalDate, type CalendarDate } from '../../utils';
import { EmptyState, FactTable } from '../common';

const SAVE_INTRODUCTION = {
    title: 'Keep a copy of your journal',
    description:
        'Your reports live only on this phone. Save them to a file, and keep it somewhere else.',
};
const RESTORE_INTRODUCTION = {
    title: 'Bring your journal back',
    description: 'If you saved a backup on another phone, put the file on this one and restore it.',
};

interface BackupSummaryProps {
    reports: ReportList;
    lastBackup: BackupRecord | null;
    today: CalendarDate;
}

export default function BackupSummary({ reports, lastBackup, today }: BackupSummaryProps) {
    const { isShort } = useScreenSize();
    const facts: Record<string, string> = {
        'In your journal': formatCount(reports.length, 'report'),
        'Last backup': 'Never',
    };
    if (lastBackup) {
        facts['Last backup'] = formatRelativeDate(getLocalDate(lastBackup.savedAt), today, 'short');
        facts['New or changed since'] = formatCount(
            countChangesSinceBackup(reports, lastBackup),
            'report',
        );
    }
    return (
        <EmptyState
            icon={isShort ? undefined : 'archive-outline'}
            {...(reports.length > 0 ? SAVE_INTRODUCTION : RESTORE_INTRODUCTION)}
        >
            <FactTable valuesByLabel={facts} />
        </EmptyState>
    );
}
