import { hex as getContrastRatio } from 'wcag-contrast';

import { conditionThemes, gradients, palette, sceneColors } from '../../src/theme';

// axe cannot measure text on gradients or drawings, so those pairs are checked here.
test.each([
    ...gradients.button.map((background) => [palette.textStrong, background]),
    ...Object.values(sceneColors)
        .flatMap((colors) => colors.sky)
        .map((background) => [palette.accentTextBright, background]),
    ...Object.values(conditionThemes).map((theme) => [theme.textColor, theme.badgeColor]),
    ...Object.values(sceneColors).map((colors) => [palette.textStrong, colors.badge]),
    [palette.textStrong, palette.dangerSurface],
])('%s on %s reaches 4.5:1', (textColor, backgroundColor) => {
    expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(4.5);
});
