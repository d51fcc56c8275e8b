/** What the app does at launch and when it moves to the background. */

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { JournalStore } from '../stores';
import { fontAssets } from '../theme';

/** `isReady` turns true, and the splash screen hides, once fonts and journal have settled. */
export function useAppLifecycle(store: JournalStore): { isReady: boolean } {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const isJournalLoading = useStore(store, (state) => state.status === 'loading');
    const isReady = !isJournalLoading && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        void store.actions.openJournal();
        const subscription = AppState.addEventListener('change', (appState) => {
            // iOS can end an app from its switcher, where the app is only inactive.
            if (appState !== 'active') void store.actions.persistDraft();
            if (appState === 'background') void store.actions.closeUndoWindow();
        });
        return () => subscription.remove();
    }, [store]);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    return { isReady };
}
