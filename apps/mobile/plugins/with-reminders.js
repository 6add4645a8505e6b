/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withReminders(config) {
  return config;
};
