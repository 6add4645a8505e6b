import fc from "fast-check";

import { createFakeStorage } from "../../../test/fake-storage";
import { applyRandomAction, randomActions } from "../../../test/random-actions";
import { openTestCore, readAllRecords } from "../../../test/test-core";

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
