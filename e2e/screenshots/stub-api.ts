import type { Page } from "@playwright/test";

import type { Schemas } from "@/api/types";

import { API_URL } from "../support/environment";
import { openApp, type Seed } from "../support/fixtures";
import { getButton } from "../support/locators";

export const ALEX: Schemas["User"] = {
  id: "alex",
  displayName: "Alex Rivera",
  email: "alex@example.com",
  phone: null,
};

type StubResponse = { status?: number; json?: unknown } | "pending";

/** Responses by `METHOD /path`. A request without one fails as it does offline. */
type StubResponses = Record<string, StubResponse | undefined>;

export function buildError(
  status: number,
  code: Schemas["ErrorCode"],
  message: string,
): StubResponse {
  return { status, json: { code, message } };
}

/** Screenshots need fixed names and rare errors, which the real server cannot give on demand. */
export async function stubApi(page: Page, shares: Schemas["Share"][] = []): Promise<StubResponses> {
  const responses: StubResponses = {
    "POST /auth/request": { status: 204 },
    "POST /auth/verify": { json: { token: "token", user: ALEX } },
    "GET /shares": { json: { shares, cursor: "1", hasMore: false } },
  };
  await page.routeWebSocket(/\/ws$/, () => undefined);
  await page.route(`${API_URL}/**`, async (route, request) => {
    const response = responses[`${request.method()} ${new URL(request.url()).pathname}`];
    if (response !== "pending") await (response ? route.fulfill(response) : route.abort());
  });
  return responses;
}

export async function openSignedInApp(page: Page, seed?: Seed): Promise<void> {
  await openApp(page, { path: "/sign-in", seed });
  await page.getByRole("textbox", { name: "E-mail address" }).fill("alex@example.com");
  await getButton(page, "Send me a code").tap();
  await page.getByLabel("6-digit code").fill("482913");
  await page.waitForURL("/");
}
