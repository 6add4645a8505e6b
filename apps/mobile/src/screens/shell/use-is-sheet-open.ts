import { useSegments } from "expo-router";

import { SHEET_ROUTE_NAMES } from "./navigation";

/** On iOS a sheet is a native modal. It covers the shell, which then cannot present a dialog. */
export function useIsSheetOpen(): boolean {
  const [routeName] = useSegments();
  return SHEET_ROUTE_NAMES.has(routeName);
}
