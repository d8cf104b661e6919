import type { Schemas } from "@neerbhoomi/api";
import { Notice, Skeleton } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useCloudGuidance } from "../../hooks/satellite/useCloudGuidance";
import type { SceneSelection } from "../../hooks/satellite/useSceneSelection";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/field";
import type { IndexName } from "../../services/satellite/scenes";
import { InsightCard } from "../insights/InsightCard";
import { ChangeCard } from "./ChangeCard";
import { CloudGuidanceCard } from "./CloudGuidanceCard";
import { HeatmapLegend } from "./HeatmapLegend";
import { HistoryCard } from "./HistoryCard";
import { IndexChips } from "./IndexChips";
import { PassStrip } from "./PassStrip";

interface SceneSectionProps {
  field: Field;
  list: Schemas["SatelliteSceneList"];
  selection: SceneSelection;
  indexName: IndexName;
  onChangeIndex: (indexName: IndexName) => void;
  selectedZoneIds: number[];
  onSelectZones: (zoneIds: number[]) => void;
}

export function SceneSection(props: SceneSectionProps) {
  const { field, list, selection, indexName, onChangeIndex, ...zoneSelection } = props;
  const { scene, earlierDate } = selection;
  const { t } = useTranslation("satellite");
  const { formatDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const guidance = useCloudGuidance(field.id).data;
  const hasFinishedPass = list.passes.some((pass) => pass.status !== "pending");

  function selectDate(date: string | null) {
    zoneSelection.onSelectZones([]);
    selection.selectDate(date);
  }

  return (
    <>
      {(scene || earlierDate) && <IndexChips value={indexName} onChange={onChangeIndex} />}
      {scene && <HeatmapLegend zones={field.zones} scene={scene} indexName={indexName} />}
      {!scene && earlierDate && !selection.error && <Skeleton height={34} radius={8} />}
      {list.passes.length > 0 && (
        <PassStrip
          fieldId={field.id}
          passes={list.passes}
          selectedDate={earlierDate ?? scene?.date}
          onSelect={selectDate}
        />
      )}
      {earlierDate ? (
        <Notice
          icon="time"
          title={t("earlier.title", { date: formatDate(earlierDate, "long") })}
          message={selection.error ? getErrorMessage(selection.error) : undefined}
          action={{ label: t("earlier.showLatest"), onPress: () => selectDate(null) }}
        />
      ) : (
        <CloudGuidanceCard
          fieldId={field.id}
          guidance={guidance}
          onSelectZones={zoneSelection.onSelectZones}
        />
      )}
      {scene && list.areZonesApproximate && <Notice icon="grid" message={t("approximateZones")} />}
      {!earlierDate && hasFinishedPass && <InsightCard fieldId={field.id} {...zoneSelection} />}
      {scene && (
        <ChangeCard zones={field.zones} scene={scene} indexName={indexName} {...zoneSelection} />
      )}
      <HistoryCard fieldId={field.id} indexName={indexName} />
    </>
  );
}

export function SceneSectionSkeleton() {
  return (
    <>
      <Skeleton height={54} radius={16} />
      <Skeleton height={34} radius={8} />
      <Skeleton height={50} radius={16} />
      <Skeleton height={200} radius={24} />
    </>
  );
}
