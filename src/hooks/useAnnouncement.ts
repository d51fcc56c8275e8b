/** Makes VoiceOver and TalkBack speak `message` when it appears or changes. */

import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (!message) return;
        if (Platform.OS === 'ios') {
            // Without `queue`, a second message or a change of focus interrupts this one.
            AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
        } else {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
