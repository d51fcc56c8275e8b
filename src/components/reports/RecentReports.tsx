/** The Dashboard's newest reports, under a heading that links to the full list. */

import { StyleSheet, View } from 'react-native';

import type { ReportList } from '../../models';
import { gap } from '../../theme';
import { TextButton, Typography } from '../common';
import ReportCard, { type ReportCardProps } from './ReportCard';

const RECENT_REPORT_COUNT = 3;

interface RecentReportsProps extends Omit<ReportCardProps, 'report'> {
    reports: ReportList;
    onSeeAll: () => void;
}

export default function RecentReports({ reports, onSeeAll, ...cardProps }: RecentReportsProps) {
    return (
        <View>
            <View style={styles.header}>
                <Typography variant="label" role="heading" style={styles.heading}>
                    Recent reports
                </Typography>
                <TextButton label="See all" onPress={onSeeAll} />
            </View>
            <View style={styles.cards}>
                {reports.slice(0, RECENT_REPORT_COUNT).map((report) => (
                    <ReportCard key={report.id} report={report} {...cardProps} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: gap.md, marginTop: gap.xs },
    heading: { flex: 1 },
    cards: { gap: gap.sm },
});
