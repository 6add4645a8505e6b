export { CrashScreen as ErrorBoundary } from "@/screens/shell/CrashScreen";
export { AppShell as default } from "@/screens/shell/AppShell";

// Puts the tabs beneath a screen or sheet that a link opens, so that closing it shows the List.
export const unstable_settings = { anchor: "(tabs)" };
