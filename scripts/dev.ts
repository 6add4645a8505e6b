import { spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import concurrently, { type ConcurrentlyCommandInput } from "concurrently";

import { API_DIRECTORY, loadEnvironmentFile, MOBILE_DIRECTORY } from "./workspace";

const API_PORT = 8000;
const METRO_PORT = 8081;
const MANAGE_COMMAND = "poetry run python manage.py";

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!lanInterface) {
    throw new Error("No LAN address found. Set EXPO_PUBLIC_API_URL to a URL the phone can reach.");
  }
  return lanInterface.address;
}

function createApiCommand(host: string): ConcurrentlyCommandInput {
  return {
    name: "api",
    command: `${MANAGE_COMMAND} runserver ${host}:${API_PORT}`,
    cwd: API_DIRECTORY,
  };
}

function createPreviewCommands(): ConcurrentlyCommandInput[] {
  return [
    createApiCommand("127.0.0.1"),
    {
      name: "app",
      command: `expo start dev --web --localhost --port ${METRO_PORT}`,
      cwd: MOBILE_DIRECTORY,
    },
  ];
}

function createDeviceCommands(): ConcurrentlyCommandInput[] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${getLanAddress()}:${API_PORT}`;
  return [
    createApiCommand("0.0.0.0"),
    {
      name: "app",
      command: `expo start --dev-client --port ${METRO_PORT}`,
      cwd: MOBILE_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
  ];
}

const { values: options } = parseArgs({ options: { device: { type: "boolean" } } });

loadEnvironmentFile();
process.env.DJANGO_SETTINGS_MODULE = "dev.settings";
// Python buffers piped output, which would delay the printed sign-in codes.
process.env.PYTHONUNBUFFERED = "1";

const preparation = spawnSync(`${MANAGE_COMMAND} prepare_database`, {
  cwd: API_DIRECTORY,
  shell: true,
  stdio: "inherit",
});
if (preparation.status !== 0) process.exit(1);

const commands = options.device ? createDeviceCommands() : createPreviewCommands();
concurrently(commands, {
  killOthersOn: ["failure", "success"],
  prefixColors: ["blue", "green"],
}).result.catch(() => {
  process.exitCode = 1;
});
