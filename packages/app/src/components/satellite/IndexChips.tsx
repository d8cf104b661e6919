import { playHaptic, Text, Touchable } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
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
            aria-label={`${t(`indices.${indexName}.name`)} ${indexName.toUpperCase()}`}
            style={styles.target}
          >
            <View style={styles.chip(isSelected)}>
              <Text
                variant="callout"
                weight="semibold"
                color={isSelected ? "cropGradientAction" : "onMap"}
                maxFontSizeMultiplier={1}
              >
                {t(`indices.${indexName}.name`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollingRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { flexGrow: 1, minHeight: theme.sizes.touchTarget, justifyContent: "center" },
  chip: (isSelected: boolean) => ({
    minWidth: theme.sizes.touchTarget,
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 8,
    borderRadius: theme.radii.full,
    backgroundColor: isSelected ? theme.map.label : theme.map.scrim,
  }),
}));
