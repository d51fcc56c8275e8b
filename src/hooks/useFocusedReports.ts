/**
 * The report list as of the last time that the screen had focus. A hidden screen therefore does
 * no work after a save, and the Dashboard animates a new total when the user is there to see it.
 */

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { ReportList } from '../models';
import { useJournal } from './useJournal';

export function useFocusedReports(): ReportList {
    const isFocused = useIsFocused();
    const [snapshot, setSnapshot] = useState<ReportList | null>(null);
    const reports = useJournal((state) => (isFocused || !snapshot ? state.reports : snapshot));
    if (reports !== snapshot) setSnapshot(reports);
    return reports;
}
