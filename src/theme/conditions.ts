/** The icon and the tints that accompany each condition's base colour. */

export const conditionThemes = {
    clear: { icon: 'sunny', textColor: '#81c784', badgeColor: '#1f2d22', textureColor: '#c8e6c9' },
    muddy: {
        icon: 'footsteps',
        textColor: '#d7b8ab',
        badgeColor: '#2d2727',
        textureColor: '#5d4037',
    },
    icy: { icon: 'diamond', textColor: '#81d4fa', badgeColor: '#20313b', textureColor: '#e1f5fe' },
    overgrown: {
        icon: 'leaf',
        textColor: '#7ccb81',
        badgeColor: '#1c2a1f',
        textureColor: '#66bb6a',
    },
    snowy: { icon: 'snow', textColor: '#dbe4e8', badgeColor: '#2e3034', textureColor: '#ffffff' },
} as const;
