import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./Text";

const COLLAPSED_TITLE_SCALE = 0.7;
const TIMING = { duration: 180 };

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  /** Moves below the title when both do not fit on one line. */
  trailing?: ReactNode;
  /** Shrinks the title and hides the subtitle. See `useTitleCollapse`. */
  isCollapsed?: boolean;
}

/** The large title of a top-level screen. */
export function TitleHeader({ title, subtitle, trailing, isCollapsed }: TitleHeaderProps) {
  const [subtitleHeight, setSubtitleHeight] = useState(0);
  const titleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isCollapsed ? COLLAPSED_TITLE_SCALE : 1, TIMING) }],
  }));
  const subtitleStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 0 : 1, TIMING),
    marginBottom: withTiming(isCollapsed ? -subtitleHeight : 0, TIMING),
  }));

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Animated.View style={[{ maxWidth: "100%", transformOrigin: "left" }, titleStyle]}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={trailing ? 1 : undefined}>
            {title}
          </Text>
        </Animated.View>
        {trailing}
      </View>
      {subtitle ? (
        <Animated.View
          aria-hidden={isCollapsed}
          onLayout={(event) => setSubtitleHeight(event.nativeEvent.layout.height)}
          style={subtitleStyle}
        >
          <Text variant="callout" color="textSecondary" maxFontSizeMultiplier={1.1}>
            {subtitle}
          </Text>
        </Animated.View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingTop: 12, paddingBottom: 4, paddingHorizontal: theme.spacing.screen },
  titleRow: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: 8,
    rowGap: 4,
  },
}));
