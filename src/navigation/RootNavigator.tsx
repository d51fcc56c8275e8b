/** The four tabs, and the stack that shows Edit Report and Backup above them. */

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import {
    DashboardScreen,
    loadAddReportScreen,
    loadBackupScreen,
    loadEditReportScreen,
    loadReportsScreen,
    loadTrailsScreen,
} from '../screens';
import { palette } from '../theme';
import type { StackRoutes, TabRoutes } from './routes';
import TabBar from './TabBar';

const NAVIGATION_THEME: Theme = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: palette.page, primary: palette.accent },
};

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

function TabNavigator() {
    return (
        // With 'history', going back after a save returns to the tab that the user came from.
        <Tabs.Navigator
            backBehavior="history"
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
        >
            <Tabs.Screen name="Dashboard" component={DashboardScreen} />
            <Tabs.Screen name="AddReport" getComponent={loadAddReportScreen} />
            <Tabs.Screen name="Reports" getComponent={loadReportsScreen} />
            <Tabs.Screen name="Trails" getComponent={loadTrailsScreen} />
        </Tabs.Navigator>
    );
}

export default function RootNavigator() {
    return (
        <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen
                    name="EditReport"
                    getComponent={loadEditReportScreen}
                    getId={({ params }) => params.reportId}
                />
                <Stack.Screen name="Backup" getComponent={loadBackupScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
