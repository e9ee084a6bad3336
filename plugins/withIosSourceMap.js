const { withXcodeProject } = require('expo/config-plugins');

/**
 * Moves Hermes debug information from the release bytecode to a source map, as Android does by default.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withXcodeProject(config, (xcodeConfig) => {
    xcodeConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return xcodeConfig;
  });
