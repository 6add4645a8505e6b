import {
  describeInvalidIdentifier,
  formatIdentifier,
  getDefaultRegion,
  normalizeIdentifier,
} from "./identifiers";

test.each(["020 7946 0958", "+44 (0)20 7946 0958", "0044 20 7946 0958"])(
  "%s in region GB is +442079460958",
  (text) => {
    expect(normalizeIdentifier(text, "GB")).toBe("+442079460958");
  },
);

test("a British national number is invalid in region US", () => {
  expect(normalizeIdentifier("020 7946 0958", "US")).toBeNull();
});

test.each([null, "001"])("an international number is valid in region %s", (region) => {
  expect(normalizeIdentifier("+1 202 555 0143", region)).toBe("+12025550143");
});

test("direction marks around a copied address are ignored", () => {
  expect(normalizeIdentifier("\u202amaya@example.com\u202c", "US")).toBe("maya@example.com");
});

test("an e-mail address is trimmed and lower-cased", () => {
  expect(normalizeIdentifier(" Maya@Example.COM ", "US")).toBe("maya@example.com");
});

test.each([
  "",
  "maya",
  "maya@",
  "maya@example",
  "maya@example..com",
  "a b@example.com",
  "555 0143",
])("%j is invalid", (text) => {
  expect(normalizeIdentifier(text, "US")).toBeNull();
});

test.each([
  ["maya@", /e-mail address/],
  ["555 0143", /country code/],
])("the message for %s matches %s", (text, expected) => {
  expect(describeInvalidIdentifier(text)).toMatch(expected);
});

test("the default region is that of the account's number", () => {
  expect(getDefaultRegion("+442079460958")).toBe("GB");
});

test("a phone number is displayed in groups", () => {
  expect(formatIdentifier("+12025550143")).toBe("+1 202 555 0143");
});
