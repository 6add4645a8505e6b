import { createStore, type StoreApi } from "zustand/vanilla";

import { subscribeToForeground } from "../app-state";
import {
  getDatePart,
  MINUTE_MS,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from "./local-date";

export type ClockState = { now: LocalDateTime; today: LocalDate };

/** The wall clock at minute resolution, for whatever must change at midnight or at a due time. */
export type Clock = StoreApi<ClockState>;

export function createClock(): Clock {
  return createStore(readClockState);
}

/** Updates `clock` on every minute boundary and on foreground. Returns the stop function. */
export function startClock(clock: Clock): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateClock(): void {
    clearTimeout(timer);
    timer = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    const state = readClockState();
    if (state.now !== clock.getState().now) clock.setState(state);
  }

  updateClock();
  const unsubscribe = subscribeToForeground(updateClock);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function readClockState(): ClockState {
  const now = toLocalDateTime(new Date());
  return { now, today: getDatePart(now) };
}
