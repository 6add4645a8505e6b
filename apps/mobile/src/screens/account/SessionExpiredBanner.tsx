import { router } from "expo-router";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Banner } from "@/components/Banner";

import { useSession } from "./use-session";

export function SessionExpiredBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { isExpired } = useSession();
  if (!isExpired) return null;
  return (
    <Banner
      action={{ label: "Sign in", onPress: () => router.navigate("/sign-in") }}
      icon="key-outline"
      message="You were signed out. Shared tasks wait until you’re back."
      style={style}
    />
  );
}
