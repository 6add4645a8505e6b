// Runs its arguments in the server's Poetry environment, with the root `.env` loaded.
import { spawnSync } from "node:child_process";

import { API_DIRECTORY, loadEnvironmentFile } from "./workspace";

loadEnvironmentFile();

const { error, status } = spawnSync("poetry", ["run", ...process.argv.slice(2)], {
  cwd: API_DIRECTORY,
  stdio: "inherit",
});
if (error) throw error;
process.exitCode = status ?? 1;
