import { formatCount } from "./format-count";

test("a count of one takes the singular", () => {
  expect(formatCount(1, "task")).toBe("1 task");
});

test("a large count has a group separator", () => {
  expect(formatCount(60_000, "task")).toMatch(/^60\D000 tasks$/);
});
