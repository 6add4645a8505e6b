import { act, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/dates/local-date";

import { advanceTime } from "../../../test/interactions";
import { renderWithRuntime } from "../../../test/render-app";
import { DailyTipCard } from "./DailyTipCard";

const TEN_COLLECTED_TASKS = Array.from({ length: 10 }, () => ({}));

test("the card appears only once the list is idle", async () => {
  const isListIdle = jest.fn(() => false);
  const { runtime } = await renderWithRuntime(<DailyTipCard isListIdle={isListIdle} />, {
    tasks: TEN_COLLECTED_TASKS,
  });
  await act(async () => runtime.taskActions.addTasks(["Eleventh"]));
  await advanceTime(5000);
  expect(screen.queryByTestId("tip-card")).toBeNull();

  isListIdle.mockReturnValue(true);
  await advanceTime(1000);
  expect(screen.getByTestId("tip-card")).toBeOnTheScreen();
});

test("without an overdue task, the card offers no move", async () => {
  await renderWithRuntime(<DailyTipCard isListIdle={() => true} />, {
    tasks: [...TEN_COLLECTED_TASKS, {}],
  });
  expect(screen.getByTestId("tip-card")).not.toHaveTextContent(/Move overdue/);
});

test("at midnight the card shows the next tip", async () => {
  await renderWithRuntime(<DailyTipCard isListIdle={() => true} />, {
    now: "2027-01-08T23:59",
    tasks: [{ dueAt: "2027-01-07T00:00" }],
  });
  await advanceTime(MINUTE_MS);
  expect(screen.getByText("Do the tiny ones now")).toBeOnTheScreen();
});
