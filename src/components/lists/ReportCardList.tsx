/** Swipeable report cards under month headings. */

import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Report, ReportList } from '../../models';
import { gap, palette } from '../../theme';
import { formatDate, isInSameMonth } from '../../utils';
import { Typography } from '../common';
import { ReportCard, type ReportCardProps } from '../reports';
import SwipeToDelete from './SwipeToDelete';
import VirtualList from './VirtualList';

interface ReportCardListProps extends Omit<ReportCardProps, 'report'> {
    reports: ReportList;
    /** Reports whose deletion is being written. */
    deletingIds: readonly string[];
    header: ReactElement | null;
    footer: ReactElement | null;
}

function getReportId(report: Report): string {
    return report.id;
}

export default memo(function ReportCardList({
    reports,
    deletingIds,
    header,
    footer,
    today,
    query,
    isDateFirst,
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
                    <SwipeToDelete
                        itemId={report.id}
                        isDeleting={deletingIds.includes(report.id)}
                        onDelete={onDelete}
                    >
                        <ReportCard
                            report={report}
                            today={today}
                            query={query}
                            isDateFirst={isDateFirst}
                            onOpen={onOpen}
                            onDelete={onDelete}
                        />
                    </SwipeToDelete>
                </View>
            );
        },
        [reports, deletingIds, today, query, isDateFirst, onOpen, onDelete],
    );

    return (
        <VirtualList
            data={reports}
            renderItem={renderReport}
            keyExtractor={getReportId}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            // Matches start in view, which the header would prevent above a keyboard.
            initialScrollIndex={header && query?.words.length ? 0 : undefined}
            testID="report-list"
        />
    );
});

const styles = StyleSheet.create({
    row: { paddingHorizontal: gap.md, paddingBottom: gap.sm },
    monthHeading: { paddingVertical: gap.sm },
});
