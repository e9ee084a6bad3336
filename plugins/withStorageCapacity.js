const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** A full diary of 50,000 entries takes about 16 MB; AsyncStorage's default cap is 6 MB. */
const DATABASE_SIZE_MB = 64;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
