/** Opens Add Report with today's date, and with `trailName` filled in when it is given. */

import { useNavigation, type NavigationProp } from '@react-navigation/native';

import { Button } from '../components';
import type { TabRoutes } from '../navigation/routes';

interface LogReportButtonProps {
    trailName?: string;
    testID?: string;
}

export default function LogReportButton({ trailName, testID }: LogReportButtonProps) {
    const navigation = useNavigation<NavigationProp<TabRoutes>>();

    function openAddReport(): void {
        const prefill = trailName ? { date: null, trailName } : { date: null };
        navigation.navigate('AddReport', { prefill });
    }

    return (
        <Button
            label={trailName ? 'Log this trail' : 'Log a report'}
            icon="add"
            onPress={openAddReport}
            testID={testID}
        />
    );
}
