import type { Settings } from "../settings/settings";
import type { Person, Task } from "../tasks/model";

export type SkippedItem = { label: string; reason: string };

/** What a file holds, before it is compared with the app's data. */
export type ImportContents = {
  formatName: string;
  /** Only a backup has edit times, so only its records can update existing ones. */
  isBackup: boolean;
  /** Each id occurs once. */
  tasks: Task[];
  people: Person[];
  settings: Partial<Settings>;
  skippedItems: SkippedItem[];
  /** The number of tasks whose date or repeat was not understood and went into the note. */
  scheduleInNoteCount?: number;
};
