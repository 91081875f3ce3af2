const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// The default, 6 MB, cannot hold a large catalog while its replacement is being written.
const LIMIT_MEGABYTES = "64";

module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      LIMIT_MEGABYTES,
    );
    return gradleConfig;
  });
