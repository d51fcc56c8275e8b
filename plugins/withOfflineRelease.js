/** Removes the INTERNET permission from Android release builds. Debug builds need it for Metro. */

const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

// A build type's manifest takes precedence over the main manifest and those of all libraries.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withOfflineRelease(config) {
    return withDangerousMod(config, [
        'android',
        async (androidConfig) => {
            const directory = path.join(
                androidConfig.modRequest.platformProjectRoot,
                'app/src/release',
            );
            await fs.mkdir(directory, { recursive: true });
            await fs.writeFile(path.join(directory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
            return androidConfig;
        },
    ]);
};
