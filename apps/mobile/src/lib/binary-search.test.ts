import { findPartitionIndex, sliceEqualRange } from "./binary-search";

test("the partition index is that of the first failing item", () => {
  expect(findPartitionIndex([1, 2, 2, 3], (item) => item < 2)).toBe(1);
});

test("the partition index is the length when every item passes", () => {
  expect(findPartitionIndex([1, 2, 3], (item) => item < 4)).toBe(3);
});

test("an equal range holds every match", () => {
  expect(sliceEqualRange([1, 2, 2, 3], (item) => item - 2)).toEqual([2, 2]);
});

test("an equal range without a match is empty", () => {
  expect(sliceEqualRange([1, 3], (item) => item - 2)).toEqual([]);
});
