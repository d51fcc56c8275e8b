/** The four tabs, and the stack that shows Edit Report and Backup above them. */

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import {
    AddReportScreen,
    BackupScreen,
    DashboardScreen,
    EditReportScreen,
    ReportsScreen,
    TrailsScreen,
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
            <Tabs.Screen name="AddReport" component={AddReportScreen} />
            <Tabs.Screen name="Reports" component={ReportsScreen} />
            <Tabs.Screen name="Trails" component={TrailsScreen} />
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
                    component={EditReportScreen}
                    getId={({ params }) => params.reportId}
                />
                <Stack.Screen name="Backup" component={BackupScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
