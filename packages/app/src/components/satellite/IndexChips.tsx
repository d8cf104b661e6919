import { playHaptic, Text, Touchable } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { INDEX_NAMES, type IndexName } from "../../services/satellite/scenes";
import { ScrollingRow } from "./ScrollingRow";

interface IndexChipsProps {
  value: IndexName;
  onChange: (indexName: IndexName) => void;
}

export function IndexChips({ value, onChange }: IndexChipsProps) {
  const { t } = useTranslation("satellite");

  function selectIndex(indexName: IndexName) {
    playHaptic("selection");
    onChange(indexName);
  }

  return (
    <ScrollingRow>
      {INDEX_NAMES.map((indexName) => {
        const isSelected = indexName === value;
        return (
          <Touchable
            key={indexName}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectIndex(indexName)}
            style={styles.chip(isSelected)}
          >
            <Text variant="callout" weight="semibold" color={isSelected ? "onPrimary" : "text"}>
              {t(`indices.${indexName}.name`)}
            </Text>
            <Text variant="caption" color={isSelected ? "onPrimary" : "textSecondary"}>
              {indexName.toUpperCase()}
            </Text>
          </Touchable>
        );
      })}
    </ScrollingRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (isSelected: boolean) => ({
    flexGrow: 1,
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.button,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 4,
    paddingHorizontal: 7,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.primary : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.primary : theme.colors.surface,
  }),
}));
