import path from "node:path";

import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_URL,
  SHOULD_START_API,
} from "./e2e/support/environment";
import { PHONE_CONTEXT_OPTIONS, SERVE_ARGUMENTS } from "./e2e/support/preview";
import { findChromiumExecutable } from "./scripts/chromium";
import { API_DIRECTORY, ROOT_DIRECTORY } from "./scripts/workspace";

const previewServer = {
  name: "preview",
  command: `npx serve ${SERVE_ARGUMENTS.join(" ")}`,
  cwd: ROOT_DIRECTORY,
  env: { NO_UPDATE_CHECK: "1" },
  url: PREVIEW_URL,
};

const apiServer = {
  name: "api",
  command: `poetry run python manage.py prepare_database && poetry run python manage.py runserver --noreload 127.0.0.1:${API_PORT} 2>&1`,
  cwd: API_DIRECTORY,
  env: { DATABASE_URL, DJANGO_SETTINGS_MODULE: "dev.settings" },
  url: `${API_URL}/health`,
  timeout: 120_000,
};

export default defineConfig({
  testDir: "e2e",
  testIgnore: "**/e2e/screenshots/**",
  outputDir: path.join(ROOT_DIRECTORY, "test-results"),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromiumExecutable() },
  },
  webServer: SHOULD_START_API ? [previewServer, apiServer] : [previewServer],
});
