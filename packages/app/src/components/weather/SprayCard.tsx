import { Card, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWeatherFormatters } from "../../hooks/weather/useWeatherFormatters";
import type { LocalTime, WeatherDay } from "../../services/weather/forecast";
import { getSprayOutlook, selectSprayDays } from "../../services/weather/sprayOutlook";
import { CardHeading } from "../irrigation/CardHeading";
import { ReadAloudButton } from "../ReadAloudButton";
import { HourStrip } from "./HourStrip";

/** The hours for spraying on the next two days, or else the next day that has any. */
export function SprayCard({ days, now }: { days: readonly WeatherDay[]; now: LocalTime }) {
  const { t } = useTranslation("weather");
  const { formatDayName, formatDayPhrase, formatHour, formatOutlook } = useWeatherFormatters();

  function describeDay(day: WeatherDay) {
    const outlook = getSprayOutlook(day, now);
    const hasWindows = outlook.kind === "windows";
    const caption = t(hasWindows ? "spray.bestTime" : "spray.caption", {
      day: formatDayPhrase(day.date, now.date),
    });
    const answer = formatOutlook(outlook);
    const reason = outlook.kind === "unsuitable" ? t(`spray.reasons.${outlook.obstacle}`) : "";
    // A speech engine reads the dash of a range as a pause or as "minus".
    const spokenAnswer = hasWindows
      ? t("spray.spokenWindow", {
          start: formatHour(outlook.longestWindow.startHour),
          end: formatHour(outlook.longestWindow.endHour),
        })
      : answer;
    const speech = `${caption}: ${spokenAnswer}. ${reason}`;
    return { day, outlook, caption, answer, reason, speech };
  }

  const descriptions = selectSprayDays(days, now).map(describeDay);
  const [first, second] = descriptions;
  if (!first) return null;
  const canSpraySoon = descriptions.some(
    ({ outlook }) => outlook.kind === "windows" || outlook.kind === "wholeDay",
  );
  const laterDay = days.find((day) => day.date > (second ?? first).day.date && day.spraySuitable);
  const laterText =
    !canSpraySoon && laterDay
      ? t("spray.nextDay", { day: formatDayName(laterDay.date, now.date) })
      : "";

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.answer}>
          <Text variant="callout" color="textSecondary">
            {first.caption}
          </Text>
          <Text variant="heading">{first.answer}</Text>
        </View>
        <ReadAloudButton text={[first.speech, second?.speech, laterText].join(" ")} />
      </View>
      {first.reason ? <Text variant="callout">{first.reason}</Text> : null}
      <HourStrip hours={first.day.hours} outlook={first.outlook} />
      {second && (
        <View style={styles.secondDay}>
          <CardHeading
            title={formatDayName(second.day.date, now.date)}
            detail={
              second.outlook.kind === "unsuitable"
                ? t(`verdicts.${second.outlook.obstacle}`)
                : second.answer
            }
          />
          <HourStrip hours={second.day.hours} outlook={second.outlook} hasAxis={false} />
        </View>
      )}
      {laterText ? (
        <Text variant="callout" weight="semibold" color="primary" style={styles.laterDay}>
          {laterText}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { flexDirection: "row", alignItems: "center", gap: 8 },
  answer: { flex: 1 },
  secondDay: { gap: 6, paddingTop: 10, borderTopWidth: 1, borderTopColor: theme.colors.border },
  laterDay: { marginTop: 4 },
}));
