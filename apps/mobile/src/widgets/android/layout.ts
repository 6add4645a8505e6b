import { MAX_WIDGET_TASK_COUNT } from "../snapshot";

export const HORIZONTAL_PADDING_DP = 16;
export const VERTICAL_PADDING_DP = 12;
export const TOUCH_TARGET_DP = 48;

const MIN_LIST_WIDTH_DP = 220;
const MIN_ROW_HEIGHT_DP = 28;
const HEADER_HEIGHT_SP = 28;
const ROW_TEXT_HEIGHT_SP = 22;
const MIN_REGULAR_HEIGHT_SP = 140;

export type WidgetSize = { width: number; height: number };

export type WidgetLayout = {
  /** 0 when the widget is too small for a list and displays counts instead. */
  rowCount: number;
  rowHeight: number;
  headerHeight: number;
  /** True when there is no room for the summary's title or a message's illustration. */
  isCompact: boolean;
};

/** A widget is drawn to a bitmap and cannot scroll, so it gets only the rows that fit. */
export function computeWidgetLayout(
  { width, height }: WidgetSize,
  fontScale: number,
): WidgetLayout {
  const headerHeight = Math.ceil(HEADER_HEIGHT_SP * fontScale);
  const listHeight = Math.max(0, height - 2 * VERTICAL_PADDING_DP - headerHeight);
  const rowHeight = Math.max(
    MIN_ROW_HEIGHT_DP,
    Math.ceil(ROW_TEXT_HEIGHT_SP * fontScale),
    Math.min(TOUCH_TARGET_DP, Math.floor(listHeight / MAX_WIDGET_TASK_COUNT)),
  );
  const rowCapacity = width < MIN_LIST_WIDTH_DP ? 0 : Math.floor(listHeight / rowHeight);

  return {
    rowCount: Math.min(rowCapacity, MAX_WIDGET_TASK_COUNT),
    rowHeight,
    headerHeight,
    isCompact: height < MIN_REGULAR_HEIGHT_SP * fontScale,
  };
}
