import { Button, ConfirmSheet, ListGroup, ListRow } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCrops } from "../../hooks/seasons/useCrops";
import { useSeasonActions } from "../../hooks/seasons/useSeasonActions";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import type { Season } from "../../services/seasons/season";
import { WeatherCredit } from "../weather/WeatherCredit";
import { ChangeCropSheet } from "./ChangeCropSheet";
import { HarvestSheet } from "./HarvestSheet";
import { Journal } from "./Journal";
import { SeasonSummaryCard } from "./SeasonSummaryCard";
import { SeasonWaterCard } from "./SeasonWaterCard";
import { ShareSheet } from "./ShareSheet";
import { UsualWateringSheet } from "./UsualWateringSheet";

type SheetName = "share" | "harvest" | "usual" | "changeCrop" | "delete";

interface SeasonContentProps {
  field: Field;
  season: Season;
  /** Newest first. */
  seasons: readonly Season[];
}

export function SeasonContent({ field, season, seasons }: SeasonContentProps) {
  const { t } = useTranslation(["seasons", "common"]);
  const today = useToday(field.timeZone);
  const { deleteSeason } = useSeasonActions(field);
  const crop = useCrops().data?.find(({ code }) => code === season.cropCode);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  // An orchard stays in the field after its fruit is picked.
  const canHarvest = season.sowingDate <= today && !crop?.isPerennial;
  const hasWaterings = Boolean(season.record?.wateringDates.length);
  const usualCount = season.usualWatering.count;

  function bindSheet(name: SheetName) {
    return { isOpen: openSheet === name, onClose: () => setOpenSheet(null) };
  }

  function confirmDeletion() {
    setOpenSheet(null);
    deleteSeason(season.id);
  }

  const usualRow = season.isHarvested && hasWaterings && (
    <ListRow
      icon="repeat"
      tone="water"
      title={t(usualCount ? "usual.title" : "usual.question")}
      subtitle={
        usualCount
          ? `${usualCount} ${t("totals.waterings", { count: usualCount })}`
          : t("usual.prompt")
      }
      onPress={() => setOpenSheet("usual")}
    />
  );

  return (
    <>
      <SeasonSummaryCard season={season} today={today}>
        <Button
          label={t("share.action")}
          icon="share-social"
          variant="onCropGradient"
          onPress={() => setOpenSheet("share")}
        />
      </SeasonSummaryCard>
      {usualRow && !usualCount && <ListGroup>{usualRow}</ListGroup>}
      <SeasonWaterCard season={season} />
      <Journal field={field} season={season} seasons={seasons} />
      <ListGroup>
        {canHarvest && (
          <ListRow
            icon="basket"
            tone="primary"
            title={t(season.endDate ? "harvest.edit" : "harvest.action")}
            onPress={() => setOpenSheet("harvest")}
          />
        )}
        {usualCount !== null && usualRow}
        {!season.endDate && (
          <ListRow
            icon="swap-horizontal"
            tone="primary"
            title={t("change.title")}
            onPress={() => setOpenSheet("changeCrop")}
          />
        )}
        {seasons.length > 1 && (
          <ListRow
            icon="trash"
            tone="danger"
            title={t("delete.action")}
            onPress={() => setOpenSheet("delete")}
          />
        )}
      </ListGroup>
      <WeatherCredit />
      <ShareSheet field={field} season={season} {...bindSheet("share")} />
      <HarvestSheet field={field} season={season} {...bindSheet("harvest")} />
      <UsualWateringSheet field={field} season={season} {...bindSheet("usual")} />
      <ChangeCropSheet field={field} {...bindSheet("changeCrop")} />
      <ConfirmSheet
        isDestructive
        {...bindSheet("delete")}
        title={t("delete.title")}
        message={t(season === seasons[0] ? "delete.currentMessage" : "delete.endedMessage")}
        confirmLabel={t("common:actions.delete")}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
