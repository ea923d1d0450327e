const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE_MB = 1024;

/** Raises AsyncStorage's 6 MB limit on Android, which a long offline queue would exceed. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_SIZE_MB),
    );
    return modConfig;
  });
};
