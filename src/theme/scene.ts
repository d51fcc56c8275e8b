/** Colours of the cairn illustration. Gradient stops run from top to bottom. */

export const sceneColors = {
    dusk: {
        sky: ['#150f2c', '#2c1757', '#5a2483'],
        horizonGlow: '#f08aa0',
        star: '#f5ecff',
        farRidge: '#3f2070',
        farRidgeHighlight: '#6b3c9c',
        nearRidge: '#27154a',
        ground: '#150d26',
        badge: '#1f1240',
    },
    dawn: {
        sky: ['#10163a', '#26306c', '#4c4690'],
        horizonGlow: '#ffb884',
        star: '#8f9bd6',
        farRidge: '#34357a',
        farRidgeHighlight: '#6a62ab',
        nearRidge: '#1f2150',
        ground: '#11122b',
        badge: '#181d4a',
    },
} as const;

export const stoneColors = {
    granite: ['#b4aac2', '#7f7591', '#453d57'],
    sandstone: ['#dcc6b6', '#a68f82', '#61504f'],
    slate: ['#b3bbd3', '#7c86a3', '#454a66'],
    limestone: ['#eee1d6', '#bba99e', '#706162'],
    amethyst: ['#fbf5ff', '#d8b4fe', '#9560d6'],
    grey: ['#a8a8ad', '#75757b', '#424247'],
} as const;

export const sceneLighting = {
    highlight: '#ffffff',
    shadow: '#08040f',
    sun: '#ffe6c4',
} as const;
