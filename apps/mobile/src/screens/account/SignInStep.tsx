import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { StackScreen } from "@/components/StackScreen";
import { Text } from "@/components/Text";
import { spacing, useIsLargeText } from "@/theme";

type SignInStepProps = {
  icon: IconName;
  title: string;
  message: string;
  onBack?: () => void;
  children: ReactNode;
};

export function SignInStep({
  icon,
  title,
  message,
  onBack,
  children,
}: SignInStepProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <StackScreen backgroundColor="surface" onBack={onBack}>
      <View style={[styles.step, !isLargeText && styles.inset]}>
        {!isLargeText && <IconCircle icon={icon} size={56} />}
        <View style={styles.texts}>
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  step: {
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    gap: spacing.lg,
  },
  inset: { paddingHorizontal: spacing.sm },
  texts: { gap: spacing.sm, marginBottom: spacing.xs },
});
