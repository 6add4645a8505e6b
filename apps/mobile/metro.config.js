const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Inline requires evaluate a module when one of its named exports is first used, which shortens
// launch. A module that is needed for its side effect must be imported as `import "module"`.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
