import { FormField, Icon, playHaptic, Text, Touchable } from "@neerbhoomi/ui";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { addCalendarDays } from "../../services/calendarDates";
import { WrappingRow } from "./WrappingRow";

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const ANY_SUNDAY = "2023-12-31";

interface WeekdayPickerProps {
  label: string;
  hint: string;
  value: readonly number[];
  onChange: (isoWeekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange, ...texts }: WeekdayPickerProps) {
  const { formatDate } = useFormatters();

  function toggleWeekday(toggled: number) {
    playHaptic("selection");
    onChange(ISO_WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === toggled)));
  }

  return (
    <FormField {...texts}>
      <WrappingRow>
        {ISO_WEEKDAYS.map((weekday) => {
          const date = addCalendarDays(ANY_SUNDAY, weekday);
          const isChecked = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatDate(date, "weekdayLong")}
              aria-checked={isChecked}
              onPress={() => toggleWeekday(weekday)}
              style={styles.weekday(isChecked)}
            >
              {isChecked && <Icon name="checkmark" size={16} color="onPrimary" />}
              <Text weight="medium" color={isChecked ? "onPrimary" : "text"}>
                {formatDate(date, "weekday")}
              </Text>
            </Touchable>
          );
        })}
      </WrappingRow>
    </FormField>
  );
}

const styles = StyleSheet.create((theme) => ({
  weekday: (isChecked: boolean) => ({
    minWidth: 66,
    minHeight: theme.sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 12,
    borderRadius: theme.radii.full,
    borderWidth: 1,
    borderColor: isChecked ? theme.colors.primary : theme.colors.border,
    backgroundColor: isChecked ? theme.colors.primary : theme.colors.surface,
  }),
}));
