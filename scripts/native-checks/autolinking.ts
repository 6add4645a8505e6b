import { execSync } from "node:child_process";

import { MOBILE_DIRECTORY } from "../workspace";

export function runAutolinking<Output>(command: string, platform: "android" | "apple"): Output {
  const output = execSync(`npx expo-modules-autolinking ${command} --platform ${platform} --json`, {
    cwd: MOBILE_DIRECTORY,
    encoding: "utf8",
  });
  return JSON.parse(output);
}
