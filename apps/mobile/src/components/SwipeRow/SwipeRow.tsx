import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useImperativeHandle,
} from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Pressable } from "@/components/Pressable";
import { createThemedStyles } from "@/theme";

import type { Swipe } from "./swipe";
import { SwipePane } from "./SwipePane";
import { useSwipeGesture } from "./use-swipe-gesture";
import type { SwipeGroup } from "./use-swipe-group";

export type SwipeRowHandle = {
  /** Opens the menu of `rightSwipe` for a moment, to show that it exists. */
  previewRightMenu: () => void;
};

type SwipeRowProps = {
  ref?: Ref<SwipeRowHandle>;
  group: SwipeGroup;
  leftSwipe?: Swipe;
  rightSwipe?: Swipe;
  isEnabled?: boolean;
  testID?: string;
  children: ReactNode;
};

const ContentContext = createContext<ReactNode>(null);

/**
 * A row that slides sideways to reveal actions. `GestureDetector` updates its native handler on every
 * render, so `children` bypass it through a context.
 */
export function SwipeRow({ children, ...frameProps }: SwipeRowProps): ReactElement {
  return (
    <ContentContext value={children}>
      <SwipeFrame {...frameProps} />
    </ContentContext>
  );
}

function SwipeContent(): ReactNode {
  return use(ContentContext);
}

/** Its panes are mounted only while it is displaced. */
const SwipeFrame = memo(function SwipeFrame({
  ref,
  group,
  leftSwipe,
  rightSwipe,
  isEnabled = true,
  testID,
}: Omit<SwipeRowProps, "children">): ReactElement {
  const styles = useStyles();
  const { gesture, offset, rowWidth, stage, visibleSwipes, closeRow, previewRightMenu } =
    useSwipeGesture({ left: leftSwipe, right: rightSwipe }, group, isEnabled);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useImperativeHandle(ref, () => ({ previewRightMenu }));

  const paneProps = { offset, stage, onClose: closeRow };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        onLayout={(event) => rowWidth.set(event.nativeEvent.layout.width)}
        style={styles.row}
        testID={testID}
      >
        {visibleSwipes?.left && (
          <SwipePane direction="left" swipe={visibleSwipes.left} {...paneProps} />
        )}
        {visibleSwipes?.right && (
          <SwipePane direction="right" swipe={visibleSwipes.right} {...paneProps} />
        )}
        <Animated.View style={[styles.content, contentStyle]}>
          <SwipeContent />
          {visibleSwipes && (
            <Pressable
              aria-label="Close actions"
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { overflow: "hidden" },
  content: { backgroundColor: colors.surface },
}));
