/** The cairn counter, the newest reports and quick-add. */

import { ScrollView, StyleSheet, View } from 'react-native';

import { CairnCounter, Message, RecentReports, ScreenLayout } from '../components';
import { useFocusedJournal, useJournalActions, useToday } from '../hooks';
import { countReportsOnDate } from '../models';
import type { TabScreenProps } from '../navigation/routes';
import { gap } from '../theme';
import { formatDate } from '../utils';
import JournalNotices from './JournalNotices';
import LogReportButton from './LogReportButton';
import { useReportCardActions } from './useReportCardActions';

export default function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>) {
    const reports = useFocusedJournal((state) => state.reports);
    const today = useToday();
    const { resetReportsView } = useJournalActions();
    const cardActions = useReportCardActions();

    function openAllReports(): void {
        resetReportsView(null);
        navigation.navigate('Reports');
    }

    return (
        <ScreenLayout
            title="Cairnbook"
            subtitle={formatDate(today, 'weekday')}
            notices={<JournalNotices />}
            mainAction={<LogReportButton testID="quick-add" />}
        >
            <ScrollView contentContainerStyle={styles.content}>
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
                    </View>
                )}
            </ScrollView>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: gap.md, paddingBottom: gap.sm },
    emptyMessage: { flexGrow: 1, justifyContent: 'center', paddingTop: gap.md },
});
