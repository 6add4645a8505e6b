import { readFileSync } from "node:fs";
import path from "node:path";

import { SPLASH_SCREEN } from "../../apps/mobile/app.config";
import { MOBILE_DIRECTORY } from "../../scripts/workspace";
import { test } from "../support/fixtures";
import { captureState } from "../support/screenshot";

// The system draws the splash screen, so this page lays out the same configuration.
test("the splash screen", async ({ page, colorScheme }) => {
  const { image, backgroundColor } = colorScheme === "dark" ? SPLASH_SCREEN.dark : SPLASH_SCREEN;
  const imageData = readFileSync(path.join(MOBILE_DIRECTORY, image), "base64");
  await page.setContent(`
    <html lang="en">
      <title>Offhand</title>
      <meta name="viewport" content="width=device-width">
      <body style="display: grid; place-items: center; margin: 0; background: ${backgroundColor}">
        <img alt="Offhand" width="${SPLASH_SCREEN.imageWidth}" src="data:image/png;base64,${imageData}">
      </body>
    </html>
  `);
  await captureState(page, "splash");
});
