import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import type { TemperatureRange, WeatherDay } from "../../services/weather/forecast";

const BAR_HEIGHT = 6;

/** A day's span of temperatures within the `range` of the whole forecast. */
export function TemperatureBar({ day, range }: { day: WeatherDay; range: TemperatureRange }) {
  const { theme } = useUnistyles();
  const gradientId = useId();
  const [, warmColor, coolColor] = theme.scales.health;
  const getPercentage = (degrees: number) => (100 * degrees) / (range.maxC - range.minC);

  return (
    <View style={styles.track}>
      {day.tMin !== null && day.tMax !== null && (
        <View
          style={styles.span(
            getPercentage(day.tMin - range.minC),
            getPercentage(range.maxC - day.tMax),
          )}
        >
          <Svg width="100%" height={BAR_HEIGHT} viewBox="0 0 1 1" preserveAspectRatio="none">
            <Defs>
              <LinearGradient id={gradientId}>
                <Stop offset={0} stopColor={coolColor} />
                <Stop offset={1} stopColor={warmColor} />
              </LinearGradient>
            </Defs>
            <Rect width={1} height={1} fill={`url(#${gradientId})`} />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.surfaceMuted,
  },
  span: (leftPct: number, rightPct: number) => ({
    position: "absolute",
    left: `${leftPct}%`,
    right: `${rightPct}%`,
    minWidth: BAR_HEIGHT,
    overflow: "hidden",
    borderRadius: theme.radii.full,
  }),
}));
