import { existsSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.dirname(__dirname);
export const API_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/api");
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");

/** Loads the optional root `.env`. Variables that are already set keep their values. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(ROOT_DIRECTORY, ".env");
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}
