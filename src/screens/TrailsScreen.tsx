/** Every trail from A to Z. A row opens Reports, filtered to that trail. */

import { useCallback, useMemo } from 'react';

import {
    EmptyState,
    NoMatches,
    ScreenLayout,
    SearchField,
    TrailRow,
    VirtualList,
} from '../components';
import { useDebouncedQuery, useFocusedJournal, useJournalActions, useToday } from '../hooks';
import { getTrails, searchTrails } from '../models';
import type { TabScreenProps } from '../navigation/routes';
import { formatSubsetCount } from '../utils';
import { JournalNotices, LogReportButton } from './parts';

export default function TrailsScreen({ navigation }: TabScreenProps<'Trails'>) {
    const reports = useFocusedJournal((state) => state.reports);
    const searchText = useFocusedJournal((state) => state.trailSearchText);
    const { resetReportsView, setTrailSearchText } = useJournalActions();
    const today = useToday();

    const query = useDebouncedQuery(searchText);
    const trails = useMemo(() => getTrails(reports), [reports]);
    const matches = useMemo(() => searchTrails(trails, query), [trails, query]);

    const openTrail = useCallback(
        (trailKey: string) => {
            resetReportsView({ trailKey });
            navigation.navigate('Reports');
        },
        [navigation, resetReportsView],
    );

    if (trails.length === 0) {
        return (
            <ScreenLayout
                title="Trails"
                notices={<JournalNotices />}
                mainAction={<LogReportButton />}
            >
                <EmptyState
                    icon="trail-sign-outline"
                    title="No trails yet"
                    description="Trails appear here after your first report."
                />
            </ScreenLayout>
        );
    }

    return (
        <ScreenLayout
            title="Trails"
            subtitle={formatSubsetCount(matches.length, trails.length, 'trail')}
            notices={<JournalNotices />}
        >
            <SearchField
                label="Search trails"
                placeholder="Search trails"
                value={searchText}
                onChangeText={setTrailSearchText}
            />
            {matches.length > 0 ? (
                <VirtualList
                    data={matches}
                    renderItem={({ item }) => (
                        <TrailRow trail={item} today={today} onOpen={openTrail} />
                    )}
                    keyExtractor={(trail) => trail.trailKey}
                    key={query}
                />
            ) : (
                <NoMatches
                    pluralNoun="trails"
                    description="Trails are found by name. To search notes, go to Reports."
                    query={query}
                    onClear={() => setTrailSearchText('')}
                />
            )}
        </ScreenLayout>
    );
}
