import type { Page, Route } from "@playwright/test";
import fc from "fast-check";

import { API_URL } from "./support/environment";
import { expect, openApp } from "./support/fixtures";
import { listCapturedMessages, listServerShares, type Participant, test } from "./support/sharing";

/** Defined by the preview's entry point. */
declare const offhandRuntime: {
  refreshInBackground(): Promise<void>;
  sharing: {
    delegateTask(taskId: string, recipient: object): void;
    inbox: { acceptShare(shareId: string): void };
  };
};

const TITLES = ["A", "B", "C", "D"];

async function loseResponse(route: Route) {
  await route.fetch();
  await route.abort();
}

const FAULTS: ((route: Route) => Promise<void>)[] = [
  loseResponse,
  loseResponse,
  (route) => route.abort(),
  (route) => route.fulfill({ status: 503, json: { code: "service_unavailable", message: "" } }),
  (route) => route.fulfill({ status: 429, json: { code: "rate_limited", message: "" } }),
  (route) => route.fulfill({ contentType: "text/html", body: "<h1>Hotel Wi-Fi</h1>" }),
];

/** Makes about half of the page's next 30 share requests fail. */
async function injectFaults(page: Page, seed: number) {
  const faults = fc.sample(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }), {
    seed,
    numRuns: 30,
  });
  await page.route(
    new RegExp(`^${API_URL}/shares`),
    (route) => faults.shift()?.(route) ?? route.continue(),
  );
}

/** Repeats a background refresh, which skips the backoff, until `assertion` holds. */
async function refreshUntil(participants: Participant[], assertion: () => Promise<void>) {
  await expect(async () => {
    for (const { page } of participants)
      await page.evaluate(() => offhandRuntime.refreshInBackground());
    await assertion();
  }).toPass({ intervals: [50] });
}

test.use({ senderSeed: { tasks: TITLES.map((title) => ({ id: title, title })) } });

test("faults and a relaunch mid-send leave one share per task, accepted on both sides", async ({
  alex,
  maya,
}) => {
  // The server creates the first share, and the app is closed before the response arrives.
  await alex.page.route(`${API_URL}/shares`, async (route) => void (await route.fetch()), {
    times: 1,
  });
  await alex.page.evaluate(
    ({ taskIds, recipient }) =>
      taskIds.forEach((id) => offhandRuntime.sharing.delegateTask(id, recipient)),
    {
      taskIds: TITLES,
      recipient: { displayName: "Maya", contactRef: null, identifiers: [maya.email] },
    },
  );
  await expect(maya.page.getByTestId("inbox-row")).toHaveCount(1);
  await injectFaults(alex.page, 1);
  await injectFaults(maya.page, 2);
  await openApp(alex.page);
  await refreshUntil([alex, maya], async () => {
    expect(await maya.page.getByTestId("inbox-row").count()).toBe(TITLES.length);
  });

  const shareIds = (await listServerShares(maya)).map(({ id }) => id);
  await maya.page.evaluate(
    (ids) => ids.forEach((id) => offhandRuntime.sharing.inbox.acceptShare(id)),
    shareIds,
  );
  await refreshUntil([maya, alex], async () => {
    expect(await alex.list.getRows().filter({ hasText: "Accepted" }).count()).toBe(TITLES.length);
  });

  const shares = await listServerShares(alex);
  expect(shares.map(({ title, status }) => `${title} ${status}`).sort()).toEqual(
    TITLES.map((title) => `${title} accepted`),
  );
  expect((await maya.list.getTitles().allTextContents()).sort()).toEqual(TITLES);
  expect(await listCapturedMessages(maya.userId)).toHaveLength(TITLES.length);
  for (const { page } of [alex, maya]) await page.unrouteAll({ behavior: "ignoreErrors" });
});
