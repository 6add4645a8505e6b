const { withPlugins } = require("expo/config-plugins");

/** @type {import("react-native-android-widget").Widget} */
const ANDROID_WIDGET = {
  name: "Today",
  label: "Today",
  description: "Today’s and overdue tasks at a glance.",
  previewImage: "./assets/icons/widget-preview.png",
  minWidth: "110dp",
  minHeight: "110dp",
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60 * 1000,
};

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withWidgets(config) {
  config.ios.entitlements = {
    ...config.ios.entitlements,
    "com.apple.security.application-groups": [`group.${config.ios.bundleIdentifier}`],
  };
  return withPlugins(config, [
    "@bacons/apple-targets",
    ["react-native-android-widget", { widgets: [ANDROID_WIDGET] }],
  ]);
};
