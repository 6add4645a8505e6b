import { sizes, spacing } from "@/theme";

/** The distance from a row's leading edge to its title. */
export const TITLE_INSET_PT = sizes.listMargin + sizes.stateIcon + spacing.md;

/** The height at the bottom of the list that the Undo bar can cover. */
export const UNDO_BAR_CLEARANCE_PT = 72;
