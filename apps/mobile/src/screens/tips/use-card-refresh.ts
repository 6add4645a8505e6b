import { useEffectEvent, useLayoutEffect } from "react";
import { AppState } from "react-native";

import { subscribeToForeground } from "@/lib/app-state";
import { useRuntime } from "@/runtime/runtime-context";

const IDLE_POLL_INTERVAL_MS = 1000;

/** Lets the tip card appear and expire with the tasks and the clock, but only on an idle list. */
export function useCardRefresh(isListIdle: () => boolean): void {
  const { clock, tasks, tips } = useRuntime();
  const canMoveRows = useEffectEvent(() => isListIdle());

  // A layout effect, so that a card that is due at launch is part of the first frame.
  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshWhenIdle(): void {
      clearTimeout(timer);
      if (AppState.currentState === "background") return;
      if (canMoveRows()) tips.refreshCard();
      else timer = setTimeout(refreshWhenIdle, IDLE_POLL_INTERVAL_MS);
    }

    refreshWhenIdle();
    const stopFunctions = [
      clock.subscribe(refreshWhenIdle),
      tasks.subscribeToCommits(refreshWhenIdle),
      subscribeToForeground(refreshWhenIdle),
      () => clearTimeout(timer),
    ];
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }, [clock, tasks, tips]);
}
