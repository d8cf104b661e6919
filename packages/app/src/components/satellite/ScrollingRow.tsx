import { useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface ScrollingRowProps {
  startsAtEnd?: boolean;
  children: ReactNode;
}

/** A row of radio buttons that scrolls through the screen's margins when it does not fit. */
export function ScrollingRow({ startsAtEnd = false, children }: ScrollingRowProps) {
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollView.current?.scrollToEnd({ animated: false });
  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
        onContentSizeChange={startsAtEnd ? scrollToEnd : undefined}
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
  row: { flexGrow: 1, flexDirection: "row", gap: 6, paddingHorizontal: theme.spacing.screen },
}));
