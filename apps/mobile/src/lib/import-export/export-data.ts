import type { AppCore } from "../core";
import { toLocalDate } from "../dates/local-date";
import { createTaskComparator } from "../tasks/ordering";
import { portableSettingsSchema, serializeBackup } from "./backup";
import type { OutgoingFile } from "./file-adapter";
import { serializeCsv } from "./formats/offhand-csv";

export type ExportFormat = "backup" | "csv";

/** Writes every task, archived ones included. Rejects if the archive cannot be read. */
export async function createExportFile(core: AppCore, format: ExportFormat): Promise<OutgoingFile> {
  await core.tasks.loadArchive();
  const { orderedTasks, archivedTasks, people } = core.tasks.store.getState();
  const tasks = orderedTasks.concat([...archivedTasks.values()].sort(createTaskComparator(people)));
  const now = new Date();

  if (format === "csv") {
    return {
      name: `offhand-tasks-${toLocalDate(now)}.csv`,
      mimeType: "text/csv",
      text: serializeCsv(tasks, people),
    };
  }
  const settings = portableSettingsSchema.parse(core.settings.getState());
  return {
    name: `offhand-backup-${toLocalDate(now)}.json`,
    mimeType: "application/json",
    text: serializeBackup({ tasks, people: [...people.values()], settings }, now),
  };
}
