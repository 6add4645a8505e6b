import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/** Makes Android's Back leave one step of a route, where it would close the whole route. */
export function AndroidBackHandler({ onBack }: { onBack: () => void }): null {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        // An earlier listener hides the keyboard.
        if (KeyboardController.isVisible()) return false;
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
  return null;
}
