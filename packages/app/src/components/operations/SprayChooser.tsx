import { ListGroup, ListRow, SearchField, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import type { Product } from "../../services/operations/operation";
import { searchByName } from "../../services/search/nameSearch";

/** More would push the rest of the form below the keyboard. */
const MAX_RESULT_COUNT = 4;

interface SprayChooserProps {
  products: readonly Product[];
  value: Product | undefined;
  onChange: (product: Product | undefined) => void;
}

export function SprayChooser({ products, value, onChange }: SprayChooserProps) {
  const { t } = useTranslation("operations");
  const language = useLanguage();
  const [text, setText] = useState("");
  const isSearching = text.trim() !== "";
  const sprays = products.filter(({ kind }) => kind === "spray");
  const selection = value ? [value] : [];
  const options = isSearching ? searchByName(sprays, text).slice(0, MAX_RESULT_COUNT) : selection;

  function toggleProduct(product: Product) {
    onChange(product === value && !isSearching ? undefined : product);
    setText("");
  }

  return (
    <>
      <SearchField value={text} onChangeText={setText} placeholder={t("form.searchSpray")} />
      {options.length > 0 && (
        <ListGroup>
          {options.map((product) => (
            <ListRow
              key={product.code}
              title={product.names[language]}
              isSelected={product === value}
              onPress={() => toggleProduct(product)}
            />
          ))}
        </ListGroup>
      )}
      {isSearching && options.length === 0 && (
        <Text color="textSecondary">{t("form.noSprayFound")}</Text>
      )}
    </>
  );
}
