const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB in all, which a week without signal would fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    ),
  }));
