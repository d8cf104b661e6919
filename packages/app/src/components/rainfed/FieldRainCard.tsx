import { Button, Card, Text } from "@neerbhoomi/ui";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLogActions } from "../../hooks/irrigation/useLogActions";
import { useNow } from "../../hooks/useNow";
import { useForecastQuery } from "../../hooks/weather/useForecastQuery";
import { addCalendarDays } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";
import { selectCurrentForecast } from "../../services/weather/forecast";
import { summarizeRain } from "../../services/weather/rainSummary";
import { RainSheet } from "../irrigation/RainSheet";
import { RainChart } from "../weather/RainChart";

/** The advice to sow looks no further ahead. */
const COMING_DAY_COUNT = 6;

export function FieldRainCard({ field }: { field: Field }) {
  const { t } = useTranslation("operations");
  const { data: forecast } = useForecastQuery(field, useIsFocused());
  const nowMs = useNow();
  const { saveRain } = useLogActions(field.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!forecast) return null;
  const { now } = selectCurrentForecast(forecast, nowMs);
  const lastDate = addCalendarDays(now.date, COMING_DAY_COUNT);
  const days = summarizeRain(forecast, now).days.filter(({ date }) => date <= lastDate);

  return (
    <>
      <Card>
        <View style={styles.heading}>
          <Text role="heading" weight="semibold">
            {t("rain.title")}
          </Text>
          <Button
            label={t("rain.correct")}
            variant="text"
            size="compact"
            onPress={() => setIsSheetOpen(true)}
            style={styles.action}
          />
        </View>
        <RainChart days={days} today={now.date} />
      </Card>
      <RainSheet
        field={field}
        rain={{ date: addCalendarDays(now.date, -1) }}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSave={saveRain}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  // Aligns the label, rather than its touch area, with the card's padding.
  action: { marginVertical: -10, marginHorizontal: -16 },
});
