import { ListGroup, Notice, SegmentedControl, SwitchRow, TextField } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { useSheetForm } from "../../hooks/useSheetForm";
import { getAmountScale } from "../../services/irrigation/amounts";
import type { Delivery, Watering } from "../../services/irrigation/types";
import { createWateringValues, parseWatering } from "../../services/irrigation/wateringForm";
import { LogEntrySheet, type LogSheetProps } from "./LogEntrySheet";

const UNITS = ["time", "amount", "unknown"] as const;

interface WateringSheetProps extends LogSheetProps {
  delivery: Delivery | undefined;
  watering: Watering;
  onSave: (watering: Watering) => void;
}

export function WateringSheet({ delivery, watering, onSave, ...sheetProps }: WateringSheetProps) {
  const { t } = useTranslation("irrigation");
  const format = useFormatters();
  const form = useSheetForm({
    isOpen: sheetProps.isOpen,
    onClose: sheetProps.onClose,
    initialValues: createWateringValues(watering, delivery),
    validate: (values) =>
      parseWatering(values, delivery)
        ? {}
        : { amount: t(values.unit === "time" ? "watering.invalidTime" : "watering.invalidAmount") },
    onSubmit: (values) => {
      const result = parseWatering(values, delivery);
      if (result) onSave(result);
    },
  });
  const { values } = form;
  const error = form.errors.amount;
  const amountUnit = getAmountScale(delivery).unit;
  const canRepeat = sheetProps.field.irrigationType === "drip" && values.unit !== "unknown";
  const newTitleKey = canRepeat && values.isRoutine ? "watering.routineTitle" : "watering.title";
  const canEnterTime = delivery?.netMmPerMinute || watering.durationMinutes;
  const unknownHint = values.assumedMinutes
    ? t("watering.partialRunHint", {
        duration: format.formatDuration(values.assumedMinutes),
      })
    : t("watering.unknownHint");

  function bindInput(name: "hours" | "minutes" | "amount") {
    return {
      label: t(name === "amount" ? `watering.amounts.${amountUnit}` : `watering.${name}`),
      value: values[name],
      onChangeText: form.handleChange(name),
      keyboardType: "decimal-pad",
      selectTextOnFocus: true,
      maxLength: 7,
    } as const;
  }

  return (
    <LogEntrySheet
      {...sheetProps}
      title={t(sheetProps.onDelete ? "watering.correctTitle" : newTitleKey)}
      date={values.date}
      onDateChange={form.handleChange("date")}
      onSubmit={form.handleSubmit}
    >
      <SegmentedControl
        options={UNITS.filter((unit) => unit !== "time" || canEnterTime).map((unit) => ({
          value: unit,
          label: t(`watering.units.${unit === "amount" ? amountUnit : unit}`),
        }))}
        value={values.unit}
        onChange={form.handleChange("unit")}
      />
      {values.unit === "time" && (
        <>
          <View style={styles.timeInputs}>
            {(["hours", "minutes"] as const).map((name) => (
              <View key={name} style={styles.timeInput}>
                <TextField {...bindInput(name)} />
              </View>
            ))}
          </View>
          {error ? <Notice tone="danger" message={error} /> : null}
        </>
      )}
      {values.unit === "amount" && <TextField {...bindInput("amount")} error={error} />}
      {values.unit === "unknown" && <Notice tone="water" message={unknownHint} />}
      {canRepeat && (
        <ListGroup>
          <SwitchRow
            title={t("watering.routine")}
            subtitle={t("watering.routineHint")}
            value={values.isRoutine}
            onChange={(isOn) => form.setFieldValue("isRoutine", isOn)}
          />
        </ListGroup>
      )}
    </LogEntrySheet>
  );
}

const styles = StyleSheet.create({
  timeInputs: { flexDirection: "row", gap: 12 },
  timeInput: { flex: 1 },
});
