/** What a list shows when its search finds nothing. */

import { useAnnouncement } from '../../hooks';
import { truncateText } from '../../utils';
import { Button, EmptyState } from '../common';

const MAX_QUERY_DISPLAY_LENGTH = 60;

interface NoMatchesProps {
    pluralNoun: 'reports' | 'trails';
    query: string;
    onClear: () => void;
}

export default function NoMatches({ pluralNoun, query, onClear }: NoMatchesProps) {
    const title = `No ${pluralNoun} match '${truncateText(query.trim(), MAX_QUERY_DISPLAY_LENGTH)}'`;
    useAnnouncement(title);
    return (
        <EmptyState title={title} description="Check the spelling, or try fewer words.">
            <Button label="Clear" variant="secondary" onPress={onClear} />
        </EmptyState>
    );
}
