import { getFirstName } from "./names";

test.each([
  ["Maya Klein", "Maya"],
  ["Dr. Okafor", "Dr. Okafor"],
])("%s is addressed as %s", (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});
