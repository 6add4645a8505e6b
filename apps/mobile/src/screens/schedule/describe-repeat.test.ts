import type { AnchoredPattern } from "@/lib/tasks/recurrence";

import { buildRule } from "../../../test/factories";
import { describeRepeatRule, getRepeatLabel } from "./describe-repeat";

test.each<[Partial<AnchoredPattern>, string]>([
  [{ freq: "daily" }, "Daily"],
  [{ freq: "monthly", interval: 3 }, "Every 3 months"],
  [{ weekdays: [1, 2, 3, 4, 5] }, "Weekdays"],
  [{ weekdays: [1, 2, 3, 4, 5], interval: 2 }, "Every 2 weeks"],
])("the label of %j is %s", (fields, expected) => {
  expect(getRepeatLabel(buildRule(fields))).toBe(expected);
});

test.each<[Partial<AnchoredPattern>, string]>([
  [{ freq: "daily", endsAt: "2027-03-05" }, "Every day, until Mar 5, 2027"],
  [{ freq: "weekly" }, "Every week on Tuesday"],
  [{ weekdays: [0, 6], interval: 2 }, "Every 2 weeks on Saturday and Sunday"],
  [{ weekdays: [1, 3, 5] }, "Every week on Mon, Wed and Fri"],
  [{ weekdays: [1, 2, 3, 4, 5] }, "Every weekday"],
  [{ freq: "monthly" }, "Every month on day 12"],
  [
    { freq: "monthly", anchorAt: "2027-01-31T00:00" },
    "Every month on day 31, or the last day of a shorter month",
  ],
  [{ freq: "yearly" }, "Every year on January 12"],
])("the summary of %j is %s", (fields, expected) => {
  expect(describeRepeatRule(buildRule(fields))).toBe(expected);
});
