import { openApp, test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { captureState } from "../support/screenshot";
import { openTab } from "../support/tabs";
import { ALEX, buildError, openSignedInApp, stubApi } from "./stub-api";

test("sign-in identifier", async ({ page }) => {
  const responses = await stubApi(page);
  await openApp(page, { path: "/sign-in" });
  await captureState(page, "account-identifier");

  await getButton(page, "Use a phone number instead").tap();
  await page.getByRole("textbox").fill("555 01");
  await getButton(page, "Send me a code").tap();
  await captureState(page, "account-identifier-invalid");

  responses["POST /auth/request"] = undefined;
  await page.getByRole("textbox").fill("202 555 0143");
  await getButton(page, "Send me a code").tap();
  await page.getByText("Can’t reach Offhand").waitFor();
  await captureState(page, "account-unreachable");

  responses["POST /auth/request"] = "pending";
  await getButton(page, "Send me a code").tap();
  await captureState(page, "account-sending");
});

test("sign-in code and name", async ({ page }) => {
  const responses = await stubApi(page);
  const codeField = page.getByLabel("6-digit code");
  await openApp(page, { path: "/sign-in" });
  await page.getByRole("textbox").fill("alex@example.com");
  await getButton(page, "Send me a code").tap();
  await codeField.fill("482");
  await captureState(page, "account-code");

  responses["POST /auth/verify"] = buildError(
    400,
    "code_incorrect",
    "That code isn’t right. Check it and try again.",
  );
  await codeField.fill("482913");
  await page.getByText("isn’t right").waitFor();
  await captureState(page, "account-code-wrong");

  responses["POST /auth/verify"] = buildError(
    400,
    "code_expired",
    "That code has expired. Ask for a new one.",
  );
  await page.clock.fastForward("11:00");
  await getButton(page, "Continue").tap();
  await page.getByText("has expired").waitFor();
  await captureState(page, "account-code-expired");

  responses["POST /auth/request"] = buildError(
    429,
    "rate_limited",
    "The limit is 5 codes in 1 hour. Try again in 49 minutes.",
  );
  await getButton(page, "Send a new code").tap();
  await page.getByText("The limit is").waitFor();
  await captureState(page, "account-code-rate-limited");

  responses["POST /auth/verify"] = {
    json: { token: "token", user: { ...ALEX, displayName: null } },
  };
  await codeField.fill("730155");
  await page.getByRole("textbox", { name: "Your name" }).fill("Alex Rivera");
  await captureState(page, "account-display-name");
});

test("account and blocked people", async ({ page }) => {
  const responses = await stubApi(page);
  await openSignedInApp(page);
  await openTab(page, "Settings");
  await captureState(page, "settings-signed-in");

  await page.getByRole("button", { name: "Alex Rivera" }).tap();
  await captureState(page, "account-overview");

  await getButton(page, "Edit name").tap();
  await captureState(page, "account-edit-name");
  await getButton(page, "Cancel").tap();

  await getButton(page, "Delete account").tap();
  await captureState(page, "account-delete-confirmation");
  await getButton(page.getByRole("alertdialog"), "Delete account").tap();
  await page.getByText("Can’t reach Offhand").waitFor();
  await captureState(page, "account-delete-failed");
  await getButton(page, "Cancel").tap();

  await getButton(page, "Blocked people").tap();
  await getButton(page, "Try again").waitFor();
  await captureState(page, "account-blocked-error");

  const blocks = ["Ben Rossi", "Maximiliana Featherstonehaugh"].map((displayName, index) => ({
    userId: `user-${index}`,
    displayName,
    createdAt: "2027-01-05T12:00:00.000Z",
  }));
  responses["GET /users/me/blocks"] = { json: { blocks } };
  await getButton(page, "Try again").tap();
  await getButton(page, "Unblock Ben Rossi").waitFor();
  await captureState(page, "account-blocked-people");

  responses["DELETE /users/me/blocks/user-0"] = { status: 204 };
  responses["GET /users/me/blocks"] = { json: { blocks: [] } };
  await getButton(page, "Unblock Ben Rossi").tap();
  await page.getByText("Nobody is blocked").waitFor();
  await captureState(page, "account-blocked-empty");
});
