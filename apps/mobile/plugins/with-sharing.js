const { withPlugins } = require("expo/config-plugins");

const CONTACTS_PERMISSION =
  "Offhand lists your contacts so that you can hand a task to one of them. Only the person you pick is looked up.";

/**
 * Declares read access to contacts, and secure storage without biometrics.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withSharing(config) {
  return withPlugins(config, [
    ["expo-contacts", { contactsPermission: CONTACTS_PERMISSION }],
    // The library's backup rules omit the task database, so with-task-storage supplies its own.
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
  ]);
};
