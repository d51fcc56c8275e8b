/** Interface colours. */

export const palette = {
    page: '#09090b',
    card: '#18181b',
    raised: '#27272a',
    notice: '#3f3f46',
    backdrop: 'rgba(0, 0, 0, 0.72)',
    cardBorder: '#27272a',
    inputBorder: '#3f3f46',

    textStrong: '#ffffff',
    textBody: '#d4d4d8',
    textMuted: '#a1a1aa',

    accent: '#a855f7',
    accentText: '#c084fc',
    accentTextBright: '#e0c4ff',
    accentSurface: '#241434',
    matchSurface: '#4c2a72',

    dangerText: '#f87171',
    dangerSurface: '#dc2626',
    dangerBorder: '#7f1d1d',
    successText: '#86efac',
} as const;

export const gradients = {
    button: ['#9d42f0', '#7e22ce'],
    tabBarLine: ['#a855f7', '#4c1d95', '#a855f7'],
} as const;

export const shadows = {
    button: '0 4px 18px rgba(168, 85, 247, 0.3)',
    notice: '0 6px 20px rgba(0, 0, 0, 0.55)',
} as const;
