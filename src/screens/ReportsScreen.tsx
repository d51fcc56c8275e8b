/** Every report by date, narrowed by the search text and the trail filter. */

import { useMemo } from 'react';

import { EmptyState, ScreenLayout } from '../components';
import {
    NoMatches,
    ReportCardList,
    SearchField,
    TrailFilterChip,
    YearStrip,
} from '../components/lists';
import {
    useDebouncedQuery,
    useFocusedJournal,
    useJournalActions,
    useSearchIndexing,
    useToday,
} from '../hooks';
import { filterReportsByTrail, searchReports } from '../models';
import { formatSubsetCount } from '../utils';
import JournalNotices from './JournalNotices';
import LogReportButton from './LogReportButton';
import { useReportCardActions } from './useReportCardActions';

export default function ReportsScreen() {
    const reports = useFocusedJournal((state) => state.reports);
    const searchText = useFocusedJournal((state) => state.searchText);
    const trailFilter = useFocusedJournal((state) => state.trailFilter);
    const viewResetCount = useFocusedJournal((state) => state.viewResetCount);
    const { setSearchText, clearTrailFilter } = useJournalActions();
    const cardActions = useReportCardActions();
    const today = useToday();

    const query = useDebouncedQuery(searchText);
    const trailReports = useMemo(
        () => filterReportsByTrail(reports, trailFilter),
        [reports, trailFilter],
    );
    // Indexing runs during the debounce.
    useSearchIndexing(trailReports, searchText !== '');
    const matches = useMemo(() => searchReports(trailReports, query), [trailReports, query]);
    const trailName = trailFilter === null ? undefined : trailReports.at(0)?.trailName;

    const yearStrip = useMemo(
        () => (trailName ? <YearStrip trailReports={trailReports} today={today} /> : null),
        [trailName, trailReports, today],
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
                value={searchText}
                onChangeText={setSearchText}
            />
            {trailName && <TrailFilterChip trailName={trailName} onRemove={clearTrailFilter} />}
            {matches.length > 0 ? (
                <ReportCardList
                    reports={matches}
                    header={yearStrip}
                    key={`${viewResetCount}:${trailFilter}:${query}`}
                    today={today}
                    {...cardActions}
                />
            ) : (
                <NoMatches pluralNoun="reports" query={query} onClear={() => setSearchText('')} />
            )}
        </ScreenLayout>
    );
}
