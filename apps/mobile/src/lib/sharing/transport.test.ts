import { createApiClient } from "@/api/client";

import { describeRequestError } from "./account/describe-request-error";
import { createNetworkTransport, resolveApiUrl } from "./transport";

test("a release build accepts an HTTPS address, without its trailing slash", () => {
  expect(resolveApiUrl("https://api.offhand.test/", false)).toBe("https://api.offhand.test");
});

test("a release build refuses an HTTP address", () => {
  expect(resolveApiUrl("http://api.offhand.test", false)).toBeNull();
});

test("a development build accepts an HTTP address", () => {
  expect(resolveApiUrl("http://api.offhand.test", true)).toBe("http://api.offhand.test");
});

test("without an address, a request explains that sharing is not set up", async () => {
  const api = createApiClient(createNetworkTransport(resolveApiUrl(undefined, false)));

  const message = await api.requestSignInCode("alex@example.com").catch(describeRequestError);

  expect(message).toBe("Sharing isn’t set up in this version of the app.");
});
