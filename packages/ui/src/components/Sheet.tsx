import { TrueSheet } from "@lodev09/react-native-true-sheet";
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { Platform, ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useUiLocalization } from "../localization";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { ClosingSheetContext } from "./closingSheetContext";

const TALL_DETENT = 0.92;
/** The strip of the dimmed screen that stays visible below the status bar. */
const TOP_CLEARANCE = 32;

export interface SheetControlProps {
  isOpen: boolean;
  /** Called when the user closes the sheet; not when `isOpen` turns false. */
  onClose: () => void;
  title: string;
}

interface SheetProps extends SheetControlProps {
  children: ReactNode;
  /** Stays below the title while the content scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** A fixed height, for content whose length changes as the user types. */
  isTall?: boolean;
}

/** The platform's bottom sheet. Its content scrolls, and is mounted only while it is shown. */
export function Sheet(props: SheetProps) {
  // Each opening has its own native sheet, so it does not depend on the end of a dismissal.
  const [opening, setOpening] = useState({ count: props.isOpen ? 1 : 0, isOpen: props.isOpen });
  const [dismissedCount, setDismissedCount] = useState(0);
  if (opening.isOpen !== props.isOpen) {
    setOpening({ count: opening.count + (props.isOpen ? 1 : 0), isOpen: props.isOpen });
  }
  if (dismissedCount === opening.count) return null;
  return (
    <ClosingSheetContext value={!props.isOpen}>
      <PresentedSheet
        key={opening.count}
        {...props}
        onDismissed={() => setDismissedCount((count) => Math.max(count, opening.count))}
      />
    </ClosingSheetContext>
  );
}

function PresentedSheet({
  isOpen,
  onClose,
  onDismissed,
  title,
  header,
  footer,
  isTall,
  children,
}: SheetProps & { onDismissed: () => void }) {
  const { theme, rt: runtime } = useUnistyles();
  const { labels } = useUiLocalization();
  const isAnimated = !useReducedMotion();
  const sheetRef = useRef<TrueSheet>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const isClosing = useRef(false);

  const dismissSheet = useEffectEvent(async () => {
    isClosing.current = true;
    await sheetRef.current?.dismiss(isAnimated);
    onDismissed();
  });
  useEffect(() => {
    if (!isOpen) void dismissSheet();
  }, [isOpen]);

  // On iOS, a sheet that is unmounted while open would stay on the screen as a snapshot.
  useLayoutEffect(() => {
    if (Platform.OS !== "ios") return;
    const sheet = sheetRef.current;
    return () => {
      // It rejects when the native view has been released, which dismisses the sheet too.
      if (!isClosing.current) sheet?.dismiss().catch(() => {});
    };
  }, []);

  function handleDidDismiss() {
    if (isClosing.current) return;
    isClosing.current = true;
    onClose();
    onDismissed();
  }

  return (
    <TrueSheet
      ref={sheetRef}
      initialDetentIndex={0}
      initialDetentAnimated={isAnimated}
      detents={[isTall ? TALL_DETENT : "auto"]}
      maxContentHeight={runtime.screen.height - runtime.insets.top - TOP_CLEARANCE}
      cornerRadius={theme.radii.card}
      backgroundColor={theme.colors.background}
      accessibilityOptions={{ paneTitle: title }}
      scrollableRef={scrollViewRef}
      onDidDismiss={handleDidDismiss}
      style={isTall ? { flex: 1 } : undefined}
      header={
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" variant="muted" label={labels.close} onPress={onClose} />
          </View>
          {header}
        </View>
      }
      footer={footer ? <View style={styles.footer}>{footer}</View> : undefined}
      // Only an absolute footer rises above the keyboard.
      footerOptions={{ position: "absolute" }}
      footerStyle={{ backgroundColor: theme.colors.background }}
    >
      <ScrollView ref={scrollViewRef} nestedScrollEnabled keyboardShouldPersistTaps="handled">
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </TrueSheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    gap: 8,
    paddingTop: 20,
    paddingBottom: 8,
    paddingHorizontal: theme.spacing.screen,
    // In the dark theme, only this line separates the sheet from the dimmed screen.
    borderTopWidth: 2,
    borderColor: theme.colors.border,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
  content: {
    gap: theme.spacing.gap,
    paddingTop: 4,
    paddingBottom: 16,
    paddingHorizontal: theme.spacing.screen,
  },
  footer: {
    gap: 8,
    paddingTop: 8,
    paddingBottom: 16,
    paddingHorizontal: theme.spacing.screen,
  },
}));
