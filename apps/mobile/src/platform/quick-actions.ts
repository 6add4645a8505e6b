// SEAM(list)
export function registerQuickActions(): void {}
