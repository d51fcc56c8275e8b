/** Says why Reports lists nothing: the search text, or a filter that hides its matches. */

import { useMemo } from 'react';

import { Button, EmptyState } from '../components';
import { NoMatches } from '../components/lists';
import { useJournalActions } from '../hooks';
import { filterReports, type ReportList } from '../models';
import { formatCount, isBlank } from '../utils';

interface NoReportMatchesProps {
    allReports: ReportList;
    searchText: string;
    hasFilterOffer: boolean;
}

export default function NoReportMatches({
    allReports,
    searchText,
    hasFilterOffer,
}: NoReportMatchesProps) {
    const { updateFilter, resetReportsView } = useJournalActions();
    const hiddenCount = useMemo(
        () => filterReports(allReports, { text: searchText }).length,
        [allReports, searchText],
    );

    if (isBlank(searchText)) {
        return (
            <EmptyState
                title="No reports match these filters"
                description="Remove one to see more."
            />
        );
    }

    function describeCause(): string | undefined {
        if (hiddenCount > 0)
            return `A filter is hiding ${formatCount(hiddenCount, 'matching report')}.`;
        return hasFilterOffer ? 'Search looks in trail names and notes.' : undefined;
    }

    return (
        <NoMatches
            pluralNoun="reports"
            query={searchText}
            description={describeCause()}
            onClear={() => updateFilter({ text: '' })}
        >
            {hiddenCount > 0 && (
                <Button
                    label="Search all reports"
                    variant="secondary"
                    icon="search"
                    onPress={() => resetReportsView({ text: searchText })}
                />
            )}
        </NoMatches>
    );
}
