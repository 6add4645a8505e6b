import { router, useFocusEffect } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { TabScreen } from "@/components/TabScreen";
import { getStreaks, hasCompletions } from "@/lib/statistics/metrics";
import { selectTip } from "@/lib/tips/tips";
import { useRuntime } from "@/runtime/runtime-context";
import { useToday } from "@/runtime/use-today";
import { TipCard } from "@/screens/tips/TipCard";

import { CompletionsCard } from "./CompletionsCard";
import { OpenTaskCards } from "./OpenTaskCards";
import { StreakCard } from "./StreakCard";

const TITLE = "Statistics";

export function StatisticsScreen(): ReactElement {
  const { statistics, tips } = useRuntime();
  const today = useToday();
  const { dailyStats, hasRebuildFailed, isLoaded } = useStore(statistics.store);
  const tip = useStore(tips.store, selectTip);
  useFocusEffect(tips.rotateTip);
  useEffect(() => void statistics.loadCache(), [statistics]);

  if (!isLoaded) return <TabScreen title={TITLE}>{null}</TabScreen>;
  return (
    <TabScreen title={TITLE}>
      {hasRebuildFailed && (
        <Banner
          action={{ label: "Try again", onPress: statistics.rebuildCache }}
          icon="alert-circle-outline"
          message="History couldn’t be read, so these numbers may be off."
        />
      )}
      {hasCompletions(dailyStats) ? (
        <>
          <StreakCard {...getStreaks(dailyStats, today)} />
          <CompletionsCard dailyStats={dailyStats} today={today} />
          <OpenTaskCards />
        </>
      ) : (
        <EmptyState
          icon="stats-chart"
          message="Swipe a task all the way right, and your first streak begins."
          title="Complete a task to see stats"
        >
          <Button label="Go to your list" onPress={() => router.navigate("/")} variant="text" />
        </EmptyState>
      )}
      <TipCard tip={tip} />
    </TabScreen>
  );
}
