/** The icon that opens Backup. It carries a dot once enough reports are in no backup. */

import { useMemo } from 'react';

import {
    BACKUP_REMINDER_COUNT,
    countChangesSinceBackup,
    type BackupRecord,
    type ReportList,
} from '../../models';
import { palette } from '../../theme';
import { formatCount } from '../../utils';
import { IconButton } from '../common';

interface BackupButtonProps {
    reports: ReportList;
    lastBackup: BackupRecord | null;
    onPress: () => void;
}

export default function BackupButton({ reports, lastBackup, onPress }: BackupButtonProps) {
    const changeCount = useMemo(
        () => countChangesSinceBackup(reports, lastBackup),
        [reports, lastBackup],
    );
    const isDue = changeCount >= BACKUP_REMINDER_COUNT;
    return (
        <IconButton
            icon="archive-outline"
            label={isDue ? `Backup, ${formatCount(changeCount, 'report')} not backed up` : 'Backup'}
            color={palette.textBody}
            size={22}
            hasDot={isDue}
            onPress={onPress}
            testID="open-backup"
        />
    );
}
