import { EmptyState, Icon, Notice, Text, Touchable } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { useNow } from "../../hooks/useNow";
import { getLocalTime, type Forecast } from "../../services/weather/forecast";
import { AlertInvitation } from "../notifications/AlertInvitation";
import { DayList } from "./DayList";
import { SprayCard } from "./SprayCard";
import { WarningNotices } from "./WarningNotices";

const PROVIDER_URL = "https://open-meteo.com/";

export function ForecastContent({ forecast }: { forecast: Forecast }) {
  const { t } = useTranslation("weather");
  const { formatAge } = useFormatters();
  const now = getLocalTime(useNow(), forecast.utcOffsetMinutes);
  // A cached forecast can start before today.
  const days = forecast.items.filter(({ date }) => date >= now.date);

  if (days.length === 0 || !forecast.fetchedAt) {
    const reason = forecast.fetchedAt ? "expired" : "pending";
    return (
      <EmptyState
        icon={reason === "pending" ? "partly-sunny" : "time"}
        tone="water"
        title={t(`empty.${reason}.title`)}
        message={t(`empty.${reason}.message`)}
      />
    );
  }
  return (
    <>
      {forecast.isStale && (
        <Notice
          tone="warning"
          icon="time"
          title={t("stale.title")}
          message={t("stale.message", { age: formatAge(forecast.fetchedAt) })}
        />
      )}
      <WarningNotices warnings={forecast.warnings} today={now.date} />
      <SprayCard days={days} now={now} />
      <AlertInvitation />
      <DayList days={days} now={now} />
      <Touchable
        role="link"
        onPress={() => void Linking.openURL(PROVIDER_URL)}
        style={styles.credit}
      >
        <Text variant="caption" color="textSecondary" style={styles.creditText}>
          {t("credit")}
        </Text>
        <Icon name="open-outline" size={14} color="textSecondary" />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  credit: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: -12,
    marginBottom: -8,
    paddingHorizontal: 4,
  },
  creditText: { flexShrink: 1 },
}));
