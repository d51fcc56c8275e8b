/** Asks for a trail's new name, and says so if that merges it with another trail. */

import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useAnnouncement, useWriteStatus } from '../../hooks';
import { getTrailKey, getTrailNameError, type TrailSummary } from '../../models';
import { gap, palette } from '../../theme';
import { cleanSingleLine, formatCount } from '../../utils';
import { Dialog, ErrorText, TrailNameInput, Typography } from '../common';

// Android's dialog window cannot open the keyboard until just after it is shown.
const FOCUS_DELAY_MS = 100;

interface RenameTrailDialogProps {
    trail: TrailSummary;
    allTrails: readonly TrailSummary[];
    /** Names the cause if `onRename` resolves to false. */
    failureMessage: string;
    onRename: (trailKey: string, trailName: string) => Promise<boolean>;
    onClose: () => void;
}

function describeTrail({ displayName, count }: TrailSummary): string {
    return `“${displayName}” (${formatCount(count, 'report')})`;
}

export default function RenameTrailDialog({
    trail,
    allTrails,
    failureMessage,
    onRename,
    onClose,
}: RenameTrailDialogProps) {
    const inputRef = useRef<TextInput>(null);
    const [text, setText] = useState(trail.displayName);
    const { status, trackWrite } = useWriteStatus();

    const newName = cleanSingleLine(text);
    const nameError = getTrailNameError(newName);
    const newKey = getTrailKey(newName);
    const otherTrail = allTrails.find(
        ({ trailKey }) => trailKey === newKey && trailKey !== trail.trailKey,
    );
    const mergeMessage =
        otherTrail && `${describeTrail(trail)} will be merged with ${describeTrail(otherTrail)}.`;
    useAnnouncement(mergeMessage);

    async function renameTrail(): Promise<void> {
        // A merge keeps the spelling of the trail that the dialog names.
        const trailName = otherTrail?.displayName ?? newName;
        if (await trackWrite(() => onRename(trail.trailKey, trailName))) onClose();
    }

    return (
        <Dialog
            title="Rename trail"
            confirmButton={{
                label: otherTrail ? 'Merge' : 'Rename',
                isDisabled: nameError !== undefined,
                isBusy: status === 'pending',
                onPress: renameTrail,
            }}
            cancelButton={{ label: 'Cancel', onPress: onClose }}
            onShow={() => setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS)}
        >
            <TrailNameInput
                ref={inputRef}
                aria-label="New name"
                selectTextOnFocus
                value={text}
                hasError={nameError !== undefined}
                editable={status !== 'pending'}
                onChangeText={setText}
            />
            <View style={styles.messages}>
                {nameError ? (
                    <ErrorText message={nameError} />
                ) : (
                    <Typography
                        variant="caption"
                        color={mergeMessage ? palette.accentTextBright : palette.textMuted}
                    >
                        {mergeMessage ??
                            `This changes the name on ${formatCount(trail.count, 'report')}.`}
                    </Typography>
                )}
                {status === 'failed' && (
                    <ErrorText
                        message={`${failureMessage}. Not every report has the new name yet. Try again to finish.`}
                    />
                )}
            </View>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    // Two lines are reserved, so that the buttons stay still while the name is typed.
    messages: { gap: gap.sm, minHeight: 36, marginTop: -gap.sm },
});
