/** Opens the dialog that renames or merges a trail. */

import { useState } from 'react';

import { IconButton, RenameTrailDialog } from '../../components';
import { useJournalActions } from '../../hooks';
import { summarizeTrails, type ReportList, type TrailSummary } from '../../models';
import { palette } from '../../theme';
import { useFailureMessage } from './useFailureMessage';

interface RenameTrailButtonProps {
    allReports: ReportList;
    trailKey: string;
}

export default function RenameTrailButton({ allReports, trailKey }: RenameTrailButtonProps) {
    const { renameTrail } = useJournalActions();
    const failureMessage = useFailureMessage();
    // As they were when the dialog opened, because a rename that fails part-way changes both.
    const [snapshot, setSnapshot] = useState<{
        trail: TrailSummary;
        allTrails: TrailSummary[];
    } | null>(null);

    function openDialog(): void {
        const allTrails = summarizeTrails(allReports);
        const trail = allTrails.find((candidate) => candidate.trailKey === trailKey);
        if (trail) setSnapshot({ trail, allTrails });
    }

    return (
        <>
            <IconButton
                icon="pencil"
                label="Rename trail"
                color={palette.textBody}
                onPress={openDialog}
            />
            {snapshot && (
                <RenameTrailDialog
                    {...snapshot}
                    failureMessage={failureMessage}
                    onRename={renameTrail}
                    onClose={() => setSnapshot(null)}
                />
            )}
        </>
    );
}
