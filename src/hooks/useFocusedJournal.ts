/**
 * Like `useJournal`, but the value updates only while the screen has focus. A hidden screen
 * recomputes nothing after a save, and the Dashboard animates a new total when it is in view.
 */

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { JournalState } from '../stores';
import { useJournal } from './useJournal';

export function useFocusedJournal<Value>(selector: (state: JournalState) => Value): Value {
    const isFocused = useIsFocused();
    const latestValue = useJournal(selector);
    const [snapshot, setSnapshot] = useState(latestValue);
    if (isFocused && snapshot !== latestValue) setSnapshot(latestValue);
    return isFocused ? latestValue : snapshot;
}
