import { router } from "expo-router";

/** Routes that render a `Sheet` above the previous screen. */
export const SHEET_ROUTE_NAMES = new Set([
  "schedule",
  "repeat",
  "delegate",
  "sound",
  "incoming",
  "export",
]);

/** Closes every pushed screen and sheet, and shows the List. */
export function goToList(): void {
  // The tab navigator ignores `dismissTo`.
  if (router.canDismiss()) router.dismissTo("/");
  else router.navigate("/");
}

/** Closes the top screen or sheet. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goToList();
}
