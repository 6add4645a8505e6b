const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

// Prefixes of the packages that ship ES modules, JSX or Flow and therefore need Babel.
const UNCOMPILED_PACKAGES = [
  "@bacons",
  "@expo",
  "@react-native",
  "expo",
  "react-native",
  "standard-navigation",
  "uuid",
];

function createProject({ watchPlugins: _watchPlugins, ...preset }, overrides) {
  return {
    ...preset,
    testEnvironment: "<rootDir>/test/setup/environment.js",
    resolver: "<rootDir>/test/setup/resolver.js",
    moduleNameMapper: {
      "^@/assets/(.*)$": "<rootDir>/assets/$1",
      "^@/(.*)$": "<rootDir>/src/$1",
      // expo-router's testing library installs Reanimated's incomplete mock.
      "^react-native-reanimated/mock$": "react-native-reanimated/src/index.ts",
      // Jest cannot match the two wildcards of this package's export pattern.
      "^chrono-node/en$": require.resolve("chrono-node/en"),
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    modulePathIgnorePatterns: ["<rootDir>/(android|ios|dist|dev/dist)/"],
    ...overrides,
  };
}

const logicTests = {
  displayName: "logic",
  testMatch: ["**/*.test.ts"],
  setupFilesAfterEnv: ["<rootDir>/test/setup/common.ts"],
};

const componentTests = {
  testMatch: ["**/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/test/setup/common.ts", "<rootDir>/test/setup/components.ts"],
};

/** @type {import("jest").Config} */
module.exports = {
  // With an empty cache, a file's first render also compiles the lazily required modules.
  testTimeout: 60_000,
  projects: [
    createProject(iosPreset, logicTests),
    createProject(iosPreset, {
      ...componentTests,
      displayName: "ios",
      testPathIgnorePatterns: ["\\.android\\.test\\."],
    }),
    createProject(androidPreset, {
      ...componentTests,
      displayName: "android",
      testPathIgnorePatterns: ["\\.ios\\.test\\."],
    }),
  ],
};
