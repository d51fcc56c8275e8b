/** Replaces the app with an explanation when the journal cannot open or a screen throws. */

import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button, EmptyState, ScreenLayout } from '../components';
import { useAnnouncement, useJournal, useJournalActions } from '../hooks';

const FAILURES = {
    readFailed: {
        icon: 'lock-closed-outline',
        title: 'Your journal couldn’t be opened',
        description:
            'Nothing in it has been changed. If trying again doesn’t help, close Cairnbook completely and reopen it. Reinstalling erases your reports, and only those in a backup file can be restored afterwards.',
    },
    unsupportedSchema: {
        icon: 'arrow-up-circle-outline',
        title: 'This journal needs a newer Cairnbook',
        description:
            'It was saved by a newer version of the app. Update Cairnbook to open it. Nothing in it has been changed.',
    },
    renderFailed: {
        icon: 'compass-outline',
        title: 'Something went wrong',
        description:
            'That screen couldn’t be shown. Every report you saved is still in your journal.',
    },
} as const;

interface FailureViewProps {
    failure: keyof typeof FAILURES;
    action?: ReactNode;
}

function FailureView({ failure, action }: FailureViewProps) {
    useAnnouncement(FAILURES[failure].title);
    return (
        <ScreenLayout title="Cairnbook" mainAction={action}>
            <EmptyState {...FAILURES[failure]} />
        </ScreenLayout>
    );
}

function renderFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
    return (
        <FailureView
            failure="renderFailed"
            action={<Button label="Back to Dashboard" onPress={resetErrorBoundary} />}
        />
    );
}

interface FailureBoundaryProps {
    children: ReactNode;
}

export default function FailureBoundary({ children }: FailureBoundaryProps) {
    const status = useJournal((state) => state.status);
    const { openJournal } = useJournalActions();

    if (status === 'unsupportedSchema') return <FailureView failure={status} />;
    if (status === 'readFailed') {
        return (
            <FailureView
                failure={status}
                action={<Button label="Try again" icon="refresh" onPress={openJournal} />}
            />
        );
    }
    return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
