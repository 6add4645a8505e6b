export const lightColors = {
  background: "#F2F4EF",
  surface: "#FDFDFA",
  surfaceRaised: "#FFFFFF",
  surfaceInset: "#F2F4EF",
  textPrimary: "#14201A",
  textSecondary: "#5B685F",
  fill: "#EDF0EA",
  separator: "#E3E7E0",
  /** For icons and borders only: its contrast is below 4.5:1. */
  outline: "#848F87",
  primary: "#1F5C45",
  primaryContainer: "#E2EEE6",
  /** For chart bars and other decoration, never for text. */
  primaryMuted: "#BCCEC7",
  /** Text and icons on any solid accent color. */
  onPrimary: "#FFFFFF",
  error: "#B3261E",
  errorContainer: "#FBE9E6",
  defer: "#855600",
  deferContainer: "#FAF0D9",
  schedule: "#28598C",
  scheduleContainer: "#E4EDF7",
  delegate: "#69478E",
  delegateContainer: "#EFE8F6",
  selectedSegment: "#FFFFFF",
  onSelectedSegment: "#14201A",
  snackbar: "#14201A",
  onSnackbar: "#ECF1EC",
  snackbarAction: "#7FD1A8",
  pressedOverlay: "rgba(20, 32, 26, 0.06)",
  scrim: "rgba(12, 17, 14, 0.4)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: "#0C110E",
  surface: "#121915",
  surfaceRaised: "#1C2520",
  surfaceInset: "#141B17",
  textPrimary: "#ECF1EC",
  textSecondary: "#9BA9A0",
  fill: "#29342D",
  separator: "#26302A",
  outline: "#6B7970",
  primary: "#7FD1A8",
  primaryContainer: "#1A3327",
  primaryMuted: "#3A5949",
  onPrimary: "#082117",
  error: "#FF9C91",
  errorContainer: "#3A1C19",
  defer: "#EBC06C",
  deferContainer: "#33290F",
  schedule: "#94BFF0",
  scheduleContainer: "#172A3F",
  delegate: "#C8AAEE",
  delegateContainer: "#2B2139",
  selectedSegment: "#24483A",
  onSelectedSegment: "#9BE0BD",
  snackbar: "#2E3A33",
  onSnackbar: "#ECF1EC",
  snackbarAction: "#7FD1A8",
  pressedOverlay: "rgba(236, 241, 236, 0.08)",
  scrim: "rgba(0, 0, 0, 0.6)",
};

/** Pairs of a foreground and the container color on which it is readable. */
export const tones = {
  neutral: { foreground: "textSecondary", container: "fill" },
  primary: { foreground: "primary", container: "primaryContainer" },
  error: { foreground: "error", container: "errorContainer" },
  defer: { foreground: "defer", container: "deferContainer" },
  schedule: { foreground: "schedule", container: "scheduleContainer" },
  delegate: { foreground: "delegate", container: "delegateContainer" },
  primarySolid: { foreground: "onPrimary", container: "primary" },
  errorSolid: { foreground: "onPrimary", container: "error" },
  delegateSolid: { foreground: "onPrimary", container: "delegate" },
} as const satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof tones;
