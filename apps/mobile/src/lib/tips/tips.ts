import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { AppCore } from "../core";
import { localDateSchema } from "../dates/schemas";
import { openPersistedStore } from "../storage/persisted-store";
import { TIPS, type Tip } from "./tip-catalog";
import { isTipNeeded } from "./tip-rules";

const tipsStateSchema = z.object({
  /** The index in `TIPS` of the tip that was shown on `lastTipShownOn`. */
  tipIndex: z.int().min(0),
  /** The last day on which the List's card appeared. */
  cardShownOn: localDateSchema.nullable(),
  isCardVisible: z.boolean(),
});

export type TipsState = z.infer<typeof tipsStateSchema>;

/** Only screens call these functions, so a background launch uses up no tip. */
export type Tips = {
  store: StoreApi<TipsState>;
  /** Moves to the next tip, unless one was already shown today. */
  rotateTip(): void;
  /** Removes an earlier day's card, and shows today's if the tasks call for it. */
  refreshCard(): void;
  dismissCard(): void;
};

export async function openTips({ database, clock, settings, tasks }: AppCore): Promise<Tips> {
  const store = await openPersistedStore<TipsState>(database, "tips", tipsStateSchema, {
    tipIndex: 0,
    cardShownOn: null,
    isCardVisible: false,
  });

  function rotateTip(): void {
    const { today } = clock.getState();
    const { lastTipShownOn } = settings.getState();
    if (lastTipShownOn === today) return;
    if (lastTipShownOn !== null) {
      store.setState(({ tipIndex }) => ({ tipIndex: (tipIndex + 1) % TIPS.length }));
    }
    settings.setState({ lastTipShownOn: today });
  }

  function refreshCard(): void {
    const { now, today } = clock.getState();
    if (store.getState().cardShownOn === today) return;
    if (!isTipNeeded(tasks.store.getState().orderedTasks, now)) return dismissCard();
    rotateTip();
    store.setState({ cardShownOn: today, isCardVisible: true });
  }

  function dismissCard(): void {
    if (store.getState().isCardVisible) store.setState({ isCardVisible: false });
  }

  return { store, rotateTip, refreshCard, dismissCard };
}

export function selectTip({ tipIndex }: TipsState): Tip {
  return TIPS[tipIndex] ?? TIPS[0];
}
