/** What a list shows when its search finds nothing. */

import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks';
import { truncateText } from '../../utils';
import { Button, EmptyState } from '../common';

const MAX_QUERY_DISPLAY_LENGTH = 60;

interface NoMatchesProps {
    pluralNoun: 'reports' | 'trails';
    query: string;
    description: string;
    onClear: () => void;
    /** An action to offer before Clear. */
    children?: ReactNode;
}

export default function NoMatches({
    pluralNoun,
    query,
    description,
    onClear,
    children,
}: NoMatchesProps) {
    const title = `No ${pluralNoun} match '${truncateText(query.trim(), MAX_QUERY_DISPLAY_LENGTH)}'`;
    useAnnouncement(title);
    return (
        <EmptyState title={title} description={description}>
            {children}
            <Button label="Clear" variant="secondary" onPress={onClear} />
        </EmptyState>
    );
}
