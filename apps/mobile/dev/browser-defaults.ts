import "./browser-defaults.css";

import { AccessibilityInfo } from "react-native";

// react-native-web always reports a screen reader, under which Undo would never time out.
AccessibilityInfo.isScreenReaderEnabled = async () => false;
