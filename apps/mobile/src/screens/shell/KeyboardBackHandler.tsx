import { useEffect } from "react";
import { BackHandler, Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

/**
 * Android can pass the back gesture that hides the keyboard on to the app, which would also close
 * the sheet or screen. `isVisible` stays true until the keyboard's animation has ended.
 */
export function KeyboardBackHandler(): null {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useEffect(() => {
    if (!isKeyboardVisible) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      subscription.remove();
      Keyboard.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isKeyboardVisible]);

  return null;
}
