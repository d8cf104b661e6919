import { ChoiceGrid, ChoiceTile, FormField } from "@neerbhoomi/ui";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import {
  ACRES_PER_HECTARE,
  AREA_UNITS,
  UNITS_PER_ACRE,
  type AreaPreference,
  type AreaUnit,
} from "../../i18n/areaUnits";
import { BighaSizeField } from "./BighaSizeField";

interface AreaUnitChooserProps {
  value: AreaPreference;
  /** Check `isAreaPreferenceComplete` before saving the value. */
  onChange: (value: AreaPreference) => void;
  /** Shows the error of a missing bigha size. */
  isSubmitted: boolean;
  bighaInputRef?: Ref<TextInput>;
}

export function AreaUnitChooser({
  value,
  onChange,
  isSubmitted,
  bighaInputRef,
}: AreaUnitChooserProps) {
  const { t } = useTranslation(["account", "common"]);
  const { formatHectares, formatNumber } = useFormatters();

  function describeUnit(unit: AreaUnit): string {
    if (unit === "bigha") return t("areaUnit.varies");
    if (unit === "acre") return formatHectares(UNITS_PER_ACRE.hectare);
    if (unit === "hectare")
      return t("common:units.acre", {
        count: ACRES_PER_HECTARE,
        value: formatNumber(ACRES_PER_HECTARE, 2),
      });
    return t("areaUnit.perAcre", { value: UNITS_PER_ACRE[unit] });
  }

  return (
    <>
      <FormField label={t("areaUnit.label")}>
        <ChoiceGrid>
          {AREA_UNITS.map((areaUnit) => (
            <ChoiceTile
              key={areaUnit}
              label={t(`areaUnit.${areaUnit}`)}
              description={describeUnit(areaUnit)}
              isSelected={areaUnit === value.areaUnit}
              onPress={() => onChange({ areaUnit, bighasPerAcre: value.bighasPerAcre })}
            />
          ))}
        </ChoiceGrid>
      </FormField>
      {value.areaUnit === "bigha" && (
        <BighaSizeField
          ref={bighaInputRef}
          value={value.bighasPerAcre}
          onChange={(bighasPerAcre) => onChange({ areaUnit: "bigha", bighasPerAcre })}
          isSubmitted={isSubmitted}
        />
      )}
    </>
  );
}
