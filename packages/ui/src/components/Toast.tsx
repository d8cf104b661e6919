import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useUiLocalization } from "../localization";
import type { Tone } from "../theme/tokens";
import { Icon } from "./Icon";
import { toneIcons } from "./Notice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const DURATION_MS = 4_000;
const DURATION_WITH_UNDO_MS = 10_000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

interface Toast {
  message: string;
  tone?: Tone;
  onUndo?: () => void;
  /** For a screen whose main button lies where the toast would appear. */
  isAtTop?: boolean;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns the function that shows a toast, in place of the previous one. */
export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider");
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { labels } = useUiLocalization();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.onUndo ? DURATION_WITH_UNDO_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function undoAction() {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={styles.position(toast.isAtTop)}>
          <Animated.View entering={FadeInDown.duration(180)}>
            <View role="status" style={styles.toast}>
              <Icon name={toneIcons[toast.tone ?? "primary"]} color="onInverseSurface" />
              <Text
                variant="callout"
                weight="medium"
                color="onInverseSurface"
                style={styles.message}
              >
                {toast.message}
              </Text>
              {toast.onUndo && (
                <Touchable onPress={undoAction} style={styles.undo}>
                  <Text weight="semibold" color="inversePrimary">
                    {labels.undo}
                  </Text>
                </Touchable>
              )}
            </View>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  position: (isAtTop?: boolean) => ({
    position: "absolute",
    top: isAtTop ? runtime.insets.top + theme.spacing.screen : undefined,
    right: theme.spacing.screen,
    bottom: isAtTop
      ? undefined
      : Math.max(runtime.insets.bottom, runtime.insets.ime) + BOTTOM_OFFSET,
    left: theme.spacing.screen,
  }),
  toast: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 6,
    paddingHorizontal: 16,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    backgroundColor: theme.colors.inverseSurface,
  },
  message: { flex: 1 },
  undo: {
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
}));
