import type { Page } from "@playwright/test";

import type { Share } from "@/api/types";

import { buildShare } from "../../apps/mobile/test/fake-sharing-server";
import { test } from "../support/fixtures";
import { ListPage } from "../support/list-page";
import { getButton } from "../support/locators";
import { captureState } from "../support/screenshot";
import { openTab } from "../support/tabs";
import { buildError, openSignedInApp, stubApi } from "./stub-api";

const PEOPLE = [{ id: "jonas", displayName: "Jonas Tan", phoneE164: "+12025550143" }];

function buildIncomingShare(fields: Partial<Share>) {
  return buildShare({
    fromUserId: "maya",
    fromDisplayName: "Maya Klein",
    toUserId: "alex",
    ...fields,
  });
}

function buildSharedTask(
  title: string,
  shareFields: object,
  taskFields: object = { delegateId: "jonas" },
) {
  const share = {
    id: title,
    accountId: "alex",
    role: "sender",
    personName: "Jonas Tan",
    identifiers: [],
    revision: 1,
    content: null,
    localDueAt: null,
    error: null,
    ...shareFields,
  };
  return { title, share, ...taskFields };
}

async function captureDetail(page: Page, title: string, name: string) {
  await new ListPage(page).openDetail(title);
  await page.getByTestId("sharing-card").scrollIntoViewIfNeeded();
  await captureState(page, name);
  if (await getButton(page, "Back").isVisible()) await getButton(page, "Back").tap();
}

test("Inbox and incoming task", async ({ page }) => {
  await stubApi(page, [
    buildIncomingShare({
      id: "keys",
      title: "Pick up the keys",
      note: "The agency closes at six.\n\n• Bring your ID\n• Ask about the garage",
      dueAt: "2027-01-09T00:00:00.000Z",
      reminderOn: true,
    }),
    buildIncomingShare({
      id: "contract",
      title: "Read the catering contract and tell me what to change before we sign it",
      fromDisplayName: "Chloé Laurent",
      dueAt: "2027-01-11T20:30:00.000Z",
      hasTime: true,
    }),
  ]);
  await openSignedInApp(page, {
    tasks: [{ title: "Buy stamps" }, buildSharedTask("Book the venue", { status: "accepted" })],
    people: PEOPLE,
  });
  await page.getByText("Pick up the keys").waitFor();
  await captureState(page, "sharing-inbox");

  await page.getByText("Pick up the keys").tap();
  await captureState(page, "sharing-incoming");

  await getButton(page, "Block Maya").tap();
  await captureState(page, "sharing-block-confirmation");

  await page.goto("/incoming?shareId=unknown");
  await page.getByText("Not in your Inbox").waitFor();
  await captureState(page, "sharing-incoming-missing");
});

test("statuses on rows and in Task detail", async ({ page }) => {
  await stubApi(page);
  const receivedShare = { role: "recipient", personName: "Maya Klein" };
  await openSignedInApp(page, {
    people: PEOPLE,
    tasks: [
      buildSharedTask("Pick up the keys", { ...receivedShare, status: "accepted" }, {}),
      buildSharedTask("Return the ladder", { ...receivedShare, status: "cancelled" }, {}),
      buildSharedTask("Write the speech", { status: "declined" }, {}),
      buildSharedTask(
        "Order the cake",
        { status: "pending" },
        { delegateId: "jonas", dueAt: "2027-01-09T00:00" },
      ),
      buildSharedTask("Book the venue", { status: "accepted" }),
      buildSharedTask("Print the tickets", { status: "done" }),
      buildSharedTask("Call the band", { status: "unmatched" }),
      buildSharedTask("Hire chairs", {
        status: "failed",
        error: "This person already has 200 of your tasks waiting for an answer.",
      }),
    ],
  });
  await captureState(page, "sharing-statuses");

  await captureDetail(page, "Pick up the keys", "sharing-detail-received");
  await captureDetail(page, "Book the venue", "sharing-detail-delegated");
  await captureDetail(page, "Hire chairs", "sharing-detail-not-sent");
});

test("offline and signed out by the server", async ({ page }) => {
  const responses = await stubApi(page);
  await openSignedInApp(page, {
    tasks: [{ title: "Buy stamps" }, buildSharedTask("Book the venue", { status: "queued" })],
    people: PEOPLE,
  });
  await page.getByText("offline").waitFor();
  await captureState(page, "sharing-offline");

  responses["GET /shares"] = buildError(401, "not_authenticated", "Sign in to continue.");
  await page.clock.fastForward(30_000);
  await page.getByText("You were signed out").waitFor();
  await captureState(page, "sharing-session-expired");

  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Sign in again" }).tap();
  await captureState(page, "account-session-expired");

  await getButton(page, "Sign out").tap();
  await captureState(page, "account-sign-out-confirmation");
});
