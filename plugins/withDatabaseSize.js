/** Raises AsyncStorage's Android database limit from 6 MB, which 10,000 reports can exceed. */

const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withDatabaseSize(config) {
    return withGradleProperties(config, (gradleConfig) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            '256',
        );
        return gradleConfig;
    });
};
