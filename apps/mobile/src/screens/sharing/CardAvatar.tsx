import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/Avatar";

/** Takes up the width of a `CardRow` icon, so that the labels of all rows align. */
export function CardAvatar({ name }: { name: string }): ReactElement {
  return (
    <View style={styles.avatar}>
      <Avatar name={name} size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { marginHorizontal: -3 },
});
