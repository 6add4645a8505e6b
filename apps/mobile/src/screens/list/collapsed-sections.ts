import type { SettingsStore } from "@/lib/settings/settings";

import type { Section } from "./list-items";

export function setSectionCollapsed(
  settings: SettingsStore,
  section: Section,
  isCollapsed: boolean,
): void {
  const { collapsedSections } = settings.getState();
  if (collapsedSections.includes(section) === isCollapsed) return;
  settings.setState({
    collapsedSections: isCollapsed
      ? [...collapsedSections, section]
      : collapsedSections.filter((name) => name !== section),
  });
}
