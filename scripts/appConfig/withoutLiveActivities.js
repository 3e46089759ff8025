const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function removeSupportKeys(config) {
  delete config.modResults.NSSupportsLiveActivities;
  delete config.modResults.NSSupportsLiveActivitiesFrequentUpdates;
  return config;
}

/** expo-widgets always declares Live Activities and their push updates. The app has neither. */
module.exports = function withoutLiveActivities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeSupportKeys);
};
