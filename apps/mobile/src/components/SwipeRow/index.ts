export { createDeleteSwipe, type Swipe, type SwipeAction } from "./swipe";
export { SwipeRow, type SwipeRowHandle } from "./SwipeRow";
export { type SwipeGroup, useSwipeGroup } from "./use-swipe-group";
