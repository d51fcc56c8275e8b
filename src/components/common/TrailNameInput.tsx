/** A text field whose keyboard suits a trail's name. */

import type { ComponentProps } from 'react';

import TextField from './TextField';

export default function TrailNameInput(props: ComponentProps<typeof TextField>) {
    return (
        <TextField
            icon="trail-sign-outline"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            {...props}
        />
    );
}
