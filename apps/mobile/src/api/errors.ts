import type { ErrorCode } from "./types";

/** The server answered with an error. `message` is written for the user. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No answer came from the server: no connection, a timeout, or a response from a captive portal. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

export class MissingApiUrlError extends Error {
  override name = "MissingApiUrlError";
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether repeating the request would give the same error. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
