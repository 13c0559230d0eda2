const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android, and five years of logging take about 15.
const ROOM = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '500' };

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter(({ key }) => key !== ROOM.key), ROOM];
    return gradle;
  });
