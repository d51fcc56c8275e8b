/** Fills the search index in small batches, so that the first search does not have to. */

import { useEffect, useState } from 'react';

import { indexReports, type ReportList } from '../models';

const BATCH_SIZE = 400;

/** Returns a function that starts the indexing. */
export function useSearchIndexing(reports: ReportList): () => void {
    const [isEnabled, setIsEnabled] = useState(false);

    useEffect(() => {
        if (!isEnabled) return;
        let timer = setTimeout(() => indexBatch(0));

        function indexBatch(startIndex: number): void {
            const endIndex = startIndex + BATCH_SIZE;
            indexReports(reports.slice(startIndex, endIndex));
            if (endIndex < reports.length) timer = setTimeout(() => indexBatch(endIndex));
        }

        return () => clearTimeout(timer);
    }, [reports, isEnabled]);

    return () => setIsEnabled(true);
}
