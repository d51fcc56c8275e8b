/** Says why Reports lists nothing: the search text, or a filter that hides its matches. */

import { useMemo } from 'react';

import { Button, EmptyState, NoMatches } from '../../components';
import { useJournalActions } from '../../hooks';
import { filterReports, findFilterOffer, type ReportList } from '../../models';
import { formatCount, isBlank } from '../../utils';

interface NoReportMatchesProps {
    allReports: ReportList;
    searchText: string;
}

export default function NoReportMatches({ allReports, searchText }: NoReportMatchesProps) {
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

    function describeCause(): string {
        if (hiddenCount > 0) {
            return `A filter is hiding ${formatCount(hiddenCount, 'matching report')}.`;
        }
        return findFilterOffer(searchText)
            ? 'Search looks in trail names and notes.'
            : 'Check the spelling, or try fewer words.';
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
