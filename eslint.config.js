const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = [
    'device',
    'navigation',
    'screens',
    'components',
    'hooks',
    'stores',
    'services',
    'models',
    'utils',
    'theme',
];

const layerZones = LAYERS.flatMap((layer, index) =>
    LAYERS.slice(0, index).map((higherLayer) => ({
        target: `./src/${layer}`,
        from: `./src/${higherLayer}`,
        except: layer === 'screens' ? ['./routes.ts'] : [],
    })),
);

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'sendBeacon'];
const message = 'The app makes no network requests.';

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
    expoConfig,
    { rules: { curly: ['error', 'multi-line'] } },
    {
        files: ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        { target: './App.tsx', from: './src/device' },
                        { target: './src/components', from: './src/stores' },
                        {
                            target: ['./App.tsx', './index.ts', './src'],
                            from: ['./bench', './dev', './test'],
                        },
                    ],
                },
            ],
            'no-console': 'error',
            'no-restricted-globals': [
                'error',
                '__DEV__',
                ...NETWORK_APIS.map((name) => ({ name, message })),
            ],
            'no-restricted-imports': [
                'error',
                { name: 'expo/fetch', message },
                { name: 'react-native', importNames: ['Linking', 'Networking'], message },
            ],
            'no-restricted-properties': [
                'error',
                ...NETWORK_APIS.map((property) => ({ property, message })),
                ...['toSorted', 'groupBy', 'Segmenter'].map((property) => ({
                    property,
                    message: 'Hermes does not implement it.',
                })),
            ],
        },
    },
    {
        files: ['src/components/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'ImportSpecifier[imported.name=/^use(Focused)?Journal/]',
                    message: 'Components take props. Only screens read the store.',
                },
                {
                    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
                    message: 'Colours belong in src/theme.',
                },
            ],
        },
    },
    { files: ['**/*.js'], languageOptions: { globals: globals.node } },
    { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
