import type { ReactElement } from "react";

import { typography } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { useFontScale } from "./use-font-scale";

/** An icon within a line of `metadata` text, which grows with that text. */
export function MetadataIcon({ name }: { name: IconName }): ReactElement {
  const size = typography.metadata.fontSize * useFontScale();
  return <Icon color="textSecondary" name={name} size={size} />;
}
