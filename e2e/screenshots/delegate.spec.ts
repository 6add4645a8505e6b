import type { Page } from "@playwright/test";

import { openApp, test } from "../support/fixtures";
import { ListPage } from "../support/list-page";
import { getButton } from "../support/locators";
import { captureState } from "../support/screenshot";
import { openSignedInApp, stubApi } from "./stub-api";

const TASKS = [
  {
    id: "venue",
    title: "Book the venue",
    note: "About 40 people, near the river.",
    dueAt: "2027-01-09T18:00",
    hasTime: true,
    reminderOn: true,
  },
];
const PEOPLE = [
  { id: "jonas", displayName: "Jonas Tan", phoneE164: "+12025550143", remoteUserId: "jonas" },
  { id: "maya", displayName: "Maya Klein", email: "maya@example.com", remoteUserId: "maya" },
];

async function openPicker(page: Page, contactsOptions: object, people = PEOPLE) {
  await page.addInitScript(
    (value) => Object.assign(globalThis, { offhandContacts: value }),
    contactsOptions,
  );
  const responses = await stubApi(page);
  responses["POST /users/match"] = { json: { matches: [] } };
  await openSignedInApp(page, { tasks: TASKS, people });
  await new ListPage(page).chooseSwipeAction("Book the venue", "Delegate");
  await page.getByRole("dialog").waitFor();
}

test("picker with contacts", async ({ page }) => {
  await openPicker(page, {});
  await captureState(page, "delegate-before-permission");

  await getButton(page, "Show my contacts").tap();
  await captureState(page, "delegate-contacts");

  await page.getByRole("searchbox").fill("zoe@example.com");
  await captureState(page, "delegate-typed-address");

  await page.getByRole("searchbox").fill("Zoe");
  await captureState(page, "delegate-no-result");

  await page.getByRole("button", { name: "Enter someone else" }).tap();
  const submitButton = getButton(page.getByRole("dialog"), "Delegate");
  await page.getByRole("textbox", { name: "Phone or e-mail" }).fill("555 01");
  await submitButton.tap();
  await captureState(page, "delegate-invalid-entry");

  await page.getByRole("textbox", { name: "Phone or e-mail" }).fill("202 555 0199");
  await submitButton.tap();
  await page.getByText("Zoe isn’t on Offhand").waitFor();
  await captureState(page, "delegate-unmatched");
});

test("picker without contacts", async ({ page }) => {
  await openPicker(page, { permission: "granted", contacts: [] }, []);
  await captureState(page, "delegate-no-contacts");
});

test("picker with selected contacts", async ({ page }) => {
  const contacts = [
    {
      id: "long",
      name: "Maximiliana Featherstonehaugh-Cholmondeley",
      phones: [],
      emails: ["maximiliana.featherstonehaugh@example.com"],
    },
  ];
  await openPicker(page, { permission: "limited", contacts }, []);
  await captureState(page, "delegate-limited");
});

test("picker with contacts denied", async ({ page }) => {
  await openPicker(page, { permission: "denied" }, []);
  await captureState(page, "delegate-denied");
});

test("picker signed out", async ({ page }) => {
  await openApp(page, { path: "/delegate?taskId=venue", seed: { tasks: TASKS } });
  await getButton(page, "Show my contacts").tap();
  await captureState(page, "delegate-signed-out");
});
