import { findDateSuggestion } from "./date-suggestion";

// A Friday.
const NOW = new Date("2027-01-08T09:41");

test.each([
  ["Call Mum tomorrow 6pm", "Call Mum", "2027-01-09T18:00"],
  ["Standup 14:30", "Standup", "2027-01-08T14:30"],
  ["Dentist at 3", "Dentist", "2027-01-08T15:00"],
  ["Call the bank at 8am", "Call the bank", "2027-01-09T08:00"],
  ["Flight tomorrow morning at 6", "Flight", "2027-01-09T06:00"],
  ["Check the oven in 20 minutes", "Check the oven", "2027-01-08T10:01"],
  ["Lunch at noon", "Lunch", "2027-01-08T12:00"],
  ["Take out the bins tonight", "Take out the bins", "2027-01-08T20:00"],
  ["Gym tomorrow morning", "Gym", "2027-01-09T09:00"],
])("%j suggests %j at %s with a reminder", (text, title, dueAt) => {
  expect(findDateSuggestion(text, NOW)).toEqual({
    title,
    schedule: { dueAt, hasTime: true, reminderOn: true },
  });
});

test.each([
  ["Pay rent on Monday", "Pay rent", "2027-01-11T00:00"],
  ["Pay rent by Jan 15", "Pay rent", "2027-01-15T00:00"],
  ["File taxes by 4/15", "File taxes", "2027-04-15T00:00"],
  ["Renew the permit in 2 weeks", "Renew the permit", "2027-01-22T00:00"],
  ["Call Bob tomorrow about the car", "Call Bob about the car", "2027-01-09T00:00"],
  ["Today: water the plants", "water the plants", "2027-01-08T00:00"],
  ["Buy sun cream tomorrow", "Buy sun cream", "2027-01-09T00:00"],
  ["Call May tomorrow", "Call May", "2027-01-09T00:00"],
  ["Turn the heating on tomorrow", "Turn the heating on", "2027-01-09T00:00"],
])("%j suggests %j on %s without a reminder", (text, title, dueAt) => {
  expect(findDateSuggestion(text, NOW)).toEqual({
    title,
    schedule: { dueAt, hasTime: false, reminderOn: false },
  });
});

test.each([
  "Buy sun cream",
  "Add 1/2 cup sugar",
  "SAT prep",
  "Call May",
  "Sit in the sun",
  "Put on sun cream",
  "March on city hall",
  "Morning run",
  "Plan weekend trip",
  "Read Monday’s notes",
  "Read John 3:16",
  "Run for 30 minutes",
  "Buy 2 m cable",
  "Visit flat 12 a",
  "Do it now",
  "File receipts from yesterday",
  "Review last week",
  "Tomorrow",
])("%j suggests no date", (text) => {
  expect(findDateSuggestion(text, NOW)).toBeNull();
});
