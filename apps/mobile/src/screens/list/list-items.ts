import { sliceEqualRange } from "@/lib/binary-search";
import type { Task } from "@/lib/tasks/model";

const TASK_SECTIONS = ["collected", "processed", "delegated", "done"] as const;

export type TaskSection = (typeof TASK_SECTIONS)[number];
export type Section = "inbox" | TaskSection;
export type SectionTasks = Record<TaskSection, Task[]>;

export type HeaderItem = { id: string; kind: "header"; section: TaskSection; count: number };

export type EntryMode = "single" | "serial";
export type Entry = {
  id: string;
  kind: "entry";
  mode: EntryMode;
  initialTitle: string;
  /** The last task that this entry added. The field and the next task go below it. */
  afterTaskId: string | null;
  isFirstUse: boolean;
};

/** A task is its own item, so an unchanged task keeps its identity and its row does not re-render. */
export type ListItem = Task | HeaderItem | Entry;

const SECTION_BY_STATE: Record<Task["state"], TaskSection> = {
  collected: "collected",
  scheduled: "processed",
  someday: "processed",
  delegated: "delegated",
  done: "done",
  archived: "done",
};

const sectionCache = new WeakMap<readonly Task[], SectionTasks>();

export function getSection(task: Task): TaskSection {
  return SECTION_BY_STATE[task.state];
}

export function isTaskItem(item: ListItem | undefined): item is Task {
  return item !== undefined && !("kind" in item);
}

function sliceSection(orderedTasks: readonly Task[], section: TaskSection): Task[] {
  return sliceEqualRange(
    orderedTasks,
    (task) => TASK_SECTIONS.indexOf(getSection(task)) - TASK_SECTIONS.indexOf(section),
  );
}

/** Cached for each `orderedTasks` array, because every mounted row reads the result. */
export function groupBySection(orderedTasks: readonly Task[]): SectionTasks {
  let sections = sectionCache.get(orderedTasks);
  if (!sections) {
    sections = {
      collected: sliceSection(orderedTasks, "collected"),
      processed: sliceSection(orderedTasks, "processed"),
      delegated: sliceSection(orderedTasks, "delegated"),
      done: sliceSection(orderedTasks, "done"),
    };
    sectionCache.set(orderedTasks, sections);
  }
  return sections;
}

/** Flattens `sections` into rows. The entry field follows `entry.afterTaskId`, or heads Collected. */
export function buildListItems(
  sections: SectionTasks,
  collapsedSections: readonly string[],
  entry: Entry | null,
): ListItem[] {
  let items: ListItem[] = [];
  for (const section of TASK_SECTIONS) {
    const tasks = sections[section];
    const hasEntry = section === "collected" && entry !== null;
    if (tasks.length === 0 && !hasEntry) continue;

    items.push({ id: `header-${section}`, kind: "header", section, count: tasks.length });
    if (!collapsedSections.includes(section)) items = items.concat(tasks);
    if (hasEntry) {
      const previousIndex = Math.max(
        0,
        items.findIndex((item) => item.id === entry.afterTaskId),
      );
      items.splice(previousIndex + 1, 0, entry);
    }
  }
  return items;
}
