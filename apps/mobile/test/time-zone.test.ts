import { setTimeZone } from "./time-zone";

test("setTimeZone changes the local time of a date", () => {
  setTimeZone("Asia/Tokyo");

  expect(new Date("2027-01-08T12:00:00Z").getHours()).toBe(21);
});

test("each test starts in America/New_York", () => {
  expect(new Date("2027-01-08T12:00:00Z").getHours()).toBe(7);
});
