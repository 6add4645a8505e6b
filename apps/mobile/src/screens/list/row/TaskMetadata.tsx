import { Fragment, type ReactElement } from "react";

import { MetadataIcon } from "@/components/MetadataIcon";
import { Text } from "@/components/Text";

import type { MetadataSegment } from "./use-metadata-segments";

type TaskMetadataProps = { segments: MetadataSegment[]; lineCount: number };

export function TaskMetadata({ segments, lineCount }: TaskMetadataProps): ReactElement {
  return (
    <Text color="textSecondary" numberOfLines={lineCount} variant="metadata">
      {segments.map(({ text, icon, color }, index) => (
        <Fragment key={index}>
          {index > 0 && " · "}
          {icon && <MetadataIcon name={icon} />}
          {icon && " "}
          {color ? (
            <Text color={color} variant="metadata" weight="medium">
              {text}
            </Text>
          ) : (
            text
          )}
        </Fragment>
      ))}
    </Text>
  );
}
