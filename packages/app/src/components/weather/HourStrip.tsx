import { Icon, Text, type ColorRole, type IconName } from "@neerbhoomi/ui";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWeatherFormatters } from "../../hooks/weather/useWeatherFormatters";
import type { WeatherHour } from "../../services/weather/forecast";
import { isSprayHour, type SprayOutlook } from "../../services/weather/sprayOutlook";

const CELL_APPEARANCES = {
  spray: { background: "primary", color: "onPrimary", icon: "checkmark" },
  rain: { background: "waterContainer", color: "water", icon: "water" },
  other: { background: "surfaceMuted", color: "textSecondary", icon: null },
} satisfies Record<string, { background: ColorRole; color: ColorRole; icon: IconName | null }>;

interface HourStripProps {
  hours: readonly WeatherHour[];
  outlook: SprayOutlook;
  hasAxis?: boolean;
}

/** One cell per daylight hour. The text beside it says the same, so screen readers skip it. */
export function HourStrip({ hours, outlook, hasAxis = true }: HourStripProps) {
  const { formatHour } = useWeatherFormatters();
  const firstHour = hours[0]?.hour;
  if (firstHour === undefined) return null;
  const axisHours = [0, 0.5, 1].map((share) => firstHour + Math.round(share * hours.length));

  return (
    <View aria-hidden style={styles.strip}>
      <View style={styles.cells}>
        {hours.map(({ hour, rainMm }) => {
          const weatherKind = rainMm ? "rain" : "other";
          const { background, color, icon } =
            CELL_APPEARANCES[isSprayHour(outlook, hour) ? "spray" : weatherKind];
          return (
            <View key={hour} style={styles.cell(background)}>
              {icon && <Icon name={icon} size={13} color={color} />}
            </View>
          );
        })}
      </View>
      {hasAxis && (
        <View style={styles.axis}>
          {axisHours.map((hour, index) => (
            <Text key={index} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.15}>
              {formatHour(hour)}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { gap: 4 },
  cells: { flexDirection: "row", gap: 3 },
  cell: (background: ColorRole) => ({
    flex: 1,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    backgroundColor: theme.colors[background],
  }),
  axis: { flexDirection: "row", justifyContent: "space-between" },
}));
