/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withSharing(config) {
  return config;
};
