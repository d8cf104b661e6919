import { useState, type ReactNode } from "react";
import { RefreshControl, View, type ScrollViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { usePullToRefresh } from "./usePullToRefresh";

/** Keeps the error below a focused input visible above the keyboard. */
const KEYBOARD_CLEARANCE = 64;

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. The indicator shows until the returned promise settles. */
  onRefresh?: () => unknown;
  onScroll?: ScrollViewProps["onScroll"];
  /** False gives an unpadded body that fills the screen, for content that scrolls by itself. */
  isScrollable?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  onRefresh,
  onScroll,
  isScrollable = true,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerElement = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={styles.footer}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View style={styles.screen(insets.top, insets.bottom)}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {isScrollable ? (
        <>
          <ScrollingBody
            footerHeight={footer ? footerHeight : 0}
            onRefresh={onRefresh}
            onScroll={onScroll}
          >
            {children}
          </ScrollingBody>
          {footerElement && (
            <KeyboardStickyView offset={{ opened: insets.bottom }}>
              {footerElement}
            </KeyboardStickyView>
          )}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
          <View style={styles.fixedBody}>{children}</View>
          {footerElement}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

interface ScrollingBodyProps extends Pick<ScreenProps, "children" | "onRefresh" | "onScroll"> {
  footerHeight: number;
}

function ScrollingBody({ children, footerHeight, onRefresh, onScroll }: ScrollingBodyProps) {
  const { theme } = useUnistyles();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1 }}
      onScroll={onScroll}
      refreshControl={
        onRefresh && (
          <RefreshControl
            {...refreshProps}
            colors={[theme.colors.primary]}
            tintColor={theme.colors.primary}
            progressBackgroundColor={theme.colors.surface}
          />
        )
      }
    >
      <View style={styles.scrollingContent}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (topInset: number, bottomInset: number) => ({
    flex: 1,
    paddingTop: topInset,
    paddingBottom: bottomInset,
    backgroundColor: theme.colors.background,
  }),
  // A shadow in the background's colour fades the content that scrolls under the header.
  header: { zIndex: 1, boxShadow: `0px 4px 6px 0px ${theme.colors.background}` },
  fixedBody: { flex: 1 },
  scrollingContent: {
    flexGrow: 1,
    gap: theme.spacing.gap,
    // Clears the header's shadow.
    paddingTop: 8,
    paddingBottom: 20,
    paddingHorizontal: theme.spacing.screen,
  },
  footer: {
    gap: 8,
    paddingVertical: 12,
    paddingHorizontal: theme.spacing.screen,
    backgroundColor: theme.colors.background,
  },
}));
