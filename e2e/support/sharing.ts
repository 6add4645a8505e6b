import { randomUUID } from "node:crypto";

import type { Locator, Page } from "@playwright/test";

import type { Schemas } from "@/api/types";

import { API_URL } from "./environment";
import { test as baseTest, expect, openApp, type Seed } from "./fixtures";
import { ListPage } from "./list-page";
import { getButton } from "./locators";
import { getNotifications } from "./notifications";

type CapturedMessage = { channel: string; body: string };

/** A phone that is signed in to its own new account on the real server. */
export type Participant = {
  page: Page;
  list: ListPage;
  email: string;
  userId: string;
};

/** Defined by the preview's entry point. */
declare const offhandRuntime: {
  sharing: {
    account: {
      requestCode(identifier: string): Promise<void>;
      signIn(identifier: string, code: string): Promise<Schemas["User"]>;
      setDisplayName(name: string): Promise<void>;
    };
    refreshShares(): Promise<void>;
  };
};

/** The database outlives a test run, and the server limits sign-in codes per identifier. */
export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function listCapturedMessages(recipient: string): Promise<CapturedMessage[]> {
  const response = await fetch(`${API_URL}/dev/messages?${new URLSearchParams({ recipient })}`);
  return response.json();
}

async function readSignInCode(identifier: string): Promise<string> {
  const messages = await listCapturedMessages(identifier);
  const code = messages.at(-1)?.body.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No sign-in code was sent to ${identifier}.`);
  return code;
}

/** Calls the API with the token that the participant's app holds. */
export async function requestAs(
  { page, userId }: Participant,
  method: string,
  path: string,
): Promise<Response> {
  const token = await page.evaluate((key) => localStorage.getItem(key), `session-token.${userId}`);
  return fetch(API_URL + path, { method, headers: { Authorization: `Bearer ${token}` } });
}

export async function listServerShares(participant: Participant): Promise<Schemas["Share"][]> {
  const page: Schemas["SharePage"] = await (await requestAs(participant, "GET", "/shares")).json();
  return page.shares;
}

export function getNotification({ page }: Participant, text: string): Locator {
  return getNotifications(page).filter({ hasText: text });
}

/** Waits for a notification and closes it, because it covers the top of the screen. */
export async function dismissNotification(participant: Participant, text: string): Promise<void> {
  await getButton(getNotification(participant, text), "Dismiss notification").tap();
}

export async function submitSignInCode(page: Page, identifier: string): Promise<void> {
  const codeField = page.getByLabel("6-digit code");
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(identifier));
}

export async function chooseRecipient(
  { page, list }: Participant,
  title: string,
  email: string,
): Promise<void> {
  await list.chooseSwipeAction(title, "Delegate");
  await page.getByRole("searchbox").fill(email);
  await getButton(page, email).tap();
}

export async function delegateTask(
  sender: Participant,
  title: string,
  { email }: { email: string },
): Promise<void> {
  await chooseRecipient(sender, title, email);
  await expect(sender.page.getByRole("dialog")).toBeHidden();
}

async function signInParticipant(page: Page, name: string, seed?: Seed): Promise<Participant> {
  const email = createUniqueEmail();
  await openApp(page, { seed });
  await page.evaluate(
    (identifier) => offhandRuntime.sharing.account.requestCode(identifier),
    email,
  );
  const userId = await page.evaluate(
    async ({ identifier, code, displayName }) => {
      const { account, refreshShares } = offhandRuntime.sharing;
      const { id } = await account.signIn(identifier, code);
      await Promise.all([account.setDisplayName(displayName), refreshShares()]);
      return id;
    },
    { identifier: email, code: await readSignInCode(email), displayName: name },
  );
  return { page, list: new ListPage(page), email, userId };
}

type SharingFixtures = {
  /** The tasks that Alex starts with. */
  senderSeed: Seed;
  alex: Participant;
  maya: Participant;
};

export const test = baseTest.extend<SharingFixtures>({
  senderSeed: [{ tasks: [{ title: "Book the venue" }] }, { option: true }],
  alex: async ({ page, senderSeed }, provide) => {
    await provide(await signInParticipant(page, "Alex Rivera", senderSeed));
  },
  maya: async ({ createDevicePage }, provide) => {
    await provide(await signInParticipant(await createDevicePage(), "Maya Klein"));
  },
});
