const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod, withPlugins, withProjectBuildGradle } = require('expo/config-plugins');

const MAVEN_REPOSITORY_BLOCK = `
allprojects {
  repositories {
    maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
  }
}
`;

/**
 * Without this root repository, Gradle cannot resolve `app.notifee:core` in an Expo project.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withMavenRepository = (config) =>
  withProjectBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(MAVEN_REPOSITORY_BLOCK)) {
      modResults.contents += MAVEN_REPOSITORY_BLOCK;
    }
    return gradleConfig;
  });

/**
 * Adds the monochrome drawable that the reminder names as its `smallIcon`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withSmallIcon = (config) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      await cp(
        path.join(projectRoot, 'assets/images/notification-icon.png'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/ic_notification.png'),
      );
      return androidConfig;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withPlugins(config, [withMavenRepository, withSmallIcon]);
