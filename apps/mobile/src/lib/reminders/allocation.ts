import { HOUR_MS } from "../dates/local-date";

const PRIORITY_WINDOW_MS = 48 * HOUR_MS;

/** One future firing of a reminder. All candidates of one reminder share its `reminderId`. */
export type Candidate = {
  reminderId: string;
  firstFireAtMs: number;
  fireAtMs: number;
  /** 0 for the first firing. */
  repeatIndex: number;
};

export type Allocation<Value> = {
  selected: Value[];
  /** The earliest first firing that does not fit. If set, `selected` leaves one slot free. */
  firstOmitted: Value | undefined;
};

/**
 * Fills `capacity` in this order: the nearest reminder with all its repeats, first firings within
 * 48 hours, their repeats evenly, and the rest by time.
 */
export function allocateCapacity<Value extends Candidate>(
  candidates: readonly Value[],
  capacity: number,
  nowMs: number,
): Allocation<Value> {
  const timeOrder = [...candidates].sort((first, second) => first.fireAtMs - second.fireAtMs);
  const nearestFirings = timeOrder.filter(
    ({ reminderId }) => reminderId === timeOrder[0]?.reminderId,
  );
  const priorityFirings = timeOrder.filter(
    ({ firstFireAtMs }) => firstFireAtMs <= nowMs + PRIORITY_WINDOW_MS,
  );
  const priorityRepeats = interleaveReminders(
    priorityFirings.filter((candidate) => !isFirstFiring(candidate)),
  );
  const priorityOrder = [
    ...new Set([
      ...nearestFirings,
      ...priorityFirings.filter(isFirstFiring),
      ...priorityRepeats,
      ...timeOrder,
    ]),
  ];

  const selectedCount = priorityOrder.slice(capacity).some(isFirstFiring) ? capacity - 1 : capacity;
  return {
    selected: priorityOrder.slice(0, selectedCount),
    firstOmitted: priorityOrder.slice(selectedCount).find(isFirstFiring),
  };
}

function isFirstFiring(candidate: Candidate): boolean {
  return candidate.repeatIndex === 0;
}

/** Orders `candidates` round-robin: every reminder's next one, then every reminder's second. */
function interleaveReminders<Value extends Candidate>(candidates: readonly Value[]): Value[] {
  const rounds: Value[][] = [];
  const countsByReminder = new Map<string, number>();
  for (const candidate of candidates) {
    const roundIndex = countsByReminder.get(candidate.reminderId) ?? 0;
    countsByReminder.set(candidate.reminderId, roundIndex + 1);
    (rounds[roundIndex] ??= []).push(candidate);
  }
  return rounds.flat();
}
