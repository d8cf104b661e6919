import { ListGroup, ListRow, TextField } from "@neerbhoomi/ui";
import { useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { parseNumber } from "../../i18n/parseNumber";

const VALID_RANGE = { min: 0.5, max: 10 };

/** Customary sizes. They vary within a state too, so the farmer can type their own. */
const REGIONAL_SIZES = [
  { region: "pucca", bighasPerAcre: 1.6 },
  { region: "gujarat", bighasPerAcre: 2.5 },
  { region: "bengal", bighasPerAcre: 3.025 },
  { region: "madhyaPradesh", bighasPerAcre: 3.63 },
  { region: "himachal", bighasPerAcre: 5 },
  { region: "westUttarPradesh", bighasPerAcre: 6.4 },
] as const;

interface BighaSizeFieldProps {
  ref?: Ref<TextInput>;
  value: number | null;
  /** Receives null while the text is not a valid size. */
  onChange: (bighasPerAcre: number | null) => void;
  isSubmitted: boolean;
}

export function BighaSizeField({ ref, value, onChange, isSubmitted }: BighaSizeFieldProps) {
  const { t } = useTranslation("account");
  const [text, setText] = useState(String(value ?? ""));

  function changeText(newText: string) {
    const size = parseNumber(newText) ?? 0;
    setText(newText);
    onChange(size >= VALID_RANGE.min && size <= VALID_RANGE.max ? size : null);
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t("bigha.label")}
        hint={t("bigha.hint")}
        error={isSubmitted && value === null ? t("bigha.invalid", VALID_RANGE) : null}
        inputMode="decimal"
        maxLength={6}
        value={text}
        onChangeText={changeText}
      />
      <ListGroup>
        {REGIONAL_SIZES.map(({ region, bighasPerAcre }) => (
          <ListRow
            key={region}
            title={t(`bigha.regions.${region}`)}
            subtitle={t("areaUnit.perAcre", { value: bighasPerAcre })}
            isSelected={bighasPerAcre === value}
            onPress={() => changeText(String(bighasPerAcre))}
          />
        ))}
      </ListGroup>
    </>
  );
}
