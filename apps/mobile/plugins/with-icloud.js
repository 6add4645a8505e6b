const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Adds the CloudKit container. `CKContainer.default()` terminates an app that lacks it.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withICloud(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    const entitlements = modConfig.modResults;
    entitlements["com.apple.developer.icloud-services"] = ["CloudKit"];
    entitlements["com.apple.developer.icloud-container-identifiers"] = [
      `iCloud.${config.ios.bundleIdentifier}`,
    ];

    // EAS needs the environment to export an ad hoc build. In Xcode, signing selects it.
    const profile = process.env.EAS_BUILD_PROFILE;
    if (profile) {
      entitlements["com.apple.developer.icloud-container-environment"] =
        profile === "development" ? "Development" : "Production";
    }
    return modConfig;
  });
};
