import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AddLinkScreen } from "@/screens/list/entry/AddLinkScreen";

export default function AddRoute(): ReactElement {
  const { title = "" } = useLocalSearchParams();
  return <AddLinkScreen title={[title].flat().join(" ")} />;
}
