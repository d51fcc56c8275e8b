/** Delays search text until typing pauses. Clearing the text applies at once. */

import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

export function useDebouncedQuery(searchText: string): string {
    const [query, setQuery] = useState(searchText);
    if (searchText === '' && query !== '') setQuery('');

    useEffect(() => {
        if (searchText === query) return;
        const timer = setTimeout(() => setQuery(searchText), DEBOUNCE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [searchText, query]);

    return query;
}
