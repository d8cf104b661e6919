import { Notice, playHaptic } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useUnistyles } from "react-native-unistyles";
import { FieldRoute } from "../../components/fields/FieldRoute";
import { QueryView } from "../../components/query/QueryView";
import { FieldActions } from "../../components/satellite/FieldActions";
import { FieldDetailLayout } from "../../components/satellite/FieldDetailLayout";
import { SceneSection, SceneSectionSkeleton } from "../../components/satellite/SceneSection";
import { ZoneSheet } from "../../components/satellite/ZoneSheet";
import { SyncNotice } from "../../components/sync/SyncNotice";
import { WeatherCredit } from "../../components/weather/WeatherCredit";
import { useSceneSelection } from "../../hooks/satellite/useSceneSelection";
import type { Field } from "../../services/fields/field";
import { colorZones } from "../../services/satellite/heatmap";
import { colorOverviewZones } from "../../services/satellite/overviewZones";
import type { IndexName } from "../../services/satellite/scenes";

export function FieldDetailScreen() {
  return <FieldRoute>{(field) => <FieldDetail field={field} />}</FieldRoute>;
}

function FieldDetail({ field }: { field: Field }) {
  const { t } = useTranslation("satellite");
  const { theme } = useUnistyles();
  const selection = useSceneSelection(field);
  const { scene } = selection;
  const [indexName, setIndexName] = useState<IndexName>("ndvi");
  const [selectedZoneIds, setSelectedZoneIds] = useState<number[]>([]);
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);

  const selectedZone = field.zones.find((zone) => selectedZoneIds.includes(zone.zoneId));
  // The list of fields has a heatmap before the scenes load, and also offline.
  const overviewZones = selection.earlierDate ? [] : colorOverviewZones(field, theme.scales.health);
  const coloredZones = scene
    ? colorZones(field.zones, scene, indexName, theme.scales.health)
    : overviewZones;
  const mapZones = coloredZones.map((zone) => ({
    ...zone,
    isHighlighted: selectedZoneIds.includes(zone.zoneId),
  }));

  function selectZone(zoneId: number | null) {
    playHaptic("selection");
    setSelectedZoneIds(zoneId === null ? [] : [zoneId]);
    setIsZoneSheetOpen(zoneId !== null);
  }

  return (
    <>
      <FieldDetailLayout field={field} zones={mapZones} onPressZone={scene && selectZone}>
        <SyncNotice recordKey={["fields", field.id]} hasPendingNotice />
        {selection.isAwaitingSync ? (
          <Notice icon="planet" title={t("unsynced.title")} message={t("unsynced.message")} />
        ) : (
          <QueryView query={selection.query} skeleton={<SceneSectionSkeleton />}>
            {(list) => (
              <SceneSection
                field={field}
                list={list}
                selection={selection}
                indexName={indexName}
                onChangeIndex={setIndexName}
                selectedZoneIds={selectedZoneIds}
                onSelectZones={setSelectedZoneIds}
              />
            )}
          </QueryView>
        )}
        <FieldActions field={field} />
        {field.isOnServer && <WeatherCredit />}
      </FieldDetailLayout>
      {scene && selectedZone && (
        <ZoneSheet
          zone={selectedZone}
          scene={scene}
          trendScenes={selection.trendScenes}
          isOpen={isZoneSheetOpen}
          onClose={() => setIsZoneSheetOpen(false)}
        />
      )}
    </>
  );
}
