import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { SectionLabel } from "@/components/SectionLabel";
import { StackScreen } from "@/components/StackScreen";
import { Text } from "@/components/Text";
import { goBack } from "@/screens/shell/navigation";
import { spacing, useIsTablet } from "@/theme";

import { GestureCard, type GestureDescription } from "./GestureCard";
import { AddSeveralScene, AddTaskScene, ClearScene } from "./pull-scenes";
import { ReorderScene } from "./ReorderScene";
import { ActionMenuScene, CompleteScene, DeleteScene } from "./swipe-scenes";

const GESTURES: GestureDescription[] = [
  {
    title: "Pull down to add",
    text: "Let go, type the task and press Return.",
    Scene: AddTaskScene,
  },
  {
    title: "Pull further to add several",
    text: "Let go when + turns into ∞. Each Return starts the next task; an empty one finishes.",
    Scene: AddSeveralScene,
  },
  {
    title: "Swipe right to decide",
    text: "Stop halfway for Done, Defer, Schedule and Delegate.",
    Scene: ActionMenuScene,
  },
  {
    title: "Swipe all the way to finish",
    text: "Swipe a done task right to reopen it.",
    Scene: CompleteScene,
  },
  { title: "Swipe left to delete", text: "You have five seconds to undo.", Scene: DeleteScene },
  {
    title: "Hold and drag to reorder",
    text: "A task moves within Collected, Someday, its day or its person.",
    Scene: ReorderScene,
  },
  {
    title: "Pull up to clear",
    text: "At the end of the list, this moves your done tasks to History.",
    Scene: ClearScene,
  },
];

export function GestureGuideScreen(): ReactElement {
  const isTablet = useIsTablet();
  return (
    <StackScreen onBack={goBack} title="Gestures">
      <Text color="textSecondary" style={styles.hint} variant="callout">
        Tap a card to see it move.
      </Text>
      <View style={[styles.cards, isTablet && styles.grid]}>
        {GESTURES.map((gesture) => (
          <GestureCard key={gesture.title} style={isTablet && styles.gridCell} {...gesture} />
        ))}
      </View>
      <SectionLabel>Or just tap</SectionLabel>
      <Card>
        <CardRow
          icon="add"
          label="The plus button"
          subtitle="Adds a task. Hold it to add several."
        />
        <CardRow icon="text-outline" label="A task’s title" subtitle="Lets you rename it." />
        <CardRow
          icon="flash-outline"
          label="A task’s icon"
          subtitle="Changes its date, time or person."
        />
        <CardRow
          icon="chevron-forward"
          label="A task’s arrow"
          subtitle="Opens its note, subtasks and actions."
        />
        <CardRow
          icon="checkmark-done"
          label="Clear, beside Done"
          subtitle="Moves done tasks to History."
        />
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -spacing.md, marginBottom: spacing.xs, paddingHorizontal: spacing.xs },
  cards: { gap: spacing.md },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  gridCell: { flexGrow: 1, flexBasis: "40%" },
});
