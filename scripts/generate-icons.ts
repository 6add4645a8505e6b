import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { darkColors, lightColors } from "@/theme/colors";

import { findChromiumExecutable } from "./chromium";
import { MOBILE_DIRECTORY } from "./workspace";

const ICON_DIRECTORY = path.join(MOBILE_DIRECTORY, "assets/icons");

const DEFAULT_OPTIONS = {
  source: "mark.svg",
  width: 1024,
  height: 1024,
  scale: 1,
  color: lightColors.surface,
  background: "transparent",
};

// A launcher shows only the central 72 of an adaptive icon's 108 dp.
const ADAPTIVE_SCALE = 72 / 108;

const IMAGES: Record<string, Partial<typeof DEFAULT_OPTIONS>> = {
  "icon.png": { background: lightColors.primary },
  "icon-dark.png": { color: darkColors.primary },
  "adaptive-foreground.png": { scale: ADAPTIVE_SCALE },
  "monochrome.png": { scale: ADAPTIVE_SCALE, color: "black" },
  "notification.png": { width: 96, height: 96, scale: 1.4, color: "white" },
  "splash.png": { color: lightColors.primary },
  "splash-dark.png": { color: darkColors.primary },
  "widget-preview.png": { source: "widget-preview.svg", width: 1020, height: 540 },
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumExecutable() });
  const page = await browser.newPage();
  for (const [fileName, options] of Object.entries(IMAGES)) {
    const { source, width, height, scale, color, background } = { ...DEFAULT_OPTIONS, ...options };
    await page.setViewportSize({ width, height });
    await page.setContent(`
      <style>
        body { margin: 0; overflow: hidden; color: ${color}; background: ${background} }
        svg { display: block; scale: ${scale} }
      </style>
      ${readFileSync(path.join(ICON_DIRECTORY, source), "utf8")}`);
    await page.screenshot({ path: path.join(ICON_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
