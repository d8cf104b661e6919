import { Button, ChoiceGrid, ChoiceTile, Notice, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSeasonWarning } from "../../hooks/seasons/useSeasonWarning";
import { useFormatters } from "../../hooks/useFormatters";
import type { Position } from "../../services/geometry/plane";
import {
  getSowingDateRange,
  isSowingDateValid,
  listCropAges,
  type Crop,
} from "../../services/seasons/planting";
import { GrowthPicture } from "../pictures/AgePictures";
import { CalendarTile, TILE_PICTURE_SIZE } from "./CalendarTile";
import { DoubleTapGuard } from "./DoubleTapGuard";

interface SowingDateChooserProps {
  crop: Crop;
  position: Position;
  today: string;
  /** Empty until a date is chosen. */
  value: string;
  /** For a date outside the crop's season, called only after the farmer has confirmed it. */
  onChange: (date: string) => void;
}

export function SowingDateChooser({
  crop,
  position,
  today,
  value,
  onChange,
}: SowingDateChooserProps) {
  const { t } = useTranslation("seasons");
  const { formatDate } = useFormatters();
  const getSeasonWarning = useSeasonWarning(position);
  const [unconfirmed, setUnconfirmed] = useState<{ date: string; warning: string } | null>(null);
  const ages = listCropAges(crop, today);
  const isCalendarDate =
    isSowingDateValid(value, crop, today) && !ages.some(({ date }) => date === value);

  function selectDate(date: string) {
    const warning = getSeasonWarning(crop, date);
    if (warning) setUnconfirmed({ date, warning });
    else onChange(date);
  }

  if (unconfirmed) {
    return (
      <>
        <Notice
          tone="warning"
          icon="calendar"
          title={t("date.question", { date: formatDate(unconfirmed.date, "long") })}
          message={unconfirmed.warning}
        />
        <Button label={t("date.change")} onPress={() => setUnconfirmed(null)} />
        <Button
          label={t("date.confirm")}
          variant="secondary"
          onPress={() => onChange(unconfirmed.date)}
        />
        <DoubleTapGuard />
      </>
    );
  }
  return (
    <>
      {crop.canRatoon && <Text color="textSecondary">{t("date.ratoonHint")}</Text>}
      <ChoiceGrid columnCount={2}>
        {ages.map(({ key, date }, index) => (
          <ChoiceTile
            key={key}
            label={t(`ages.${key}`)}
            description={formatDate(date, crop.isPerennial ? "withYear" : "long")}
            picture={<GrowthPicture leafPairCount={index} size={TILE_PICTURE_SIZE} />}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
        <CalendarTile
          description={t("date.calendarHint")}
          value={isCalendarDate ? value : null}
          today={today}
          {...getSowingDateRange(crop, today)}
          onChange={selectDate}
        />
      </ChoiceGrid>
    </>
  );
}
