/** Cairnbook's root: providers and navigation, on the device that the entry point passes in. */

import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceContext, JournalStoreContext, useAppLifecycle } from './src/hooks';
import { RootNavigator } from './src/navigation';
import { FailureBoundary } from './src/screens';
import type { Device } from './src/services';
import { createJournalStore } from './src/stores';
import { palette, sizes } from './src/theme';

interface AppProps {
    device: Device;
}

export default function App({ device }: AppProps) {
    const [store] = useState(() => createJournalStore(device));
    const { isReady } = useAppLifecycle(store);

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.page}>
            <KeyboardProvider>
                <StatusBar style="light" />
                <NavigationBar style="light" />
                <DeviceContext value={device}>
                    <JournalStoreContext value={store}>
                        <GestureHandlerRootView>
                            <View style={styles.column}>
                                {isReady && (
                                    <FailureBoundary>
                                        <RootNavigator />
                                    </FailureBoundary>
                                )}
                            </View>
                        </GestureHandlerRootView>
                    </JournalStoreContext>
                </DeviceContext>
            </KeyboardProvider>
        </SafeAreaProvider>
    );
}

const styles = StyleSheet.create({
    page: { backgroundColor: palette.page },
    column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
});
