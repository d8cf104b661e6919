import { Button } from "@neerbhoomi/ui";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useCropName } from "../../hooks/crops/useCropName";
import { useSeasonActions } from "../../hooks/seasons/useSeasonActions";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";

interface NewSeasonButtonProps extends Pick<ComponentProps<typeof Button>, "variant"> {
  field: Field;
}

/** Starts a season of the same crop today, with one tap. */
export function NewSeasonButton({ field, variant }: NewSeasonButtonProps) {
  const { t } = useTranslation("seasons");
  const getCropName = useCropName();
  const today = useToday(field.timeZone);
  const { startSeason } = useSeasonActions(field);
  const { cropCode, sowingDate, durationDays } = field.activeSeason;
  return (
    <Button
      label={t("repeat", { crop: getCropName(cropCode) })}
      icon="refresh"
      variant={variant}
      isDisabled={sowingDate >= today}
      onPress={() => startSeason({ cropCode, sowingDate: today, durationDays })}
    />
  );
}
