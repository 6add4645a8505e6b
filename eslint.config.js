const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const SOURCE_DIRECTORY = "./apps/mobile/src";

// Each key is a path under src/, and its value lists the paths that it must not import.
const FORBIDDEN_IMPORTS = {
  app: ["api", "platform"],
  screens: ["api", "app", "platform"],
  components: ["api", "app", "platform", "runtime", "screens", "widgets"],
  theme: ["api", "app", "components", "lib", "platform", "runtime", "screens", "widgets"],
  runtime: ["api", "app", "platform", "screens"],
  platform: ["api", "app", "screens"],
  widgets: ["api", "app", "components", "platform", "screens"],
  lib: ["app", "components", "platform", "runtime", "screens", "theme", "widgets"],
  api: ["app", "components", "platform", "runtime", "screens", "theme", "widgets"],
};

const FEATURE_DOMAINS = [
  "capture",
  "history",
  "import-export",
  "reminders",
  "sharing",
  "statistics",
  "sync",
  "tips",
].map((domain) => `lib/${domain}`);

function createZone(target, sources) {
  return {
    target: `${SOURCE_DIRECTORY}/${target}`,
    from: sources.map((source) => `${SOURCE_DIRECTORY}/${source}`),
    message: "Imports point one way: routes, screens, runtime, lib domains, lib/tasks, storage.",
  };
}

const importZones = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([target, sources]) => createZone(target, sources)),
  createZone("lib/tasks", FEATURE_DOMAINS),
  createZone("lib/settings", FEATURE_DOMAINS),
  createZone("lib/storage", [...FEATURE_DOMAINS, "lib/settings", "lib/tasks"]),
  createZone("lib/!(sharing)/**", ["api"]),
  {
    target: [SOURCE_DIRECTORY, "./apps/mobile/index.tsx", "./apps/mobile/modules"],
    from: ["./apps/mobile/dev", "./apps/mobile/test"],
    message: "A release build must work without dev/ and test/.",
  },
];

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    "**/dist/",
    "**/expo-env.d.ts",
    "apps/api/",
    "apps/mobile/android/",
    "apps/mobile/ios/",
    "apps/mobile/src/api/schema.d.ts",
    "playwright-report/",
    "test-results/",
  ]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: `${__dirname}/apps/mobile/tsconfig.json` } },
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
      // tsc reports the same errors, and these rules parse every imported package again.
      "import/default": "off",
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    ignores: ["**/*.test.{ts,tsx}"],
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
    },
  },
]);
