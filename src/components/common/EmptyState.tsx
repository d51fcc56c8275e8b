/** A centred explanation that stands in for a screen's content. */

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { gap, palette, radius } from '../../theme';
import Icon, { type IconName } from './Icon';
import Message from './Message';

interface EmptyStateProps {
    /** Without an icon, the content sits at the top, clear of an open keyboard. */
    icon?: IconName;
    title: string;
    description: string;
    children?: ReactNode;
}

export default function EmptyState({ icon, title, description, children }: EmptyStateProps) {
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[styles.content, icon && styles.centered]}
        >
            {icon && (
                <View style={styles.iconCircle}>
                    <Icon name={icon} color={palette.accentText} size={40} />
                </View>
            )}
            <Message title={title} description={description} />
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', gap: gap.md, padding: gap.md },
    centered: { justifyContent: 'center' },
    iconCircle: {
        width: 88,
        height: 88,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: palette.accentSurface,
    },
});
