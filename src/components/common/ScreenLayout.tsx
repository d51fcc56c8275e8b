/** The frame of every screen: header, content, notices, and the main action pinned below. */

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gap, maxFontScales, palette, sizes } from '../../theme';
import IconButton from './IconButton';
import Typography from './Typography';

/** The height of the pinned footer, which rides on top of the keyboard. */
export const FooterHeightContext = createContext(0);

interface ScreenLayoutProps {
    title: string;
    /** Secondary text at the end of the header, such as a count. */
    subtitle?: string;
    headerAction?: ReactNode;
    onBack?: () => void;
    /** Drawn over the end of the content. A form puts its notices in `mainAction` instead. */
    notices?: ReactNode;
    mainAction?: ReactNode;
    children: ReactNode;
}

export default function ScreenLayout({
    title,
    subtitle,
    headerAction,
    onBack,
    notices,
    mainAction,
    children,
}: ScreenLayoutProps) {
    const [footerHeight, setFooterHeight] = useState(0);
    const insets = useSafeAreaInsets();
    // Undefined outside the tabs. It includes the bottom inset.
    const tabBarHeight = use(BottomTabBarHeightContext);
    const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;
    // The keyboard overlaps the tab bar or the bottom inset, so that height is subtracted.
    const stickyOffset = { opened: tabBarHeight ?? insets.bottom };

    return (
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
            <View style={[styles.header, onBack && styles.headerWithBack]}>
                {onBack && (
                    <IconButton
                        icon="chevron-back"
                        label="Back"
                        color={palette.textStrong}
                        size={26}
                        onPress={onBack}
                    />
                )}
                <Typography
                    variant="title"
                    role="heading"
                    maxFontSizeMultiplier={maxFontScales.header}
                    style={styles.title}
                >
                    {title}
                </Typography>
                {subtitle !== undefined && (
                    <Typography
                        variant="caption"
                        color={palette.textMuted}
                        maxFontSizeMultiplier={maxFontScales.crowded}
                        style={styles.subtitle}
                    >
                        {subtitle}
                    </Typography>
                )}
                {headerAction}
            </View>
            <View style={styles.content}>
                <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
                <KeyboardStickyView offset={stickyOffset} style={styles.notices}>
                    {notices}
                </KeyboardStickyView>
            </View>
            {mainAction && (
                <KeyboardStickyView
                    offset={stickyOffset}
                    onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                    style={styles.footer}
                >
                    {mainAction}
                </KeyboardStickyView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.page },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.minTouchTarget,
        marginVertical: gap.sm,
        paddingHorizontal: gap.md,
    },
    headerWithBack: { paddingLeft: gap.xs },
    title: { flexGrow: 1 },
    subtitle: { flexShrink: 1, marginLeft: gap.sm, textAlign: 'right' },
    content: { flex: 1 },
    notices: {
        position: 'absolute',
        left: gap.md,
        right: gap.md,
        bottom: gap.sm,
        gap: gap.sm,
        pointerEvents: 'box-none',
    },
    footer: {
        gap: gap.sm,
        paddingHorizontal: gap.md,
        paddingTop: gap.sm,
        paddingBottom: 12,
        backgroundColor: palette.page,
    },
});
