import { expect } from "./support/fixtures";
import { getButton } from "./support/locators";
import { listPendingRequests } from "./support/notifications";
import {
  chooseRecipient,
  createUniqueEmail,
  delegateTask,
  dismissNotification,
  getNotification,
  listCapturedMessages,
  type Participant,
  requestAs,
  submitSignInCode,
  test,
} from "./support/sharing";
import { openTab } from "./support/tabs";

const TITLE = "Book the venue";

async function answerNotification(recipient: Participant, answer: "Accept" | "Decline") {
  await getButton(getNotification(recipient, "Alex sent you a task"), answer).tap();
}

async function blockSender({ page }: Participant) {
  await page.getByText("Alex sent you a task").tap();
  await getButton(page, "Block Alex").tap();
  await getButton(page, "Block").tap();
}

test("a task delegated offline reaches the recipient once the connection returns", async ({
  alex,
  maya,
}) => {
  await alex.page.context().setOffline(true);
  await delegateTask(alex, TITLE, maya);
  await expect(alex.list.getRow(TITLE)).toContainText("Queued");
  await expect(alex.list.getHeader("delegated")).toContainText("offline");

  await alex.page.context().setOffline(false);

  await expect(maya.page.getByTestId("inbox-row")).toContainText(TITLE, { timeout: 30_000 });
  await expect(getNotification(maya, "Alex sent you a task")).toHaveCount(1);
  await expect.poll(() => listCapturedMessages(maya.userId)).toMatchObject([{ channel: "push" }]);
  await expect(alex.list.getRow(TITLE)).toContainText("Sent");
  await expect(alex.list.getHeader("delegated")).not.toContainText("offline");
});

test("a declined task returns to the sender's Collected section", async ({ alex, maya }) => {
  await delegateTask(alex, TITLE, maya);
  await dismissNotification(maya, "Alex sent you a task");

  await getButton(maya.page, `Decline ${TITLE}`).tap();

  await expect(alex.list.getTitles("collected")).toHaveText([TITLE]);
  await expect(alex.list.getRow(TITLE)).toContainText("Maya declined");
});

test("the sender sees that a task was accepted", async ({ alex, maya }) => {
  await delegateTask(alex, TITLE, maya);

  await answerNotification(maya, "Accept");

  await expect(alex.list.getRow(TITLE)).toContainText("Accepted");
});

test("the sender sees that a task was finished", async ({ alex, maya }) => {
  await delegateTask(alex, TITLE, maya);
  await answerNotification(maya, "Accept");

  await maya.list.completeTask(TITLE);
  await expect(maya.list.getTitles("done")).toHaveText([TITLE]);
  await maya.page.clock.fastForward(5000);
  await expect(getNotification(alex, "Maya finished your task")).toBeVisible();
  await expect(alex.list.getRows("delegated")).toContainText("Done");
});

test("a task taken back leaves the recipient's Inbox", async ({ alex, maya }) => {
  await delegateTask(alex, TITLE, maya);
  await expect(maya.page.getByTestId("inbox-row")).toBeVisible();

  await alex.list.tapIcon(TITLE);
  await getButton(alex.page, "Take it back").tap();

  await expect(maya.page.getByTestId("inbox-row")).toBeHidden();
  await expect(alex.list.getTitles("collected")).toHaveText([TITLE]);
});

test("a date and a person can be set in one visit", async ({ alex, maya }) => {
  await alex.list.chooseSwipeAction(TITLE, "Delegate");
  await getButton(alex.page, "When, No date").tap();
  await alex.page.getByRole("button", { name: "+1 day" }).tap();

  await alex.page.getByRole("searchbox").fill(maya.email);
  await getButton(alex.page, maya.email).tap();

  await expect(maya.page.getByTestId("inbox-row")).toContainText("Alex · Tomorrow");
});

test("the sender's edit reaches the accepted task", async ({ alex, maya }) => {
  await delegateTask(alex, TITLE, maya);
  await answerNotification(maya, "Accept");
  await dismissNotification(alex, "Maya accepted your task");

  await alex.list.editTitle(TITLE);
  await alex.list.titleEditor.fill("Book the hall");
  await alex.list.titleEditor.press("Enter");

  await expect(maya.list.getTitles("collected")).toHaveText(["Book the hall"]);
});

test("Remind notifies the recipient", async ({ alex, maya }) => {
  await delegateTask(alex, TITLE, maya);
  await dismissNotification(maya, "Alex sent you a task");

  await alex.list.openDetail(TITLE);
  await getButton(alex.page, "Remind Maya").tap();

  await expect(getNotification(maya, "Alex sent you a reminder")).toBeVisible();
});

test("blocking a sender declines their task", async ({ alex, maya }) => {
  await delegateTask(alex, TITLE, maya);

  await blockSender(maya);

  await expect(alex.list.getRow(TITLE)).toContainText("Maya declined");
});

test("a blocked sender can be unblocked in Settings", async ({ alex, maya }) => {
  await delegateTask(alex, TITLE, maya);
  await blockSender(maya);

  await openTab(maya.page, "Settings");
  await maya.page.getByRole("button", { name: "Maya Klein" }).tap();
  await getButton(maya.page, "Blocked people").tap();
  await getButton(maya.page, "Unblock Alex Rivera").tap();
  await expect(maya.page.getByText("Nobody is blocked")).toBeVisible();
});

test("a task delegated during an expired session is sent after signing in again", async ({
  alex,
  maya,
}) => {
  await requestAs(alex, "POST", "/auth/sign-out");
  await expect(alex.page.getByText("You were signed out")).toBeVisible();
  await delegateTask(alex, TITLE, maya);
  await expect(alex.list.getRow(TITLE)).toContainText("Queued");

  await getButton(alex.page, "Sign in").tap();
  await getButton(alex.page, "Send me a code").tap();
  await submitSignInCode(alex.page, alex.email);

  await expect(maya.page.getByTestId("inbox-row")).toContainText(TITLE);
});

test("someone without an account gets the task through the share sheet", async ({ alex }) => {
  const sharedTexts: string[] = [];
  alex.page.on("dialog", (dialog) => {
    sharedTexts.push(dialog.message());
    return dialog.accept();
  });

  await chooseRecipient(alex, TITLE, createUniqueEmail());
  // A quick answer puts this button in the sheet, and a slow one puts it on the row.
  await alex.page.getByRole("dialog", { name: "Who?" }).waitFor({ state: "hidden" });
  await getButton(alex.page, "Send as text").last().tap();

  await expect.poll(() => sharedTexts).toContain(`Share sheet\n\n${TITLE}`);
});

test("a refused share shows the server's reason on its row", async ({ alex }) => {
  await delegateTask(alex, TITLE, alex);

  await expect(alex.list.getRow(TITLE)).toContainText(/send a task to yourself.*Not sent/);
});

test.describe("with a reminder at 10:00", () => {
  test.use({
    senderSeed: {
      tasks: [{ title: TITLE, dueAt: "2027-01-08T10:00", hasTime: true, reminderOn: true }],
    },
  });

  test("the reminder fires for the recipient and not for the sender", async ({ alex, maya }) => {
    await delegateTask(alex, TITLE, maya);
    await dismissNotification(maya, "Alex sent you a task");
    await expect.poll(() => listPendingRequests(maya.page)).toHaveLength(1);

    await maya.page.clock.setSystemTime("2027-01-08T10:00:00-05:00");

    await expect(getNotification(maya, "Reminder from Alex")).toContainText(TITLE);
    await expect.poll(() => listPendingRequests(alex.page)).toEqual([]);
  });
});

test.describe("with a title of 199 letters and an emoji", () => {
  const title = `${"a".repeat(199)}🎉`;
  test.use({ senderSeed: { tasks: [{ title }] } });

  test("the recipient gets the title unchanged", async ({ alex, maya }) => {
    await delegateTask(alex, title, maya);

    await answerNotification(maya, "Accept");

    await expect(maya.list.getTitles("collected")).toHaveText([title]);
  });
});
