import { ChoiceGrid, ChoiceTile, IconTile, ListGroup, ListRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { addCalendarDays } from "../../services/calendarDates";
import { MoisturePicture } from "../pictures/AgePictures";
import { CalendarTile, TILE_PICTURE_SIZE } from "./CalendarTile";

const OFFERED_AGES_DAYS = [0, 3, 7, 14];
const MAX_AGE_DAYS = 180;

interface LastWateringChooserProps {
  /** A date, "never" (not since sowing) or "unknown". */
  value: string | null;
  onChange: (value: string) => void;
  sowingDate: string;
  today: string;
}

export function LastWateringChooser({
  value,
  onChange,
  sowingDate,
  today,
}: LastWateringChooserProps) {
  const { t } = useTranslation(["fields", "common"]);
  const oldestDate = addCalendarDays(today, -MAX_AGE_DAYS);
  const ages = OFFERED_AGES_DAYS.map((count) => ({
    count,
    date: addCalendarDays(today, -count),
  })).filter(({ date }) => date >= sowingDate);
  const isOffered =
    value === "never" || value === "unknown" || ages.some(({ date }) => date === value);

  return (
    <>
      <ChoiceGrid columnCount={2}>
        {ages.map(({ count, date }, index) => (
          <ChoiceTile
            key={count}
            label={count === 0 ? t("common:dates.today") : t("common:ages.days", { count })}
            picture={
              <MoisturePicture
                dropCount={OFFERED_AGES_DAYS.length - 1 - index}
                size={TILE_PICTURE_SIZE}
              />
            }
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <CalendarTile
          value={isOffered ? null : value}
          today={today}
          minDate={sowingDate > oldestDate ? sowingDate : oldestDate}
          maxDate={today}
          onChange={onChange}
        />
        <ChoiceTile
          label={t("lastWatering.never")}
          picture={<IconTile icon="sunny" tone="warning" size={TILE_PICTURE_SIZE} />}
          isSelected={value === "never"}
          onPress={() => onChange("never")}
        />
      </ChoiceGrid>
      <ListGroup>
        <ListRow
          icon="help"
          title={t("lastWatering.unknown")}
          isSelected={value === "unknown"}
          onPress={() => onChange("unknown")}
        />
      </ListGroup>
    </>
  );
}
