/** Today's date, refreshed on screen focus, on app foreground and at every full minute. */

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { getDelayToNextMinute, getToday, type CalendarDate } from '../utils';

export function useToday(): CalendarDate {
    const [today, setToday] = useState(getToday);

    useFocusEffect(
        useCallback(() => {
            let timer: ReturnType<typeof setTimeout> | undefined;

            function refreshToday(): void {
                clearTimeout(timer);
                timer = setTimeout(refreshToday, getDelayToNextMinute());
                setToday(getToday());
            }

            refreshToday();
            // Android pauses timers in the background.
            const subscription = AppState.addEventListener('change', refreshToday);
            return () => {
                clearTimeout(timer);
                subscription.remove();
            };
        }, []),
    );

    return today;
}
