/** Why the latest failed write failed, in the user's words. */

import { useJournal } from '../../hooks';

const MESSAGES_BY_CAUSE = {
    storage: "Couldn't save — storage unavailable",
    app: "Couldn't save — something went wrong in Cairnbook",
};

export function useFailureMessage(): string {
    return useJournal((state) => MESSAGES_BY_CAUSE[state.failureCause]);
}
