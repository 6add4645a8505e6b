import "./browser-defaults.css";

import { AccessibilityInfo } from "react-native";

import { batchKeyframeRules, reportMovedElements } from "./native-layout";
import { emulateListInput } from "./native-list-input";
import { emulateFontScale, emulateSubmitBehavior } from "./native-text-props";

declare global {
  /** The system's text size, where 2 is 200%. End-to-end tests set it. */
  var offhandFontScale: number | undefined;
}

// react-native-web always reports a screen reader, under which Undo would never time out.
AccessibilityInfo.isScreenReaderEnabled = async () => false;

emulateListInput();
reportMovedElements();
batchKeyframeRules();
emulateSubmitBehavior();
if (globalThis.offhandFontScale) emulateFontScale(globalThis.offhandFontScale);
