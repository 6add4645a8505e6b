import type { LocalDateTime } from "../dates/local-date";
import type { RepeatPattern } from "../tasks/model";

export type ImportedDue = { dueAt: LocalDateTime; hasTime: boolean };

/** A task or subtask as another format describes it. */
export type ImportedItem = {
  /** The same whenever the same file is read; the task's id derives from it. */
  identity: string;
  /** Set by formats that carry Offhand's own ids. */
  id?: string;
  title: string;
  /** Paragraphs of the note; empty ones are dropped. */
  notes: string[];
  due?: ImportedDue;
  reminderOn?: boolean;
  repeat?: RepeatPattern;
  /** Whether a date or repeat was not understood and is in `notes` instead. */
  hasScheduleInNote?: boolean;
  isSomeday?: boolean;
  isCompleted?: boolean;
  createdAt?: Date;
  completedAt?: Date;
  children: ImportedItem[];
};

export type LinkedItem = { item: ImportedItem; key: string; parentKey: string };

/** A note paragraph for a value that Offhand has no field for; empty if `value` is. */
export function createLabelledNote(label: string, value: string): string {
  return value && `${label}: ${value}`;
}

/**
 * Makes each item a child of its topmost ancestor and returns those ancestors. An item whose
 * parent is missing, or whose ancestors form a cycle, stays a task of its own.
 */
export function nestLinkedItems(links: LinkedItem[]): ImportedItem[] {
  const linksByKey = new Map(links.filter((link) => link.key).map((link) => [link.key, link]));
  const roots = new Map<LinkedItem, LinkedItem | null>();

  /** Returns `null` for a cycle. Caching each ancestor's root keeps a long chain linear. */
  function findRoot(link: LinkedItem): LinkedItem | null {
    const path = new Set<LinkedItem>();
    let topmost = link;
    let next: LinkedItem | undefined = link;
    while (next && !path.has(next) && !roots.has(next)) {
      path.add(next);
      topmost = next;
      next = linksByKey.get(next.parentKey);
    }
    const root = next ? (roots.get(next) ?? null) : topmost;
    for (const member of path) roots.set(member, root);
    return root;
  }

  const rootItems: ImportedItem[] = [];
  for (const link of links) {
    const root = findRoot(link);
    if (root === null || root === link) rootItems.push(link.item);
    else root.item.children.push(link.item);
  }
  return rootItems;
}
