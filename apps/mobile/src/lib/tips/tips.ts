// SEAM(tabs)
import type { AppCore, Feature } from "../core";

export type Tips = Feature;

export async function openTips(_core: AppCore): Promise<Tips> {
  return { start: () => () => undefined };
}
