/** What a report card does on every screen: open Edit Report, or delete the report. */

import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ReportCardProps } from '../../components';
import { useJournalActions } from '../../hooks';
import type { StackRoutes } from '../../navigation/routes';

export function useReportCardActions(): Pick<ReportCardProps, 'onOpen' | 'onDelete'> {
    const navigation = useNavigation<NavigationProp<StackRoutes>>();
    const { deleteReport } = useJournalActions();
    const openReport = useCallback(
        (reportId: string) => navigation.navigate('EditReport', { reportId }),
        [navigation],
    );
    return { onOpen: openReport, onDelete: deleteReport };
}
