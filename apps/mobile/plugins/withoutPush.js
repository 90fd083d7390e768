const { withEntitlementsPlist } = require("expo/config-plugins");

/** Notifications are all local, so the app needs no push entitlement. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
