/** Draws the icons, the splash image and the favicon from the Dashboard's own cairn. */

import { sceneColors } from '../../src/theme/scene';
import { runWithPreview } from '../previewBrowser';

const { sky, horizonGlow, ground } = sceneColors.dusk;
const DUSK_BACKGROUND = [
    `radial-gradient(130% 24% at 50% 100%, ${ground} 99.5%, transparent)`,
    `radial-gradient(85% 42% at 30% 82%, ${horizonGlow}, transparent)`,
    `linear-gradient(${sky.join(', ')} 80%)`,
].join(', ');

// `cairnScale` keeps the adaptive icon and the splash image inside Android's circular masks.
const IMAGES = [
    { path: 'assets/icon.png', size: 1024, cairnScale: 0.8, background: DUSK_BACKGROUND },
    { path: 'dev/public/favicon.png', size: 256, cairnScale: 0.94, background: DUSK_BACKGROUND },
    {
        path: 'assets/adaptive-background.png',
        size: 1024,
        cairnScale: 0,
        background: DUSK_BACKGROUND,
    },
    {
        path: 'assets/adaptive-foreground.png',
        size: 1024,
        cairnScale: 0.48,
        background: 'transparent',
    },
    { path: 'assets/splash.png', size: 1024, cairnScale: 0.82, background: 'transparent' },
];

void runWithPreview(async (browser, previewUrl) => {
    const dashboard = await browser.newPage();
    await dashboard.goto(`${previewUrl}?sample=100`);
    await dashboard.getByTestId('cairn-total').waitFor();
    const stoneMarkup = await dashboard
        .getByTestId('cairn-stone')
        .evaluateAll((stones) => stones.map((stone) => stone.innerHTML).join(''));

    for (const { path, size, cairnScale, background } of IMAGES) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        await page.setContent(`
            <style>
                html { height: 100%; background: ${background}; }
                svg { position: fixed; inset: 0; transform: scale(${cairnScale}) translateY(-2%); }
            </style>
            ${stoneMarkup}`);
        await page.screenshot({ path, omitBackground: true });
    }
});
