import { randomInt } from "node:crypto";
import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { expect, openApp, relaunchApp } from "./support/fixtures";
import { getButton } from "./support/locators";
import { createUniqueEmail, submitSignInCode, test } from "./support/sharing";
import { openTab } from "./support/tabs";

async function requestCode(page: Page, fieldLabel: string, text: string) {
  await page.getByRole("textbox", { name: fieldLabel }).fill(text);
  await getButton(page, "Send me a code").tap();
}

async function openAccount(page: Page) {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Alex Rivera" }).tap();
}

test("a first sign-in by phone creates an account with the typed name", async ({ page }) => {
  const subscriberNumber = randomInt(2_000_000, 10_000_000);
  await openApp(page, { path: "/settings" });
  await page.getByRole("button", { name: "Sign in to share" }).tap();
  await getButton(page, "Use a phone number instead").tap();

  await requestCode(page, "Phone number", `(202) ${subscriberNumber}`);
  await submitSignInCode(page, `+1202${subscriberNumber}`);
  await page.getByRole("textbox", { name: "Your name" }).fill("Jonas Tan");
  await getButton(page, "Done").tap();

  await expect(page.getByRole("button", { name: "Jonas Tan, Sharing as +1 202" })).toBeVisible();
});

test("a session survives a relaunch", async ({ alex: { page, email } }) => {
  await relaunchApp(page, "/settings");

  await expect(getButton(page, `Alex Rivera, Sharing as ${email}`)).toBeVisible();
});

test("signing in from the Delegate picker returns to it", async ({ page }) => {
  const email = createUniqueEmail();
  const seed = { tasks: [{ id: "venue", title: "Book the venue" }] };
  await openApp(page, { path: "/delegate?taskId=venue", seed });
  await getButton(page, "Sign in").tap();

  await requestCode(page, "E-mail address", email);
  await submitSignInCode(page, email);
  await page.getByRole("textbox", { name: "Your name" }).fill("Alex Rivera");
  await getButton(page, "Done").tap();

  await expect(page.getByRole("dialog", { name: "Who?" })).toBeVisible();
});

test("a wrong code is explained at the field", async ({ page }) => {
  await openApp(page, { path: "/sign-in" });
  await requestCode(page, "E-mail address", createUniqueEmail());

  await page.getByLabel("6-digit code").fill("000000");

  await expect(page.getByRole("alert")).toContainText("Check it and try again");
});

test("the account export holds the user's data", async ({ alex: { page, email } }) => {
  await openAccount(page);
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Export account data" }).tap();

  const text = await readFile(await (await download).path(), "utf8");
  expect(JSON.parse(text)).toMatchObject({ user: { email, displayName: "Alex Rivera" } });
});

test("signing out other devices expires their sessions", async ({ alex, createDevicePage }) => {
  const otherPage = await createDevicePage();
  await openApp(otherPage, { path: "/sign-in" });
  await requestCode(otherPage, "E-mail address", alex.email);
  await submitSignInCode(otherPage, alex.email);
  await expect(otherPage).toHaveURL("/");
  await openAccount(alex.page);

  await getButton(alex.page, "Sign out other devices").tap();
  await getButton(alex.page.getByRole("alertdialog"), "Sign out other devices").tap();

  await expect(otherPage.getByText("You were signed out")).toBeVisible();
});

test("deleting the account signs out and keeps the tasks", async ({ alex: { page, list } }) => {
  await openAccount(page);

  await getButton(page, "Delete account").tap();
  await getButton(page.getByRole("alertdialog"), "Delete account").tap();

  await expect(page.getByRole("button", { name: "Sign in to share" })).toBeVisible();
  await openTab(page, "List");
  await expect(list.getTitles()).toHaveText(["Book the venue"]);
});
