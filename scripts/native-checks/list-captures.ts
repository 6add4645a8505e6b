/** Returns the first capture group of each match. `pattern` must have the `g` flag. */
export function listCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}
