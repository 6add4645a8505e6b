export const VIEWPORTS = {
  "320": { width: 320, height: 568 },
  "390": { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
  "tablet-portrait": { width: 820, height: 1180 },
};
