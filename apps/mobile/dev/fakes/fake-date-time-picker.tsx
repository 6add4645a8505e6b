import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type {
  DateTimePickerAdapter,
  DateTimePickerProps,
} from "@/components/date-time-picker-adapter";
import { IconButton } from "@/components/IconButton";
import { PickerDialog } from "@/components/PickerDialog";
import { SelectableCircle } from "@/components/SelectableCircle";
import { Text } from "@/components/Text";
import { formatDate, formatTime } from "@/lib/dates/format";
import {
  addToDate,
  getDatePart,
  getTimePart,
  getWeekday,
  joinDateTime,
  type LocalDate,
  type LocalTime,
} from "@/lib/dates/local-date";

const HOURS = Array.from({ length: 24 }, (_, index) => String(index).padStart(2, "0"));
const MINUTES = Array.from({ length: 12 }, (_, index) => String(index * 5).padStart(2, "0"));

type CalendarProps = {
  date: LocalDate;
  minimumDate?: LocalDate;
  onChange: (date: LocalDate) => void;
};

function Calendar({ date, minimumDate = "", onChange }: CalendarProps): ReactElement {
  const [monthStart, setMonthStart] = useState(`${date.slice(0, 7)}-01`);
  const nextMonthStart = addToDate(monthStart, 1, "month");
  const days = Array.from({ length: 42 }, (_, index) =>
    addToDate(monthStart, index - getWeekday(monthStart), "day"),
  );
  return (
    <View>
      <View style={styles.header}>
        <Text style={styles.title} variant="sheetTitle">
          {formatDate(monthStart, "monthYear")}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonthStart(addToDate(monthStart, -1, "month"))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <Text
            align="center"
            allowFontScaling={false}
            color="textSecondary"
            key={day}
            style={styles.dayCell}
            variant="caption"
          >
            {formatDate(day, "shortWeekday")}
          </Text>
        ))}
      </View>
      <View aria-label="Day" role="radiogroup" style={styles.grid}>
        {days.map((day) =>
          day < monthStart || day >= nextMonthStart ? (
            <View key={day} style={styles.dayCell} />
          ) : (
            <SelectableCircle
              disabled={day < minimumDate}
              isSelected={day === date}
              key={day}
              label={formatDate(day, "longDate")}
              onPress={() => onChange(day)}
              role="radio"
              style={styles.dayCell}
              text={formatDate(day, "day")}
            />
          ),
        )}
      </View>
    </View>
  );
}

type NumberGridProps = {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
};

function NumberGrid({ label, options, value, onChange }: NumberGridProps): ReactElement {
  return (
    <View>
      <Text color="textSecondary" style={styles.gridLabel} variant="label">
        {label}
      </Text>
      <View aria-label={label} role="radiogroup" style={styles.grid}>
        {options.map((option) => (
          <SelectableCircle
            isSelected={option === value}
            key={option}
            label={`${label} ${option}`}
            onPress={() => onChange(option)}
            role="radio"
            style={styles.numberCell}
            text={option}
          />
        ))}
      </View>
    </View>
  );
}

function TimeGrids({
  time,
  onChange,
}: {
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}): ReactElement {
  const [hour = "", minute = ""] = time.split(":");
  return (
    <>
      <View style={styles.header}>
        <Text style={styles.title} variant="screenTitle">
          {formatTime(time)}
        </Text>
      </View>
      <NumberGrid
        label="Hour"
        onChange={(newHour) => onChange(`${newHour}:${minute}`)}
        options={HOURS}
        value={hour}
      />
      <NumberGrid
        label="Minute"
        onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
        options={MINUTES}
        value={minute}
      />
    </>
  );
}

function FakePicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(getDatePart(value));
  const [time, setTime] = useState(getTimePart(value));
  return (
    <PickerDialog
      mode={mode}
      onCancel={onCancel}
      onConfirm={() => onConfirm(joinDateTime(date, time))}
    >
      {mode === "date" ? (
        <Calendar date={date} minimumDate={minimumDate} onChange={setDate} />
      ) : (
        <TimeGrids onChange={setTime} time={time} />
      )}
    </PickerDialog>
  );
}

/** Replaces the system pickers, which render nothing in a browser or under Jest. */
export const fakeDateTimePicker: DateTimePickerAdapter = { Picker: FakePicker };

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", minHeight: 52 },
  title: { flex: 1, paddingStart: 12 },
  gridLabel: { paddingStart: 12 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  dayCell: { width: "14.28%" },
  numberCell: { width: "16.66%" },
});
