import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";

const WINDOW_HEIGHT_FRACTION = 0.62;

export function EmptyList(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={{ minHeight: height * WINDOW_HEIGHT_FRACTION }}>
      <EmptyState
        icon="arrow-down"
        message="Pull further, until + turns into ∞, to add several in a row."
        title="Pull down to add a task"
      />
    </View>
  );
}
