import type { Share } from "@/api/types";

import { exceedsLength } from "../../tasks/limits";

const MAX_NAME_LENGTH = 80;

/** For an account that has no name yet, or that was deleted. */
export const UNKNOWN_NAME = "Someone";

export function getSenderName(share: Share): string {
  return share.fromDisplayName ?? UNKNOWN_NAME;
}

export function getRecipientName(share: Share): string {
  return share.toDisplayName ?? UNKNOWN_NAME;
}

export function getFirstName(name: string): string {
  const [firstWord = name] = name.split(" ");
  // A title such as "Dr.", or the first group of a phone number, names nobody.
  return /\p{L}$/u.test(firstWord) ? firstWord : name;
}

/** Returns the message for an invalid `name`, or `null`. */
export function validateName(name: string): string | null {
  if (name.trim() === "") return "Enter a name.";
  return exceedsLength(name.trim(), MAX_NAME_LENGTH)
    ? `A name can have up to ${MAX_NAME_LENGTH} characters.`
    : null;
}
