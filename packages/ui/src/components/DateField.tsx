import { useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useUiLocalization } from "../localization";
import { Calendar, type CalendarProps } from "./Calendar";
import { FormField, InputFrame, type FormFieldTexts } from "./FormField";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A form field that opens a calendar in a sheet. */
export function DateField({
  label,
  error,
  hint,
  onChange,
  ...calendarProps
}: CalendarProps & FormFieldTexts) {
  const { labels, formatDate } = useUiLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const { value } = calendarProps;
  const valueText = value ? formatDate(value, "withYear") : labels.chooseDate;

  function selectDate(date: string) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FormField label={label} error={error} hint={hint}>
      <Touchable aria-label={`${label}: ${valueText}`} onPress={() => setIsOpen(true)}>
        <InputFrame isInvalid={Boolean(error)}>
          <Text
            variant="subheading"
            weight="regular"
            color={value ? "text" : "textSecondary"}
            style={styles.value}
          >
            {valueText}
          </Text>
          <Icon name="calendar-outline" color="primary" />
        </InputFrame>
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <Calendar {...calendarProps} onChange={selectDate} />
      </Sheet>
    </FormField>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
