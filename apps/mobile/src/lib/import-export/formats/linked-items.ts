import type { ImportedItem } from "../imported-item";

type LinkedItem = { item: ImportedItem; key: string; parentKey: string };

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
