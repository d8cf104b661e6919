import { Chip } from "@neerbhoomi/ui";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { LANGUAGE_NAMES, LANGUAGES, type Language } from "../../i18n/languages";

interface LanguageChooserProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageChooser({ value, onChange }: LanguageChooserProps) {
  return (
    <View role="radiogroup" style={styles.row}>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language]}
          isSelected={language === value}
          onPress={() => onChange(language)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
