/** A form row: its label, an optional character count, the input, and its error. */

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap, palette } from '../../theme';
import { ErrorText, Typography } from '../common';

interface FormFieldProps {
    label: string;
    error: string | undefined;
    isOptional?: boolean;
    counter?: { length: number; maxLength: number };
    children: ReactNode;
}

export default function FormField({ label, error, isOptional, counter, children }: FormFieldProps) {
    return (
        <View>
            <View style={styles.header}>
                <Typography variant="label" style={styles.label}>
                    {label}
                    {isOptional && (
                        <Typography variant="detail" color={palette.textMuted}>
                            {' · optional'}
                        </Typography>
                    )}
                </Typography>
                {counter && (
                    <Typography
                        variant="detail"
                        color={
                            counter.length > counter.maxLength
                                ? palette.dangerText
                                : palette.textMuted
                        }
                    >
                        {counter.length}/{counter.maxLength}
                    </Typography>
                )}
            </View>
            {children}
            <View style={styles.errorSlot}>
                {error && <ErrorText message={error} subject={label} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'flex-end', gap: gap.sm, marginBottom: 6 },
    label: { flex: 1 },
    // Reserved even without an error, so that the form does not move under a finger.
    errorSlot: { minHeight: gap.lg, paddingTop: 2, paddingBottom: gap.xs },
});
