import { loadEnvironmentFile } from "../../scripts/workspace";

loadEnvironmentFile();

function getDefaultDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || "mysql://root@127.0.0.1:3306/offhand");
  url.pathname += "_e2e";
  return url.href;
}

// The defaults differ from those of `npm run dev`, so that both can run at once.
export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT || 8082);
export const API_PORT = Number(process.env.E2E_API_PORT || 8001);
export const DATABASE_URL = process.env.E2E_DATABASE_URL || getDefaultDatabaseUrl();
export const SHOULD_START_API = process.env.E2E_SKIP_API !== "1";

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
