/** Spacing, corner radii and control sizes, in points. */

export const gap = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { swatch: 6, card: 12, button: 20, scene: 24, pill: 999 } as const;

export const sizes = {
    minTouchTarget: 44,
    inputHeight: 48,
    buttonHeight: 56,
    tabBarHeight: 60,
    stripeThickness: 5,
    cardPadding: 14,
    chipPadding: 12,
    maxChipWidth: 280,
    maxContentWidth: 520,
} as const;
