import { buildTask, type TaskSeed } from "../../../test/factories";
import { openTestCore, relaunchTestCore } from "../../../test/test-core";
import { addToDate, joinDateTime } from "../dates/local-date";
import { listMovableTaskIds } from "./tip-rules";
import { openTips, selectTip } from "./tips";

const OVERDUE_TASK = { id: "overdue", dueAt: "2027-01-07T00:00" };

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T09:41:00-05:00") }));
afterEach(() => jest.useRealTimers());

async function openList(seeds: TaskSeed[]) {
  const core = await openTestCore(seeds);
  const tips = await openTips(core);
  tips.refreshCard();
  function refreshOnDate(today: string) {
    core.clock.setState({ today, now: joinDateTime(today) });
    tips.refreshCard();
  }
  return { core, tips, refreshOnDate, isCardVisible: () => tips.store.getState().isCardVisible };
}

test.each([
  [10, false],
  [11, true],
])("with %i collected tasks, the card's visibility is %s", async (taskCount, expected) => {
  const { isCardVisible } = await openList(Array.from({ length: taskCount }, () => ({})));
  expect(isCardVisible()).toBe(expected);
});

test("the card stays after its overdue task is completed", async () => {
  const { core, tips, isCardVisible } = await openList([OVERDUE_TASK]);
  core.taskActions.completeTask("overdue");
  tips.refreshCard();
  expect(isCardVisible()).toBe(true);
});

test("a dismissed card stays hidden after a relaunch on the same day", async () => {
  const { core, tips } = await openList([OVERDUE_TASK]);
  tips.dismissCard();
  const relaunchedTips = await openTips(await relaunchTestCore(core));
  relaunchedTips.refreshCard();
  expect(relaunchedTips.store.getState().isCardVisible).toBe(false);
});

test("a dismissed card returns on the next day", async () => {
  const { tips, refreshOnDate, isCardVisible } = await openList([OVERDUE_TASK]);
  tips.dismissCard();
  refreshOnDate("2027-01-09");
  expect(isCardVisible()).toBe(true);
});

test("a card that is no longer needed ends with its day", async () => {
  const { core, refreshOnDate, isCardVisible } = await openList([OVERDUE_TASK]);
  core.taskActions.completeTask("overdue");
  refreshOnDate("2027-01-09");
  expect(isCardVisible()).toBe(false);
});

test("the tip does not change within a day", async () => {
  const { tips } = await openList([OVERDUE_TASK]);
  tips.rotateTip();
  expect(selectTip(tips.store.getState()).title).toBe("Start with a verb");
});

test("all 30 tips appear before one repeats, even when days are skipped", async () => {
  const { tips, refreshOnDate } = await openList([OVERDUE_TASK]);
  const titles = Array.from({ length: 31 }, (_, index) => {
    refreshOnDate(addToDate("2027-01-08", index * 3, "day"));
    return selectTip(tips.store.getState()).title;
  });
  expect(new Set(titles.slice(0, 30)).size).toBe(30);
  expect(titles[30]).toBe(titles[0]);
});

test("only the user's own tasks from earlier days can be moved to today", () => {
  const tasks = [
    buildTask(OVERDUE_TASK),
    buildTask({ dueAt: "2027-01-08T07:00", hasTime: true }),
    buildTask({ dueAt: "2027-01-07T00:00", delegateId: "maya" }),
    buildTask({ dueAt: "2027-01-07T00:00", state: "done" }),
  ];
  expect(listMovableTaskIds(tasks, "2027-01-08")).toEqual(["overdue"]);
});
