const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's cap on Android, where the default of 6 MB holds only a few long documents. */
module.exports = function withAsyncStorageLimit(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
};
