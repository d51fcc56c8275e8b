/**
 * Gives Android's date dialog the app's accent. The picker library's own plugin would do so too,
 * but it also forces a light theme.
 */

const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAccentColor(config) {
    return withAndroidStyles(config, (stylesConfig) => {
        stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
            add: true,
            parent: AndroidConfig.Styles.getAppThemeGroup(),
            name: 'colorAccent',
            value: '#d8b4fe',
        });
        return stylesConfig;
    });
};
