import { parseCodeInput } from "./sign-in-code";

test.each([
  ["a typed digit is appended", "48", "482", "482"],
  ["Backspace removes a digit", "482913", "48291", "48291"],
  ["a pasted code loses its separator", "", "482 913", "482913"],
  [
    "a pasted message gives its code",
    "",
    "482913 is your Offhand code. It works for 10 minutes.",
    "482913",
  ],
  ["a pasted code replaces typed digits", "11", "11482913", "482913"],
  ["a digit after a complete code starts a new one", "111111", "1111114", "4"],
])("%s", (_name, previousCode, text, expected) => {
  expect(parseCodeInput(previousCode, text)).toBe(expected);
});
