/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withICloud(config) {
  return config;
};
