/** Sends a card the events of a native pan. Time can pass between its start and its end. */

import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';
import { getCardReports } from './screenContents';

const SLIDE_DURATION_MS = 160;

/**
 * Returns null if the card accepts no pan. Otherwise returns a function that lifts the finger, and
 * resolves to false if the card has been mounted anew, which ends a pan.
 */
export async function beginSwipe(cardIndex) {
    const testId = `swipe-${getCardReports()[cardIndex].id}`;
    const { handlerTag, config } = getByGestureTestId(testId);
    if (config.enabled === false) return null;

    async function changeState(oldState, state, translation) {
        const event = {
            handlerTag,
            oldState,
            state,
            translationX: 0,
            translationY: 0,
            ...translation,
        };
        act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
        await advanceTime(0);
    }

    await changeState(State.UNDETERMINED, State.BEGAN);
    await changeState(State.BEGAN, State.ACTIVE);
    return async (translation = { translationX: -200 }) => {
        const isMounted = getByGestureTestId(testId).handlerTag === handlerTag;
        await changeState(State.ACTIVE, State.END, translation);
        return isMounted;
    };
}

export async function swipeCard(cardIndex, translation) {
    const endSwipe = await beginSwipe(cardIndex);
    await endSwipe(translation);
    await advanceTime(SLIDE_DURATION_MS);
}
