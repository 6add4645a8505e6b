const SINGLE_ENTRY_DISTANCE_PT = 60;
const SERIAL_ENTRY_DISTANCE_PT = 120;
const CLEAR_DISTANCE_PT = 80;
/** Up to this distance the list follows the finger exactly. */
const FREE_TRAVEL_PT = 140;
const OVERSHOOT_RATIO = 0.3;
/** Scroll offsets are rounded to pixels, so a list at its edge can report a fraction of a point. */
const EDGE_TOLERANCE_PT = 1;

export type PullAction = "single" | "serial" | "clear";
export type PullStage = "idle" | "pullingDown" | "pullingUp" | PullAction;

/** The finger positions at which the list reaches its top and its bottom edge. */
export type EdgePositions = { top: number; bottom: number };
/** How far the list can still scroll towards each edge. */
export type EdgeDistances = { top: number; bottom: number };

/** An edge's position follows the finger until the list reaches that edge, and then stays. */
export function updateEdgePositions(
  positions: EdgePositions,
  touchY: number,
  distances: EdgeDistances,
): EdgePositions {
  "worklet";
  return {
    top: distances.top > EDGE_TOLERANCE_PT ? touchY + distances.top : positions.top,
    bottom: distances.bottom > EDGE_TOLERANCE_PT ? touchY - distances.bottom : positions.bottom,
  };
}

/** Returns the finger's travel past an edge: positive for a pull down, negative for a pull up. */
export function getPullDistance(positions: EdgePositions, touchY: number): number {
  "worklet";
  return touchY > positions.top ? touchY - positions.top : Math.min(0, touchY - positions.bottom);
}

export function getPullAction(distance: number): PullAction | null {
  "worklet";
  if (distance >= SERIAL_ENTRY_DISTANCE_PT) return "serial";
  if (distance >= SINGLE_ENTRY_DISTANCE_PT) return "single";
  return distance <= -CLEAR_DISTANCE_PT ? "clear" : null;
}

export function getListTranslation(distance: number): number {
  "worklet";
  const overshoot = Math.max(0, Math.abs(distance) - FREE_TRAVEL_PT);
  return distance - Math.sign(distance) * overshoot * (1 - OVERSHOOT_RATIO);
}
