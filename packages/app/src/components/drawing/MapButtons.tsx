import { useValue } from "@legendapp/state/react";
import { Chip, IconButton, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MIN_CORNER_COUNT } from "../../services/fields/boundaryRules";
import type { DrawingStore } from "../../state/drawing/drawingStore";

interface MapButtonsProps {
  drawing: DrawingStore;
  isLocating: boolean;
  onLocate: () => void;
}

/** The round buttons at the right edge of the drawing map. */
export function MapButtons({ drawing, isLocating, onLocate }: MapButtonsProps) {
  const { t } = useTranslation(["drawing", "common"]);
  const canUndo = useValue(drawing.canUndo);
  const canClear = useValue(drawing.canClear);
  return (
    <View pointerEvents="box-none" style={styles.buttons}>
      {canClear && (
        <IconButton
          icon="trash-outline"
          variant="onMap"
          label={t("startOver")}
          onPress={drawing.clearShape}
        />
      )}
      <IconButton
        icon="locate"
        variant="onMap"
        label={t("showPosition")}
        isDisabled={isLocating}
        onPress={onLocate}
      />
      <IconButton
        icon="arrow-undo"
        variant="onMap"
        label={t("common:actions.undo")}
        isDisabled={!canUndo}
        onPress={drawing.undoChange}
      />
    </View>
  );
}

/** The next thing to do with the tapped shape: close it, adjust it or remove a corner. */
export function ShapeAction({ drawing }: { drawing: DrawingStore }) {
  const { t } = useTranslation("drawing");
  const { state$ } = drawing;
  const isTapMode = useValue(state$.mode) === "tap";
  const hasSelection = useValue(state$.selectedIndex) !== null;
  const isClosed = useValue(state$.isClosed);
  const isValid = useValue(() => drawing.check$.get().error === null);
  const isRing = useValue(() => state$.corners.get().length >= MIN_CORNER_COUNT);

  if (hasSelection) {
    return (
      <Chip icon="remove-circle" label={t("removeCorner")} onPress={drawing.removeSelectedCorner} />
    );
  }
  if (!isTapMode || !isRing) return null;
  if (!isClosed)
    return <Chip icon="checkmark" label={t("closeShape")} onPress={drawing.closeShape} />;
  if (!isValid) return null;
  return (
    <View pointerEvents="none" style={styles.hint}>
      <Text variant="caption" weight="medium" color="onMap" maxFontSizeMultiplier={1.15}>
        {t("tap.adjust")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  buttons: { gap: 10 },
  hint: {
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: theme.radii.tile,
    backgroundColor: theme.map.scrim,
  },
}));
