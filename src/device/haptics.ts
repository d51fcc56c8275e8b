/** The light haptic that confirms a save. */

import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playHaptic(): Promise<void> {
    // On Android, impactAsync needs the VIBRATE permission, and the Confirm type throws below API 30.
    return Platform.OS === 'android'
        ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
        : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
