/** A line that says what is wrong. Screen readers announce it, after `subject` if there is one. */

import { useAnnouncement } from '../../hooks';
import { palette } from '../../theme';
import Typography from './Typography';

interface ErrorTextProps {
    message: string;
    subject?: string;
}

export default function ErrorText({ message, subject }: ErrorTextProps) {
    useAnnouncement(subject ? `${subject}: ${message}` : message);
    return (
        <Typography variant="caption" color={palette.dangerText} role="alert">
            {message}
        </Typography>
    );
}
