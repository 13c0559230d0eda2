const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-widgets always asks for push notifications, which the app does not use. A plugin listed
// earlier runs later, so this one stands before it in app.json.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
