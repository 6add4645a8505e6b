const ASCII_ONLY_PATTERN = /^[\n -~]*$/;
// The combining marks of Latin, Greek and Cyrillic, and the vowel points of Hebrew and Arabic.
const ACCENT_PATTERN = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u0655]/g;

// Variants that Unicode does not decompose, and the quotes that phone keyboards substitute.
const REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");

/** Removes the differences that a search ignores: case, accents and the style of quotes. */
export function normalizeSearchText(text: string): string {
  // On Hermes, `normalize` is a slow call into the platform, and most text does not need it.
  if (ASCII_ONLY_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT_PATTERN, "")
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
