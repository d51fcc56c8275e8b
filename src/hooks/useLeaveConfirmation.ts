/** Blocks navigation away from a stack screen until the user confirms it. */

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveConfirmation {
    isPending: boolean;
    confirmLeave: () => void;
    cancelLeave: () => void;
}

/**
 * Covers the header's Back, Android's back button and iOS's back swipe. While `isLocked`, they do
 * nothing, because a pending write can no longer be discarded.
 */
export function useLeaveConfirmation(isRequired: boolean, isLocked: boolean): LeaveConfirmation {
    const navigation = useNavigation();
    const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
    usePreventRemove(isRequired || isLocked, ({ data }) => {
        if (!isLocked) setPendingAction(data.action);
    });

    return {
        isPending: pendingAction !== null,
        confirmLeave: () => {
            setPendingAction(null);
            if (pendingAction) navigation.dispatch(pendingAction);
        },
        cancelLeave: () => setPendingAction(null),
    };
}
