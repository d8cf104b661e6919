import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { playHaptic } from "../haptics";
import { useFontScale } from "../typography/fontScale";
import { Grid } from "./Grid";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChoiceTileProps {
  label: string;
  description?: string;
  picture?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceTile({ label, description, picture, isSelected, onPress }: ChoiceTileProps) {
  function selectTile() {
    playHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={description}
      onPress={selectTile}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {picture}
      <Text
        variant="callout"
        weight="semibold"
        align="center"
        color={isSelected ? "primary" : "text"}
        // At a larger size, the longest Tamil crop names break inside the word.
        maxFontSizeMultiplier={1}
        style={styles.text}
      >
        {label}
      </Text>
      {description ? (
        <Text variant="caption" color="textSecondary" align="center" style={styles.text}>
          {description}
        </Text>
      ) : null}
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={20} color="primary" />
        </View>
      )}
    </Touchable>
  );
}

interface ChoiceGridProps {
  /** The count at the normal text size. Larger text gets fewer columns. */
  columnCount?: number;
  children: ReactNode;
}

export function ChoiceGrid({ columnCount = 3, children }: ChoiceGridProps) {
  const fontScale = Math.max(useFontScale(), 1);
  return (
    <Grid role="radiogroup" columnCount={Math.max(1, Math.round(columnCount / fontScale))}>
      {children}
    </Grid>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    flexGrow: 1,
    minHeight: theme.sizes.touchTarget,
    alignItems: "center",
    gap: 4,
    paddingVertical: 12,
    paddingHorizontal: 2,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selected: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primaryContainer },
  text: { maxWidth: "100%" },
  checkmark: { position: "absolute", top: 6, right: 6 },
}));
