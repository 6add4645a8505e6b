// SEAM(list)
export function enableTouchScrolling(): void {}
