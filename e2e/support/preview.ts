import type { BrowserContextOptions } from "@playwright/test";

import { PREVIEW_PORT, PREVIEW_URL } from "./environment";
import { VIEWPORTS } from "./viewports";

/** Arguments of `serve` for the output of `npm run build:preview`. */
export const SERVE_ARGUMENTS = [
  "apps/mobile/dev/dist",
  "--single",
  "--no-clipboard",
  "--no-compression",
  "--no-request-logging",
  `--listen=tcp://127.0.0.1:${PREVIEW_PORT}`,
];

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: VIEWPORTS["390"],
  hasTouch: true,
  isMobile: true,
  locale: "en-US",
  timezoneId: "America/New_York",
} satisfies BrowserContextOptions;
