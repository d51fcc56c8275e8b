/** The bottom tab bar, under its gradient line. */

import {
    BottomTabBarHeightCallbackContext,
    type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, Touchable, Typography } from '../components';
import { gradients, maxFontScales, palette, sizes } from '../theme';

/** In the order of the navigator's routes. */
const TABS = [
    { label: 'Dashboard', icon: 'home', testID: 'tab-dashboard' },
    { label: 'Add Report', icon: 'add-circle', testID: 'tab-add' },
    { label: 'Reports', icon: 'journal', testID: 'tab-reports' },
    { label: 'Trails', icon: 'trail-sign', testID: 'tab-trails' },
] as const;

// iOS has no accessibility trait for the 'tab' role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const setTabBarHeight = use(BottomTabBarHeightCallbackContext);

    function pressTab(index: number): void {
        const { key, name } = state.routes[index];
        // On the current tab, this event scrolls its list to the top.
        navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
        navigation.navigate(name);
    }

    return (
        <View
            style={{ paddingBottom: insets.bottom }}
            onLayout={({ nativeEvent }) => setTabBarHeight?.(nativeEvent.layout.height)}
        >
            <LinearGradient
                colors={gradients.tabBarLine}
                start={[0, 0]}
                end={[1, 0]}
                style={styles.line}
            />
            <View collapsable={false} role="tablist" style={styles.tabs}>
                {TABS.map(({ label, icon, testID }, index) => {
                    const isSelected = index === state.index;
                    const color = isSelected ? palette.accentText : palette.textMuted;
                    return (
                        <Touchable
                            key={label}
                            role={TAB_ROLE}
                            aria-label={label}
                            aria-selected={isSelected}
                            onPress={() => pressTab(index)}
                            testID={testID}
                            style={styles.tab}
                        >
                            <Icon
                                name={isSelected ? icon : `${icon}-outline`}
                                color={color}
                                size={24}
                            />
                            <Typography
                                variant="footnote"
                                color={color}
                                numberOfLines={1}
                                maxFontSizeMultiplier={maxFontScales.crowded}
                            >
                                {label}
                            </Typography>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { height: 2 },
    tabs: { flexDirection: 'row', height: sizes.tabBarHeight },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
