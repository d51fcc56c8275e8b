/** What Reports shows for a filter, once typing has paused. */

import { useMemo } from 'react';

import { useDebouncedQuery } from '../../hooks';
import {
    filterReports,
    findFilterOffer,
    parseQuery,
    type FilterOffer,
    type ReportFilter,
    type ReportList,
    type SearchQuery,
} from '../../models';

interface FilteredReports {
    /** The search text that `matches` reflects. */
    searchText: string;
    query: SearchQuery;
    /** Narrowed by the trail only. */
    trailReports: ReportList;
    matches: ReportList;
    /** Null unless the search text names a filter that has reports. */
    offered: { offer: FilterOffer; reportCount: number } | null;
}

export function useFilteredReports(reports: ReportList, filter: ReportFilter): FilteredReports {
    const { trailKey, monthIndex, condition } = filter;
    const searchText = useDebouncedQuery(filter.text);
    const query = useMemo(() => parseQuery(searchText), [searchText]);
    const trailReports = useMemo(() => filterReports(reports, { trailKey }), [reports, trailKey]);

    const matches = useMemo(
        () => filterReports(trailReports, { monthIndex, condition, text: searchText }),
        [trailReports, monthIndex, condition, searchText],
    );
    const offered = useMemo(() => {
        const offer = findFilterOffer(searchText);
        if (!offer) return null;
        const reportCount = filterReports(trailReports, { monthIndex, condition, ...offer }).length;
        return reportCount > 0 ? { offer, reportCount } : null;
    }, [trailReports, monthIndex, condition, searchText]);

    return { searchText, query, trailReports, matches, offered };
}
