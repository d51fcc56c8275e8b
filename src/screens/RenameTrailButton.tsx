/** Opens the dialog that renames or merges a trail. */

import { useState } from 'react';

import { IconButton } from '../components';
import { RenameTrailDialog } from '../components/trails';
import { useJournalActions } from '../hooks';
import { summarizeTrails, type ReportList, type TrailSummary } from '../models';
import { palette } from '../theme';
import { useFailureMessage } from './useFailureMessage';

interface RenameTrailButtonProps {
    allReports: ReportList;
    trailKey: string;
}

export default function RenameTrailButton({ allReports, trailKey }: RenameTrailButtonProps) {
    const { renameTrail } = useJournalActions();
    const failureMessage = useFailureMessage();
    // As they were when the dialog opened, so that a half-finished rename does not read as a merge.
    const [trails, setTrails] = useState<TrailSummary[] | null>(null);
    const trail = trails?.find((candidate) => candidate.trailKey === trailKey);

    return (
        <>
            <IconButton
                icon="pencil"
                label="Rename trail"
                color={palette.textBody}
                onPress={() => setTrails(summarizeTrails(allReports))}
            />
            {trails && trail && (
                <RenameTrailDialog
                    trail={trail}
                    allTrails={trails}
                    failureMessage={failureMessage}
                    onRename={renameTrail}
                    onClose={() => setTrails(null)}
                />
            )}
        </>
    );
}
