import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Image, Linking, StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { SectionLabel } from "@/components/SectionLabel";
import { StackScreen } from "@/components/StackScreen";
import { Text } from "@/components/Text";
import { goBack } from "@/screens/shell/navigation";
import { spacing } from "@/theme";

const CREDITS = [
  {
    icon: "text-outline",
    label: "Inter",
    subtitle: "SIL Open Font License",
    url: "https://rsms.me/inter/",
  },
  {
    icon: "shapes-outline",
    label: "Ionicons",
    subtitle: "MIT License",
    url: "https://ionic.io/ionicons",
  },
  {
    icon: "code-slash-outline",
    label: "Expo and React Native",
    subtitle: "MIT License",
    url: "https://expo.dev",
  },
] as const;

export function AboutScreen(): ReactElement {
  return (
    <StackScreen onBack={goBack}>
      <View style={styles.identity}>
        <Image
          accessibilityIgnoresInvertColors
          aria-hidden
          source={require("@/assets/icons/icon.png")}
          style={styles.appIcon}
        />
        <Text role="heading" variant="screenTitle">
          Offhand
        </Text>
        <Text align="center" color="textSecondary" variant="callout">
          Write it down and move on.
        </Text>
        <Text color="textSecondary" selectable variant="metadata">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <SectionLabel>Privacy</SectionLabel>
      <Card>
        <CardRow
          icon="phone-portrait-outline"
          label="Your list is yours"
          subtitle="It is stored on your device and works offline, without an account."
        />
        <CardRow
          icon="paper-plane-outline"
          label="You choose what to share"
          subtitle="Our server gets the tasks you delegate, never the rest of your list."
        />
        <CardRow
          icon="people-outline"
          label="Contacts stay private"
          subtitle="We look up only the person you pick, never your address book."
        />
        <CardRow icon="eye-off-outline" label="No ads, no tracking" />
      </Card>
      <SectionLabel>Made with</SectionLabel>
      <Card>
        {CREDITS.map(({ url, ...credit }) => (
          <CardRow key={url} onPress={() => Linking.openURL(url)} {...credit} />
        ))}
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.xs },
  appIcon: { width: 88, height: 88, marginBottom: spacing.sm, borderRadius: 20 },
});
