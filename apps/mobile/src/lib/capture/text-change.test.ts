import { classifyTextChange } from "./text-change";

test("text without a line break is an edit", () => {
  expect(classifyTextChange("Buy", "Buy s")).toEqual({ kind: "edit" });
});

test.each(["Buy stamps\n", "Buy \nstamps"])("the lone line break in %j is Return", (text) => {
  expect(classifyTextChange("Buy stamps", text)).toEqual({ kind: "return" });
});

test.each([
  "Milk\nEggs",
  "Milk\r\nEggs\r\n",
  "Milk\u2028Eggs",
  "\n  Milk  \n\n\tEggs",
  "- Milk\n• Eggs\n- ",
  "+ Milk\n* Eggs",
  "1. Milk\n2) Eggs",
  "- [ ] Milk\n☐ Eggs",
])("the paste %j has the lines Milk and Eggs", (text) => {
  expect(classifyTextChange("", text)).toEqual({ kind: "paste", lines: ["Milk", "Eggs"] });
});

test("a pasted line keeps a leading number that is no list marker", () => {
  expect(classifyTextChange("", "1.5 kg flour\n-5 degrees")).toEqual({
    kind: "paste",
    lines: ["1.5 kg flour", "-5 degrees"],
  });
});
