import fc from "fast-check";

import { createFakeStorage } from "../../../test/fake-storage";
import { applyRandomAction, randomActions } from "../../../test/random-actions";
import {
  listActiveTitles,
  openTestCore,
  readAllRecords,
  relaunchTestCore,
} from "../../../test/test-core";

test("after a crash between any two writes, a commit is either whole or absent", async () => {
  await fc.assert(
    fc.asyncProperty(randomActions, async (actions) => {
      for (let writeCount = 0, hasCrashed = true; hasCrashed; writeCount += 1) {
        const core = await openTestCore();
        core.storage.remainingWriteCount = writeCount;
        let savedRecords = await readAllRecords(core);
        try {
          for (const action of actions) {
            applyRandomAction(core, action);
            await core.database.flushWrites();
            savedRecords = await readAllRecords(core);
          }
          hasCrashed = false;
        } catch {
          core.database.stopRetrying();
          expect(core.database.status.getState().hasWriteFailed).toBe(true);
        }

        const relaunched = await openTestCore([], createFakeStorage(core.storage.values));
        const interruptedRecords = await readAllRecords(core);
        expect([savedRecords, interruptedRecords]).toContainEqual(await readAllRecords(relaunched));
      }
    }),
    { numRuns: 25 },
  );
});

test.each([0, 1, 2, 3])(
  "an edit repeated after a crash at write %i is saved",
  async (writeCount) => {
    const crashed = await relaunchTestCore(await openTestCore([{ id: "a" }]));
    crashed.storage.remainingWriteCount = writeCount;
    crashed.taskActions.renameTask("a", "Interrupted");
    await Promise.allSettled([crashed.database.flushWrites()]);
    crashed.database.stopRetrying();

    const relaunched = await openTestCore([], createFakeStorage(crashed.storage.values));
    relaunched.taskActions.renameTask("a", "Repeated");

    expect(listActiveTitles(await relaunchTestCore(relaunched))).toEqual(["Repeated"]);
  },
);
