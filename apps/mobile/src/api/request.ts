import type { z } from "zod";

import { ApiError, NetworkError } from "./errors";
import { errorSchema } from "./response-schemas";

// `fetch` has no timeout of its own on Android.
export const REQUEST_TIMEOUT_MS = 10_000;

export type HttpResult = { data?: unknown; error?: unknown; response: Response };
export type HttpCall = (signal: AbortSignal) => Promise<HttpResult>;

/** Resolves with a 2xx result. Rejects with `ApiError` or `NetworkError`. */
export async function performCall(call: HttpCall): Promise<HttpResult> {
  const result = await callWithTimeout(call);
  if (result.response.ok) return result;

  const { code, message, fields = {} } = parseBody(errorSchema, result.error);
  const [fieldMessage] = Object.values(fields).flat();
  throw new ApiError(result.response.status, code, fieldMessage ?? message);
}

export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new NetworkError("The response body does not match the API schema.", {
    cause: result.error,
  });
}

async function callWithTimeout(call: HttpCall): Promise<HttpResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await call(controller.signal);
  } catch (cause) {
    throw new NetworkError("The request did not return a readable response.", { cause });
  } finally {
    clearTimeout(timer);
  }
}
