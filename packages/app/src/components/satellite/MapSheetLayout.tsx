import { usePullToRefresh } from "@neerbhoomi/ui";
import type { ReactNode, Ref } from "react";
import { RefreshControl, View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

/** How far the sheet's rounded corners reach over the map. */
export const SHEET_OVERLAP = 24;

interface MapSheetLayoutProps {
  map: ReactNode;
  /** Lies on the map, just above the sheet, and moves with the sheet. */
  mapControls: ReactNode;
  /** Floats over the top of the map. */
  header: ReactNode;
  headerHeight: number;
  /** The scroll offset at which the sheet meets the header. */
  coveringOffset: number;
  onRefresh: () => unknown;
  scrollRef: Ref<Animated.ScrollView>;
  children: ReactNode;
}

/**
 * A sheet that is dragged over a map. Both are in one scroll view, in which the map stands still,
 * so that one gesture first covers the map and then scrolls on.
 */
export function MapSheetLayout(props: MapSheetLayoutProps) {
  const { map, mapControls, header, headerHeight, coveringOffset, scrollRef, children } = props;
  const { theme } = useUnistyles();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(props.onRefresh);
  const offset = useSharedValue(0);
  const trackOffset = useAnimatedScrollHandler((event) => offset.set(event.contentOffset.y));
  const mapStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(Math.max(offset.get(), 0), coveringOffset) }],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max(offset.get() / coveringOffset, 0), 1),
  }));
  const backdrop = { height: headerHeight, backgroundColor: theme.map.tree };

  return (
    <View style={styles.screen}>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={trackOffset}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
        refreshControl={
          <RefreshControl
            {...refreshProps}
            progressViewOffset={headerHeight}
            colors={[theme.colors.primary]}
            tintColor={theme.colors.primary}
            progressBackgroundColor={theme.colors.surface}
          />
        }
      >
        <View>
          <Animated.View style={mapStyle}>{map}</Animated.View>
          <View style={styles.mapControls}>{mapControls}</View>
        </View>
        <View style={styles.sheet(insets.bottom)}>
          <View style={styles.handle} />
          {children}
        </View>
      </Animated.ScrollView>
      <View style={styles.backdrop}>
        <Animated.View style={[backdrop, backdropStyle]} />
      </View>
      {header}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  mapControls: {
    position: "absolute",
    left: theme.spacing.screen,
    right: theme.spacing.screen,
    bottom: SHEET_OVERLAP + 2,
  },
  sheet: (bottomInset: number) => ({
    flexGrow: 1,
    gap: theme.spacing.gap,
    marginTop: -SHEET_OVERLAP,
    paddingTop: 8,
    paddingBottom: bottomInset + 20,
    paddingHorizontal: theme.spacing.screen,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
    borderCurve: "continuous",
    backgroundColor: theme.colors.background,
  }),
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginBottom: -4,
    borderRadius: theme.radii.full,
    opacity: 0.6,
    backgroundColor: theme.colors.outline,
  },
}));
