export { GestureGuideScreen as default } from "@/screens/settings/gestures/GestureGuideScreen";
