import { sizes, spacing } from "@/theme";

/** The distance from a row's leading edge to its title. */
export const TITLE_INSET_PT = sizes.listMargin + sizes.stateIcon + spacing.md;
