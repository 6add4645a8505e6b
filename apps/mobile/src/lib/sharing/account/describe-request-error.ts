import { ApiError, MissingApiUrlError, NetworkError } from "@/api/errors";

/** The message for a failed account request, or `null` without an error. */
export function describeRequestError(error: Error | null): string | null {
  if (error === null) return null;
  if (error instanceof ApiError) return error.message;
  if (error instanceof NetworkError) {
    return "Can’t reach Offhand. Check your connection and try again.";
  }
  if (error instanceof MissingApiUrlError) {
    return "Sharing isn’t set up in this version of the app.";
  }
  return "That didn’t work on this device. Try again.";
}
