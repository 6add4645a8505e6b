import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useFontScale } from "@/components/use-font-scale";
import { formatDate } from "@/lib/dates/format";
import { getDatePart, type LocalDate } from "@/lib/dates/local-date";
import type { RepeatPattern, Task } from "@/lib/tasks/model";
import { spacing } from "@/theme";

import { ClearValueButton } from "./ClearValueButton";
import { DatePicker } from "./DatePicker";
import { describeInterval, FREQUENCY_LABELS } from "./describe-repeat";
import { IntervalStepper } from "./IntervalStepper";
import { RepeatSummary } from "./RepeatSummary";
import { WeekdayToggles } from "./WeekdayToggles";
import { listRuleWeekdays } from "./weekdays";

type FrequencyOption = RepeatPattern["freq"] | "never";

const FREQUENCY_OPTIONS: { value: FrequencyOption; label: string }[] = [
  { value: "never", label: "Never" },
  ...(["daily", "weekly", "monthly", "yearly"] as const).map((value) => ({
    value,
    label: FREQUENCY_LABELS[value],
  })),
];

/** That of the weekly form, so that the frequency control does not move under the finger. */
const MIN_HEIGHT = 362;

type RepeatEditorProps = {
  /** The task as it would be saved with the edited pattern. */
  previewTask: Task;
  onChange: (pattern: RepeatPattern | null) => void;
};

export function RepeatEditor({ previewTask, onChange }: RepeatEditorProps): ReactElement {
  const minHeight = MIN_HEIGHT * useFontScale();
  const rule = previewTask.repeatRule;

  function selectFrequency(freq: FrequencyOption): void {
    onChange(
      freq === "never" ? null : { freq, interval: 1, weekdays: null, endsAt: rule?.endsAt ?? null },
    );
  }

  return (
    <View style={[styles.editor, { minHeight }]}>
      <SegmentedControl
        label="Frequency"
        onValueChange={selectFrequency}
        options={FREQUENCY_OPTIONS}
        value={rule?.freq ?? "never"}
      />
      {rule?.freq === "weekly" && (
        <WeekdayToggles
          onChange={(weekdays) => onChange({ ...rule, weekdays })}
          selectedWeekdays={listRuleWeekdays(rule)}
        />
      )}
      {rule && (
        <Card variant="inset">
          <CardRow
            label={describeInterval(rule)}
            trailing={
              <IntervalStepper
                onChange={(interval) => onChange({ ...rule, interval })}
                value={rule.interval}
              />
            }
          />
          <EndDateRow
            endsAt={rule.endsAt}
            firstDate={getDatePart(previewTask.dueAt ?? rule.anchorAt)}
            onChange={(endsAt) => onChange({ ...rule, endsAt })}
          />
        </Card>
      )}
      <RepeatSummary task={previewTask} />
    </View>
  );
}

type EndDateRowProps = {
  endsAt: LocalDate | null;
  firstDate: LocalDate;
  onChange: (endsAt: LocalDate | null) => void;
};

function EndDateRow({ endsAt, firstDate, onChange }: EndDateRowProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmEndDate(date: LocalDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <CardRow
        label="Ends"
        onPress={() => setIsPickerOpen(true)}
        trailing={
          endsAt && <ClearValueButton label="Clear end date" onPress={() => onChange(null)} />
        }
        value={endsAt ? formatDate(endsAt, "shortDateWithYear") : "Never"}
      />
      {isPickerOpen && (
        <DatePicker
          minimumDate={firstDate}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={confirmEndDate}
          value={endsAt ?? firstDate}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
});
