import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

const VIEWPORTS = {
  "320": { width: 320, height: 568 },
  "390": { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
  "tablet-portrait": { width: 820, height: 1180 },
};

const COLOR_SCHEMES = ["light", "dark"] as const;

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testIgnore: [],
  projects: Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${sizeName}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
