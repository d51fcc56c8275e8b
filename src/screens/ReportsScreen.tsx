/** Every report by date, narrowed by the search and the filters. Also a trail's history. */

import { useCallback, useMemo } from 'react';

import {
    EmptyState,
    FilterChips,
    FilterOfferChip,
    ReportCardList,
    ScreenLayout,
    SearchField,
    YearStrip,
} from '../components';
import { useFocusedJournal, useJournalActions, useSearchIndexing, useToday } from '../hooks';
import { formatSubsetCount } from '../utils';
import {
    JournalNotices,
    LogReportButton,
    NoReportMatches,
    RenameTrailButton,
    useFilteredReports,
    useReportCardActions,
} from './parts';

export default function ReportsScreen() {
    const reports = useFocusedJournal((state) => state.reports);
    const filter = useFocusedJournal((state) => state.filter);
    const deletingIds = useFocusedJournal((state) => state.deletingIds);
    const viewResetCount = useFocusedJournal((state) => state.viewResetCount);
    const { updateFilter, resetReportsView } = useJournalActions();
    const cardActions = useReportCardActions();
    const today = useToday();

    const { searchText, query, trailReports, matches, offered } = useFilteredReports(
        reports,
        filter,
    );
    const startIndexing = useSearchIndexing(trailReports);
    const { trailKey, monthIndex } = filter;
    const trailName = trailKey === null ? undefined : trailReports.at(0)?.trailName;

    const selectMonth = useCallback(
        (index: number | null) => updateFilter({ monthIndex: index }),
        [updateFilter],
    );
    const yearStrip = useMemo(
        () =>
            trailName ? (
                <YearStrip
                    trailReports={trailReports}
                    today={today}
                    selectedMonthIndex={monthIndex}
                    onSelectMonth={selectMonth}
                />
            ) : null,
        [trailName, trailReports, today, monthIndex, selectMonth],
    );

    if (reports.length === 0) {
        return (
            <ScreenLayout
                title="Reports"
                notices={<JournalNotices />}
                mainAction={<LogReportButton />}
            >
                <EmptyState
                    icon="journal-outline"
                    title="Your logbook is empty"
                    description="Each report you log lands here, newest first."
                />
            </ScreenLayout>
        );
    }

    const noMatches = <NoReportMatches allReports={reports} searchText={searchText} />;
    // The tiles stay when a month has no matches. If nothing else narrows the list, they say why.
    const hasSelectedTile = yearStrip !== null && monthIndex !== null;
    const isNarrowedFurther = query.words.length > 0 || filter.condition !== null;

    return (
        <ScreenLayout
            title="Reports"
            subtitle={formatSubsetCount(matches.length, reports.length, 'report')}
            notices={<JournalNotices />}
            mainAction={trailName && <LogReportButton trailName={trailName} />}
        >
            <SearchField
                label="Search reports"
                placeholder="Search trails and notes"
                value={filter.text}
                onFocus={startIndexing}
                onChangeText={(text) => updateFilter({ text })}
            />
            <FilterChips
                filter={filter}
                trailName={trailName}
                onChange={resetReportsView}
                trailingControl={
                    trailKey !== null && (
                        <RenameTrailButton allReports={reports} trailKey={trailKey} />
                    )
                }
            />
            {offered && (
                <FilterOfferChip
                    {...offered}
                    onPress={() => resetReportsView({ ...filter, ...offered.offer, text: '' })}
                />
            )}
            {matches.length > 0 || hasSelectedTile ? (
                <ReportCardList
                    key={`${viewResetCount}:${trailKey}:${searchText}`}
                    reports={matches}
                    deletingIds={deletingIds}
                    header={yearStrip}
                    footer={matches.length === 0 && isNarrowedFurther ? noMatches : null}
                    today={today}
                    query={query}
                    isDateFirst={trailKey !== null}
                    {...cardActions}
                />
            ) : (
                noMatches
            )}
        </ScreenLayout>
    );
}
