import { getRetryDelayMs } from "./backoff";

test("the retry delay starts at 2 seconds and doubles", () => {
  expect([1, 2, 3].map(getRetryDelayMs)).toEqual([2000, 4000, 8000]);
});

test("the retry delay never exceeds 5 minutes", () => {
  expect([9, 5000].map(getRetryDelayMs)).toEqual([300_000, 300_000]);
});
