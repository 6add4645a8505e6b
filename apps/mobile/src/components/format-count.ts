/** Returns `noun` in the number that `count` requires. `noun` must form its plural with "s". */
export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** `formatCount(6000, "task")` is "6,000 tasks". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString()} ${pluralizeNoun(count, noun)}`;
}
