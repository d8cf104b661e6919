import type { Schemas } from "@neerbhoomi/api";
import { Notice, Skeleton } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useCloudGuidance } from "../../hooks/satellite/useCloudGuidance";
import type { MapFocus } from "../../hooks/satellite/useFieldMap";
import type { SceneSelection } from "../../hooks/satellite/useSceneSelection";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormatters } from "../../hooks/useFormatters";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { Field } from "../../services/fields/field";
import { SoilCheckRequest } from "../checks/SoilCheckRequest";
import { InsightCard } from "../insights/InsightCard";
import { ChangeCard } from "./ChangeCard";
import { CloudGuidanceCard } from "./CloudGuidanceCard";
import { HeatmapLegend } from "./HeatmapLegend";
import { HistoryCard } from "./HistoryCard";
import { PassStrip } from "./PassStrip";

interface SceneSectionProps {
  field: Field;
  list: Schemas["SatelliteSceneList"];
  selection: SceneSelection;
  focus: MapFocus;
  onShowOnMap: (changes: Partial<MapFocus>) => void;
}

export function SceneSection({ field, list, selection, focus, onShowOnMap }: SceneSectionProps) {
  const { scene, otherDate } = selection;
  const { indexName } = focus;
  const { t } = useTranslation("satellite");
  const { formatDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const hasFinishedPass = list.passes.some((pass) => pass.status !== "pending");
  const selectDate = (date: string | null) => onShowOnMap({ date, zoneIds: null });
  const selectZones = (zoneIds: number[] | null) => onShowOnMap({ zoneIds });

  return (
    <>
      {!otherDate && <CloudNote field={field} onSelectZones={selectZones} />}
      {!otherDate && hasFinishedPass && (
        <>
          <InsightCard
            field={field}
            onShowFinding={({ zoneIds, indexName: findingIndex }) =>
              onShowOnMap({ zoneIds, indexName: findingIndex ?? indexName })
            }
          />
          <SoilCheckRequest field={field} />
        </>
      )}
      {list.passes.length > 0 && (
        <PassStrip
          field={field}
          passes={list.passes}
          selectedDate={otherDate ?? scene?.date}
          onSelect={selectDate}
        />
      )}
      {scene && <HeatmapLegend zones={field.zones} scene={scene} indexName={indexName} />}
      {otherDate && (
        <Notice
          icon="time"
          title={t("otherImage.title", { date: formatDate(otherDate, "long") })}
          message={selection.error ? getErrorMessage(selection.error) : undefined}
          action={{ label: t("otherImage.showCurrent"), onPress: () => selectDate(null) }}
        />
      )}
      {scene && list.areZonesApproximate && <Notice icon="grid" message={t("approximateZones")} />}
      <HistoryCard
        field={field}
        indexName={indexName}
        selectedDate={otherDate ?? scene?.date}
        onSelectDate={selectDate}
      />
      {scene && (
        <ChangeCard
          zones={field.zones}
          scene={scene}
          indexName={indexName}
          selectedZoneIds={focus.zoneIds}
          onSelectZones={selectZones}
        />
      )}
    </>
  );
}

interface CloudNoteProps {
  field: Field;
  onSelectZones: (zoneIds: number[] | null) => void;
}

/** The cloud guidance. If it cannot be loaded, the list of fields still says that it matters. */
function CloudNote({ field, onSelectZones }: CloudNoteProps) {
  const { t } = useTranslation(["satellite", "common"]);
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const { data: guidance, error, refetch } = useCloudGuidance(field.id);
  const { cloudSituation, image } = field.overview;
  if (guidance)
    return (
      <CloudGuidanceCard fieldId={field.id} guidance={guidance} onSelectZones={onSelectZones} />
    );
  if (cloudSituation === "clear") return null;
  if (isOnline && !error) return <Skeleton height={150} radius={24} />;

  const isClouded = image && cloudSituation === "clouded";
  return (
    <Notice
      icon="cloud"
      title={
        isClouded ? t("guidance.clouded", { date: formatDate(image.date, "long") }) : undefined
      }
      message={t("guidance.unavailable")}
      action={{ label: t("common:actions.retry"), onPress: () => void refetch() }}
    />
  );
}

export function SceneSectionSkeleton() {
  return (
    <>
      <Skeleton height={280} radius={24} />
      <Skeleton height={72} radius={16} />
      <Skeleton height={34} radius={8} />
    </>
  );
}
