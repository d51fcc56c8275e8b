/** True once `isWaiting` has held long enough to notice, so that a spinner never flashes. */

import { useEffect, useState } from 'react';

const NOTICEABLE_DELAY_MS = 150;

export function useNoticeableWait(isWaiting: boolean): boolean {
    const [hasDelayPassed, setHasDelayPassed] = useState(false);
    if (!isWaiting && hasDelayPassed) setHasDelayPassed(false);

    useEffect(() => {
        if (!isWaiting) return;
        const timer = setTimeout(() => setHasDelayPassed(true), NOTICEABLE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isWaiting]);

    return hasDelayPassed;
}
