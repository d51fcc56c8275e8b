/** The status of the latest write that a form or dialog started. */

import { useRef, useState } from 'react';

type WriteStatus = 'idle' | 'pending' | 'succeeded' | 'failed';

interface WriteTracker {
    status: WriteStatus;
    /** Resolves to false if `write` failed, or was not started because another is pending. */
    trackWrite: (write: () => Promise<boolean>) => Promise<boolean>;
}

export function useWriteStatus(): WriteTracker {
    const [status, setStatus] = useState<WriteStatus>('idle');
    // A ref, because a second press can arrive before the next render.
    const isPending = useRef(false);

    async function trackWrite(write: () => Promise<boolean>): Promise<boolean> {
        if (isPending.current) return false;
        isPending.current = true;
        setStatus('pending');
        const isWritten = await write();
        isPending.current = false;
        setStatus(isWritten ? 'succeeded' : 'failed');
        return isWritten;
    }

    return { status, trackWrite };
}
