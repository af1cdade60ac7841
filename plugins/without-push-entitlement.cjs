const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the remote push entitlement that expo-notifications adds, since all notifications are
 * local. Mods run in reverse order, so this plugin is listed before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
