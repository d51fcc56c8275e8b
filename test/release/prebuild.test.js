/** Generates the native projects in a temporary directory, which needs no SDK and no network. */

const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { XML } = require('expo/config-plugins');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cairnbook-prebuild-'));

function readOutputFile(relativePath) {
    return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function getAppManifestPath(sourceSet) {
    return path.join(outputDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`);
}

function findLibraryManifestPaths() {
    return Object.keys(require('../../package-lock.json').packages)
        .map((packagePath) =>
            path.join(PROJECT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
        )
        .filter(fs.existsSync);
}

/** Applies the manifests from lowest to highest priority, as Gradle's manifest merger does. */
async function getMergedPermissions(buildType) {
    const permissions = new Set();
    for (const manifestPath of [
        ...findLibraryManifestPaths(),
        getAppManifestPath('main'),
        getAppManifestPath(buildType),
    ]) {
        const { manifest } = await XML.readXMLAsync({ path: manifestPath });
        for (const { $: attributes } of manifest['uses-permission'] ?? []) {
            if (attributes['tools:node'] === 'remove') {
                permissions.delete(attributes['android:name']);
            } else {
                permissions.add(attributes['android:name']);
            }
        }
    }
    return [...permissions];
}

beforeAll(() => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
        fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
            recursive: true,
        });
    }
    fs.symlinkSync(
        path.join(PROJECT_DIRECTORY, 'node_modules'),
        path.join(outputDirectory, 'node_modules'),
        'junction',
    );
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
        cwd: outputDirectory,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
    });
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

test('an Android release build has no permissions', async () => {
    expect(await getMergedPermissions('release')).toEqual([]);
});

test('an Android debug build can reach Metro', async () => {
    expect(await getMergedPermissions('debug')).toContain('android.permission.INTERNET');
});

test('Android cloud backup is off', () => {
    expect(readOutputFile('android/app/src/main/AndroidManifest.xml')).toContain(
        'android:allowBackup="false"',
    );
});

test("Android's database limit is 256 MB", () => {
    expect(readOutputFile('android/gradle.properties')).toMatch(
        /^AsyncStorage_db_size_in_MB=256$/m,
    );
});

test('iOS has no usage prompts', () => {
    expect(readOutputFile('ios/Cairnbook/Info.plist')).not.toContain('UsageDescription');
});

test("iOS keeps AsyncStorage's exclusion from backups", () => {
    expect(readOutputFile('ios/Cairnbook/Info.plist')).not.toContain(
        'RCTAsyncStorageExcludeFromBackup',
    );
});

test('both apps are named Cairnbook', () => {
    expect(readOutputFile('ios/Cairnbook/Info.plist')).toMatch(
        /CFBundleDisplayName<\/key>\s*<string>Cairnbook</,
    );
    expect(readOutputFile('android/app/src/main/res/values/strings.xml')).toContain(
        '"app_name">Cairnbook<',
    );
});

test("Android's date dialog follows the dark theme, with the app's accent", () => {
    const styles = readOutputFile('android/app/src/main/res/values/styles.xml');
    expect(styles).toContain('name="colorAccent"');
    expect(styles).not.toContain('Theme.AppCompat.Light');
});

test('iOS adopts the scene life cycle, without which it stops at launch on iOS 27', () => {
    expect(readOutputFile('ios/Cairnbook/Info.plist')).toMatch(
        /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>\w*SceneDelegate</,
    );
});

test("Android's navigation bar has light buttons and no scrim", () => {
    const styles = readOutputFile('android/app/src/main/res/values/styles.xml');
    expect(styles).toMatch(/"android:enforceNavigationBarContrast"[^>]*>false</);
    expect(styles).toMatch(/"android:windowLightNavigationBar"[^>]*>false</);
});
