import { type ColorName, type Colors, darkColors, lightColors, tones } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES: ColorName[] = ["background", "surface", "surfaceRaised", "surfaceInset"];
const TEXT_COLORS: ColorName[] = [
  "textPrimary",
  "textSecondary",
  "primary",
  "error",
  "defer",
  "schedule",
  "delegate",
];
const SCHEMES: [string, Colors][] = [
  ["light", lightColors],
  ["dark", darkColors],
];

type ColorPair = { foreground: ColorName; container: ColorName };

function getRelativeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function findLowContrastPairs(colors: Colors, pairs: ColorPair[]): ColorPair[] {
  return pairs.filter(({ foreground, container }) => {
    const levels = [foreground, container].map((name) => getRelativeLuminance(colors[name]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < MIN_TEXT_CONTRAST;
  });
}

test.each(SCHEMES)("every %s text color is readable on every surface", (_name, colors) => {
  const pairs = TEXT_COLORS.flatMap((foreground) =>
    SURFACES.map((container) => ({ foreground, container })),
  );
  expect(findLowContrastPairs(colors, pairs)).toEqual([]);
});

test.each(SCHEMES)("every %s foreground is readable on its container", (_name, colors) => {
  const pairs: ColorPair[] = [
    ...Object.values(tones),
    { foreground: "onSnackbar", container: "snackbar" },
    { foreground: "snackbarAction", container: "snackbar" },
    { foreground: "onSelectedSegment", container: "selectedSegment" },
  ];
  expect(findLowContrastPairs(colors, pairs)).toEqual([]);
});
