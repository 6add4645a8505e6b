// `toLocaleString` constructs a formatter on each call, which is slow on Hermes.
const NUMBER_FORMAT = new Intl.NumberFormat();

/** Returns `noun` in the number that `count` requires. `noun` must form its plural with "s". */
export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** `formatCount(6000, "task")` is "6,000 tasks". */
export function formatCount(count: number, noun: string): string {
  return `${NUMBER_FORMAT.format(count)} ${pluralizeNoun(count, noun)}`;
}
