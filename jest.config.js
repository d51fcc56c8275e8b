const createPhoneProject = (platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/{unit,storage,app}/*.test?(.${platform}).js`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
});

module.exports = {
    testTimeout: 120_000,
    projects: [
        createPhoneProject('ios'),
        createPhoneProject('android'),
        {
            displayName: 'prebuild',
            testMatch: ['<rootDir>/test/release/prebuild.test.js'],
            transform: {},
        },
        {
            displayName: 'bundles',
            testMatch: ['<rootDir>/test/release/bundles.test.js'],
            transform: {},
        },
    ],
};
