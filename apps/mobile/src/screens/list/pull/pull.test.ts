import { getListTranslation, getPullAction, getPullDistance, updateEdgePositions } from "./pull";

test.each([
  [59, null],
  [60, "single"],
  [119, "single"],
  [120, "serial"],
  [-79, null],
  [-80, "clear"],
])("a pull of %d pt has the action %s", (distance, action) => {
  expect(getPullAction(distance)).toBe(action);
});

test("travel that scrolls the list to its top does not count as a pull", () => {
  const positions = updateEdgePositions({ top: 300, bottom: 300 }, 300, { top: 100, bottom: 900 });
  expect(getPullDistance(positions, 470)).toBe(70);
});

test("travel that scrolls the list to its bottom does not count as a pull", () => {
  const positions = updateEdgePositions({ top: 600, bottom: 600 }, 600, { top: 900, bottom: 50 });
  expect(getPullDistance(positions, 470)).toBe(-80);
});

test("a pull up ends when more rows are mounted below", () => {
  const positions = updateEdgePositions({ top: 1500, bottom: 600 }, 500, { top: 900, bottom: 400 });
  expect(getPullDistance(positions, 500)).toBe(0);
});

test("the list follows the finger exactly through every threshold", () => {
  expect([120, -80].map(getListTranslation)).toEqual([120, -80]);
});

test("the list resists a pull far past the last threshold", () => {
  expect(getListTranslation(240)).toBe(170);
});
