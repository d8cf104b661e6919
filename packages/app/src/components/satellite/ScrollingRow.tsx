import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export const ROW_GAP = 6;

interface ScrollingRowProps {
  /** The position in the row, in points, to keep in the middle of the screen. */
  centerX?: number;
  children: ReactNode;
}

/** A row of radio buttons that scrolls through the screen's margins when it does not fit. */
export function ScrollingRow({ centerX = 0, children }: ScrollingRowProps) {
  const scrollView = useRef<ScrollView>(null);
  const x = Math.max(0, centerX - useWindowDimensions().width / 2);
  useEffect(() => scrollView.current?.scrollTo({ x, animated: false }), [x]);
  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
        onContentSizeChange={() => x > 0 && scrollView.current?.scrollTo({ x, animated: false })}
      >
        <View role="radiogroup" style={styles.row}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { marginHorizontal: -theme.spacing.screen },
  row: { flexGrow: 1, flexDirection: "row", gap: ROW_GAP, paddingHorizontal: theme.spacing.screen },
}));
