import { z } from "zod";

import { settingsSchema } from "../settings/settings";
import { personSchema } from "../tasks/model";
import { selectLaterVersion, type VersionedRecord } from "../tasks/versioning";
import type { ImportContents } from "./import-contents";
import { ImportError } from "./import-error";
import { DAMAGED_ENTRY_REASON, validateTasks } from "./validate-tasks";

const BACKUP_FORMAT = "offhand-backup";
const BACKUP_VERSION = 1;

const DAMAGED_MESSAGE = "This backup is damaged or incomplete. Export it again and retry.";

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

/** The settings that make sense on another device. */
export const portableSettingsSchema = settingsSchema
  .pick({ soundId: true, nagMinutes: true, defaultReminderTime: true })
  .partial();

// Records are validated one by one, so that one bad record does not cost the rest.
const bodySchema = z.object({
  tasks: z.array(z.unknown()),
  people: z.array(z.unknown()),
  settings: portableSettingsSchema,
});

type BackupBody = z.infer<typeof bodySchema> & { rawStorage?: Record<string, string | null> };

export function serializeBackup(body: BackupBody, now: Date): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    ...body,
  });
}

export function parseBackup(text: string): ImportContents {
  const body = parseBody(text);
  const { tasks, skippedItems } = validateTasks(body.tasks);
  const people = body.people.flatMap((value, index) => {
    const person = personSchema.safeParse(value).data;
    if (person) return person;
    skippedItems.push({ label: `Person ${index + 1}`, reason: DAMAGED_ENTRY_REASON });
    return [];
  });

  const { settings } = body;
  return {
    formatName: "Offhand backup",
    isBackup: true,
    tasks: listLatestVersions(tasks),
    people: listLatestVersions(people),
    settings,
    skippedItems,
  };
}

/** A recovery file can hold several versions of one record. */
function listLatestVersions<Value extends VersionedRecord>(records: Value[]): Value[] {
  const recordsById = new Map<string, Value>();
  for (const record of records) {
    recordsById.set(record.id, selectLaterVersion(recordsById.get(record.id), record));
  }
  return [...recordsById.values()];
}

function parseBody(text: string): BackupBody {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw new ImportError(DAMAGED_MESSAGE);
  }

  const header = headerSchema.safeParse(value).data;
  if (!header) throw new ImportError("This JSON file isn’t an Offhand backup.");
  if (header.version > BACKUP_VERSION) {
    throw new ImportError("A newer version of Offhand made this backup. Update the app and retry.");
  }

  const body = bodySchema.safeParse(value).data;
  if (!body) throw new ImportError(DAMAGED_MESSAGE);
  return body;
}
