/** Route names and their parameters. */

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type StackRoutes = {
    Tabs: undefined;
    EditReport: { reportId: string };
    Backup: undefined;
};

export type TabRoutes = {
    Dashboard: undefined;
    AddReport: undefined;
    Reports: undefined;
    Trails: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
    StackRoutes,
    Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
    BottomTabScreenProps<TabRoutes, Name>,
    StackScreenProps<'Tabs'>
>;
