const path = require("node:path");

const { getConfig } = require("expo/config");

const { exp: app } = getConfig(path.dirname(__dirname), { skipPlugins: true });

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: app.name,
  slug: app.slug,
  version: app.version,
  scheme: app.scheme,
  userInterfaceStyle: app.userInterfaceStyle,
  platforms: ["web"],
  web: { output: "single" },
  // Route types are generated once, in the parent project.
  experiments: { ...app.experiments, typedRoutes: false },
};
