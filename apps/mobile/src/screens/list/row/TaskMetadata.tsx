import { Fragment, type ReactElement } from "react";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";

import type { MetadataSegment } from "./use-metadata-segments";

type TaskMetadataProps = { segments: MetadataSegment[]; lineCount: number };

export function TaskMetadata({ segments, lineCount }: TaskMetadataProps): ReactElement {
  return (
    <Text color="textSecondary" numberOfLines={lineCount} variant="metadata">
      {segments.map(({ text, icon, color }, index) => (
        <Fragment key={index}>
          {index > 0 && " · "}
          {icon && <Icon color="textSecondary" name={icon} size={13} />}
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
