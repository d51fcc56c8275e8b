/** Inspects the output of `npm run build:phones`. */

const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist');

function readOutputJson(relativePath) {
    return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
    const { bundle, assets } = readOutputJson('metadata.json').fileMetadata[platform];

    test('holds no project code but the entry point, App and src', () => {
        const topLevelNames = readOutputJson(`${bundle}.map`)
            .sources.filter((source) => source.startsWith('/') && !source.includes('node_modules'))
            .map((source) => source.split('/')[1]);
        expect(new Set(topLevelNames)).toEqual(new Set(['index.ts', 'App.tsx', 'src']));
    });

    test('is under 3.5 MB of bytecode', () => {
        expect(bundle).toMatch(/\.hbc$/);
        expect(fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size).toBeLessThan(3_500_000);
    });

    test('ships two text fonts and one icon font', () => {
        expect(assets.filter((asset) => asset.ext === 'ttf')).toHaveLength(3);
    });
});
