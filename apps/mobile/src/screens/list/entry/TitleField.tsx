import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/FieldError";
import { Text } from "@/components/Text";
import { TextInput, type TextInputProps } from "@/components/TextInput";
import { exceedsLength, MAX_TITLE_LENGTH } from "@/lib/tasks/limits";
import { createThemedStyles, radii, shadows, sizes, spacing } from "@/theme";

import { useListContext } from "../list-context";
import type { TitleDraft } from "./use-title-draft";

type TitleFieldProps = Omit<TextInputProps, "children"> & {
  draft: TitleDraft;
  icon: ReactNode;
  /** Shown below the card. */
  caption?: string;
  /** Shown in the card, below the input. */
  children?: ReactNode;
};

const CARD_MARGIN_PT = 10;
const CARD_BORDER_PT = 1;
/** Aligns the input's text with the titles of the rows. */
export const ICON_COLUMN_WIDTH_PT = sizes.titleInset - CARD_MARGIN_PT - CARD_BORDER_PT;
const MAX_INPUT_HEIGHT_PT = 160;
const LONG_TITLE_CAPTION = `A title holds ${MAX_TITLE_LENGTH} characters. The full text goes in the note.`;

/** The card in which a new or an existing title is typed. */
export function TitleField({
  draft,
  icon,
  caption,
  children,
  ...inputProps
}: TitleFieldProps): ReactElement {
  const styles = useStyles();
  const { activeFieldRef } = useListContext();
  const visibleCaption = exceedsLength(draft.text, MAX_TITLE_LENGTH) ? LONG_TITLE_CAPTION : caption;

  return (
    <View collapsable={false} ref={activeFieldRef} style={styles.field}>
      <View style={styles.card}>
        <View style={styles.inputRow}>
          <View style={styles.icon}>{icon}</View>
          <TextInput
            autoFocus
            // A single-line input would replace the line breaks of pasted text with spaces.
            multiline
            onBlur={draft.finishDraft}
            style={styles.input}
            submitBehavior="submit"
            value={draft.text}
            variant="rowTitle"
            {...inputProps}
          />
        </View>
        {children}
      </View>
      {(draft.errorMessage || visibleCaption) && (
        <View style={styles.caption}>
          {draft.errorMessage ? (
            <FieldError message={draft.errorMessage} />
          ) : (
            <Text color="textSecondary" variant="metadata">
              {visibleCaption}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { paddingVertical: spacing.xs, backgroundColor: colors.surface },
  card: {
    marginHorizontal: CARD_MARGIN_PT,
    borderWidth: CARD_BORDER_PT,
    borderRadius: radii.card,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.control,
  },
  inputRow: { flexDirection: "row", alignItems: "flex-start" },
  icon: {
    width: ICON_COLUMN_WIDTH_PT,
    height: sizes.listRowHeight - 2 * CARD_BORDER_PT,
    alignItems: "center",
    justifyContent: "center",
    paddingEnd: 3,
  },
  input: {
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT_PT,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    paddingEnd: spacing.md,
  },
  caption: { paddingStart: sizes.titleInset, paddingEnd: sizes.listMargin, paddingTop: 6 },
}));
