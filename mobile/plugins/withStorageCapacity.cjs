const {withGradleProperties} = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const CAPACITY_MB = 1024;

/** Raises AsyncStorage's 6 MB cap on Android, which one large project would exceed. */
module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(entry => entry.key !== PROPERTY_KEY),
      {type: 'property', key: PROPERTY_KEY, value: String(CAPACITY_MB)},
    ];
    return gradleConfig;
  });
};
