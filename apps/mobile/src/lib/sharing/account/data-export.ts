import type { ApiClient } from "@/api/client";

const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 60;

/** Starts an export, waits for the server's job, and returns the file's text. */
export async function downloadAccountData(api: ApiClient): Promise<string> {
  let dataExport = await api.requestDataExport();
  for (let count = 0; dataExport.status === "pending" && count < MAX_POLL_COUNT; count += 1) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    dataExport = await api.getDataExport(dataExport.id);
  }
  // If the export is still pending, the server refuses with a message that says so.
  return JSON.stringify(await api.downloadDataExport(dataExport.id), null, 2);
}
