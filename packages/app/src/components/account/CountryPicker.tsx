import {
  EmptyState,
  Icon,
  ListGroup,
  ListRow,
  SearchField,
  Sheet,
  Text,
  Touchable,
} from "@neerbhoomi/ui";
import type { CountryCode } from "libphonenumber-js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLanguage } from "../../hooks/useLanguage";
import { getCallingCode, getCountryName, searchCountries } from "../../services/account/countries";

interface CountryPickerProps {
  value: CountryCode;
  onChange: (country: CountryCode) => void;
}

/** The calling code at the start of the phone field, which opens a list of countries. */
export function CountryPicker({ value, onChange }: CountryPickerProps) {
  const { t } = useTranslation("account");
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState("");
  const countries = searchCountries(query);

  function openSheet() {
    setQuery("");
    setIsOpen(true);
  }

  function selectCountry(country: CountryCode) {
    setIsOpen(false);
    onChange(country);
  }

  return (
    <View>
      <Touchable
        aria-label={t("country.change", { callingCode: getCallingCode(value) })}
        onPress={openSheet}
        style={styles.button}
      >
        <Text variant="subheading" maxFontSizeMultiplier={1.15}>
          {getCallingCode(value)}
        </Text>
        <Icon name="chevron-down" size={16} />
        <View style={styles.separator} />
      </Touchable>
      <Sheet
        isTall
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("country.title")}
        header={
          <SearchField value={query} onChangeText={setQuery} placeholder={t("country.search")} />
        }
      >
        {countries.length === 0 ? (
          <EmptyState
            icon="earth"
            tone="neutral"
            title={t("country.noResults")}
            message={t("country.noResultsHint")}
          />
        ) : (
          <ListGroup>
            {countries.map((country) => (
              <ListRow
                key={country}
                title={getCountryName(country, language)}
                value={getCallingCode(country)}
                isSelected={country === value}
                onPress={() => selectCountry(country)}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  separator: { width: 1, height: 26, marginLeft: 2, backgroundColor: theme.colors.border },
}));
