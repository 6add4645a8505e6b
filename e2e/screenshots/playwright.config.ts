import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";
import type { DeviceOptions } from "../support/fixtures";
import { VIEWPORTS } from "../support/viewports";

const COLOR_SCHEMES = ["light", "dark"] as const;

export default defineConfig<DeviceOptions>({
  ...baseConfig,
  testDir: ".",
  testIgnore: [],
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    ...Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
      COLOR_SCHEMES.map((colorScheme) => ({
        name: `${sizeName}-${colorScheme}`,
        use: { viewport, colorScheme },
      })),
    ),
    {
      name: "320-light-large-text",
      use: { viewport: VIEWPORTS["320"], colorScheme: "light", fontScale: 2 },
    },
    {
      name: "390-dark-large-text",
      use: { viewport: VIEWPORTS["390"], colorScheme: "dark", fontScale: 2 },
    },
  ],
});
