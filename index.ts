/** The phone's entry point. */

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import App from './App';
import { phoneDevice } from './src/device';

void SplashScreen.preventAutoHideAsync();

registerRootComponent(() => createElement(App, { device: phoneDevice }));
