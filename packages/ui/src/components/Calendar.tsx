import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { playHaptic } from "../haptics";
import { useUiLocalization } from "../localization";
import { IconButton } from "./IconButton";
import { addMonths, getMonth, listWeeks } from "./monthGrid";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Every date is "YYYY-MM-DD". */
export interface CalendarProps {
  value: string | null | undefined;
  onChange: (date: string) => void;
  today: string;
  minDate?: string;
  maxDate?: string;
}

export function Calendar({
  value,
  onChange,
  today,
  minDate = "1900-01-01",
  maxDate = "9999-12-31",
}: CalendarProps) {
  const { labels, formatDate } = useUiLocalization();
  const [month, setMonth] = useState(getMonth(value || today));
  const weeks = listWeeks(month);

  function renderDay(date: string) {
    if (getMonth(date) !== month) return <View key={date} style={styles.day} />;
    const isSelected = date === value;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date, "withYear")}
        disabled={date < minDate || date > maxDate}
        onPress={() => {
          playHaptic("selection");
          onChange(date);
        }}
        style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
      >
        <Text weight="medium" color={isSelected ? "onPrimary" : "text"} maxFontSizeMultiplier={1.4}>
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-back"
          label={labels.previousMonth}
          isDisabled={month <= getMonth(minDate)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text aria-live="polite" variant="subheading" align="center" style={styles.fill}>
          {formatDate(`${month}-01`, "monthAndYear")}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={labels.nextMonth}
          isDisabled={month >= getMonth(maxDate)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.fill}
          >
            {formatDate(date, "weekday")}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  monthRow: { flexDirection: "row", alignItems: "center", marginBottom: 12 },
  fill: { flex: 1 },
  // Seven touch targets are 8 points wider than the content of a 360-point screen.
  week: { flexDirection: "row", marginHorizontal: -4 },
  day: {
    flex: 1,
    height: theme.sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.tile,
    borderWidth: 1,
    borderColor: "transparent",
  },
  today: { borderColor: theme.colors.primary },
  selected: { backgroundColor: theme.colors.primary },
}));
