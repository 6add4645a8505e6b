import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { subscribeToForeground } from "@/lib/app-state";
import { clearFormatterCache } from "@/lib/dates/formatters";
import { NotificationNavigator } from "@/screens/reminders/NotificationNavigator";
import { AccountChangePrompt } from "@/screens/sync/AccountChangePrompt";
import { RefusedDraftPrompt } from "@/screens/task-detail/RefusedDraftPrompt";
import { useTheme } from "@/theme";

import { KeyboardBackHandler } from "./KeyboardBackHandler";
import { RootStack } from "./RootStack";
import { TaskCommandsProvider } from "./TaskCommandsProvider";
import { UndoBar } from "./UndoBar";
import { WriteFailureBanner } from "./WriteFailureBanner";

export function AppShell(): ReactElement {
  const { colors } = useTheme();

  // The root view shows during rotation and behind screen transitions.
  useEffect(() => void setBackgroundColorAsync(colors.surface), [colors]);

  useEffect(() => subscribeToForeground(clearFormatterCache), []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <TaskCommandsProvider>
          <WriteFailureBanner />
          <RootStack />
          <NotificationNavigator />
          <UndoBar />
          <AccountChangePrompt />
          <RefusedDraftPrompt />
          {Platform.OS === "android" && <KeyboardBackHandler />}
        </TaskCommandsProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
