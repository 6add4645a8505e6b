// An identifier is a lower-case e-mail address or an E.164 phone number.
import { getLocales } from "expo-localization";
// Metro evaluates a named import on first use, which keeps the metadata out of the launch.
import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";

import type { User } from "@/api/types";

const MAX_IDENTIFIER_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;
// Address books and messengers wrap copied text in invisible direction marks.
const FORMAT_CHARACTERS = /\p{Cf}/gu;

export function isEmail(identifier: string): boolean {
  return identifier.includes("@");
}

/** The region of numbers without a country code: that of `accountPhone`, else the device's. */
export function getDefaultRegion(accountPhone: string | null): string | null {
  const accountNumber = accountPhone ? parsePhoneNumberFromString(accountPhone) : null;
  return accountNumber?.country ?? getLocales()[0].regionCode;
}

/** Returns `null` if `text` is neither a valid e-mail address nor a valid phone number. */
export function normalizeIdentifier(text: string, region: string | null): string | null {
  const value = text.replace(FORMAT_CHARACTERS, "").trim();
  if (value.length > MAX_IDENTIFIER_LENGTH) return null;
  if (isEmail(value)) return EMAIL_PATTERN.test(value) ? value.toLowerCase() : null;

  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(value, defaultCountry);
  // Parsing also succeeds for a number that cannot exist.
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Explains why `normalizeIdentifier` rejected `text`. */
export function describeInvalidIdentifier(text: string): string {
  if (text.trim() === "") return "Enter an e-mail address or a phone number.";
  return /[@\p{L}]/u.test(text)
    ? "That doesn’t look like an e-mail address. Write it like name@example.com."
    : "That doesn’t look like a phone number. Check it, or start with + and the country code.";
}

export function formatIdentifier(identifier: string): string {
  if (isEmail(identifier)) return identifier;
  const phoneNumber = parsePhoneNumberFromString(identifier);
  return phoneNumber?.formatInternational() ?? identifier;
}

export function formatUserIdentifier({ email, phone }: User): string {
  return email ?? formatIdentifier(phone ?? "");
}
