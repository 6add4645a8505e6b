import fc from "fast-check";

import { computeWidgetLayout, VERTICAL_PADDING_DP } from "./layout";

test("a widget of four by two cells has five rows", () => {
  expect(computeWidgetLayout({ width: 340, height: 200 }, 1).rowCount).toBe(5);
});

test("a short widget has fewer rows", () => {
  expect(computeWidgetLayout({ width: 340, height: 110 }, 1).rowCount).toBe(2);
});

test("a narrow widget has no rows", () => {
  expect(computeWidgetLayout({ width: 160, height: 200 }, 1).rowCount).toBe(0);
});

test("rows of a tall widget grow to 48 dp and no further", () => {
  expect(computeWidgetLayout({ width: 340, height: 500 }, 1).rowHeight).toBe(48);
});

test("large text reduces the row count", () => {
  expect(computeWidgetLayout({ width: 340, height: 200 }, 2).rowCount).toBe(2);
});

test("the header and the rows always fit the widget's height", () => {
  const heightArbitrary = fc.integer({ min: 110, max: 800 });

  fc.assert(
    fc.property(heightArbitrary, fc.constantFrom(0.85, 1, 1.3, 2), (height, fontScale) => {
      const layout = computeWidgetLayout({ width: 340, height }, fontScale);
      const contentHeight = layout.headerHeight + layout.rowCount * layout.rowHeight;

      expect(contentHeight).toBeLessThanOrEqual(height - 2 * VERTICAL_PADDING_DP);
    }),
  );
});
