/** The cairn counter, the newest reports and quick-add. */

import { useScrollToTop } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
    BackupButton,
    CairnCounter,
    DamageNotice,
    Message,
    RecentReports,
    ScreenLayout,
    TextButton,
} from '../components';
import { useFocusedJournal, useJournal, useJournalActions, useToday } from '../hooks';
import { countReportsOnDate } from '../models';
import type { TabScreenProps } from '../navigation/routes';
import { gap } from '../theme';
import { formatDate } from '../utils';
import { JournalNotices, LogReportButton, useReportCardActions } from './parts';

export default function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>) {
    const reports = useFocusedJournal((state) => state.reports);
    const additionCount = useFocusedJournal((state) => state.additionCount);
    const damage = useJournal((state) => state.damage);
    const lastBackup = useJournal((state) => state.lastBackup);
    const today = useToday();
    const { resetReportsView, dismissDamageNotice } = useJournalActions();
    const cardActions = useReportCardActions();

    const scrollRef = useRef<ScrollView>(null);
    useScrollToTop(scrollRef);
    // The cairn must be in view when it counts a new report.
    useLayoutEffect(() => {
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [additionCount]);

    function openAllReports(): void {
        resetReportsView({});
        navigation.navigate('Reports');
    }

    function openBackup(): void {
        navigation.navigate('Backup');
    }

    return (
        <ScreenLayout
            title="Cairnbook"
            subtitle={formatDate(today, 'weekday')}
            headerAction={
                <BackupButton reports={reports} lastBackup={lastBackup} onPress={openBackup} />
            }
            notices={<JournalNotices />}
            mainAction={<LogReportButton testID="quick-add" />}
        >
            <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
                {damage && (
                    <DamageNotice
                        lostCount={damage.reportIds?.length}
                        onRestore={openBackup}
                        onDismiss={dismissDamageNotice}
                    />
                )}
                <CairnCounter
                    total={reports.length}
                    todayCount={countReportsOnDate(reports, today)}
                />
                {reports.length > 0 ? (
                    <RecentReports
                        reports={reports}
                        today={today}
                        {...cardActions}
                        onSeeAll={openAllReports}
                    />
                ) : (
                    <View style={styles.emptyMessage}>
                        <Message
                            title="No reports yet"
                            description={
                                'Log what you find underfoot.\nIt all stays on this device.'
                            }
                        />
                        {!damage && <TextButton label="Restore a backup" onPress={openBackup} />}
                    </View>
                )}
            </ScrollView>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: gap.md, paddingBottom: gap.sm },
    emptyMessage: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: gap.sm,
        paddingTop: gap.md,
    },
});
