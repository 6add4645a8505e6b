import assert from "node:assert/strict";
import { execSync } from "node:child_process";

import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from "./workspace";

function runCommand(command: string, cwd: string): void {
  execSync(command, { cwd, stdio: "inherit" });
}

function readWorkingTreeChanges(): string {
  return execSync("git status --porcelain --untracked-files=all . && git diff .", {
    cwd: MOBILE_DIRECTORY,
    encoding: "utf8",
    maxBuffer: Infinity,
  });
}

// Without it, prebuild asks for confirmation when there are uncommitted changes.
process.env.EXPO_NO_GIT_STATUS = "1";

const changesBeforePrebuild = readWorkingTreeChanges();
runCommand("expo prebuild --clean --no-install", MOBILE_DIRECTORY);
assert.equal(
  readWorkingTreeChanges(),
  changesBeforePrebuild,
  "expo prebuild changed files that Git does not ignore. Run `git status` to list them.",
);

runCommand("expo export --platform ios --platform android --source-maps", MOBILE_DIRECTORY);
runCommand("tsx --test --test-reporter=spec scripts/native-checks/*.test.ts", ROOT_DIRECTORY);
