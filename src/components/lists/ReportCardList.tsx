/** Swipeable report cards under month headings. */

import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Report, ReportList } from '../../models';
import { gap, palette } from '../../theme';
import { formatDate, isInSameMonth } from '../../utils';
import { Typography } from '../common';
import { ReportCard, type ReportCardProps } from '../reports';
import SwipeToDelete from './SwipeToDelete';
import VirtualList from './VirtualList';

interface ReportCardListProps extends Omit<ReportCardProps, 'report'> {
    reports: ReportList;
    header: ReactElement | null;
}

function getReportId(report: Report): string {
    return report.id;
}

export default memo(function ReportCardList({
    reports,
    header,
    today,
    onOpen,
    onDelete,
}: ReportCardListProps) {
    const renderReport = useCallback(
        ({ item: report, index }: ListRenderItemInfo<Report>) => {
            const isFirstOfMonth =
                index === 0 || !isInSameMonth(report.date, reports[index - 1].date);
            return (
                <View style={styles.row}>
                    {isFirstOfMonth && (
                        <Typography
                            variant="captionBold"
                            color={palette.textMuted}
                            role="heading"
                            style={styles.monthHeading}
                        >
                            {formatDate(report.date, 'month')}
                        </Typography>
                    )}
                    <SwipeToDelete item={report} onDelete={onDelete}>
                        <ReportCard
                            report={report}
                            today={today}
                            onOpen={onOpen}
                            onDelete={onDelete}
                        />
                    </SwipeToDelete>
                </View>
            );
        },
        [reports, today, onOpen, onDelete],
    );

    return (
        // Placed here rather than in App, so that launch does not load the gesture library.
        <GestureHandlerRootView>
            <VirtualList
                data={reports}
                renderItem={renderReport}
                keyExtractor={getReportId}
                ListHeaderComponent={header}
                testID="report-list"
            />
        </GestureHandlerRootView>
    );
});

const styles = StyleSheet.create({
    row: { paddingHorizontal: gap.md, paddingBottom: gap.sm },
    monthHeading: { paddingVertical: gap.sm },
});
