import { Notice, playHaptic, useReducedMotion } from "@neerbhoomi/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FieldRoute } from "../../components/fields/FieldRoute";
import { ZoneMap } from "../../components/map/ZoneMap";
import { FirstAdvice } from "../../components/fields/FirstAdvice";
import { QueryView } from "../../components/query/QueryView";
import { EmptyFieldCard } from "../../components/seasons/EmptyFieldCard";
import { SyncNotice } from "../../components/sync/SyncNotice";
import { FieldActions } from "../../components/satellite/FieldActions";
import { IndexChips } from "../../components/satellite/IndexChips";
import { MapHeader, MIN_HEADER_HEIGHT } from "../../components/satellite/MapHeader";
import { MapSheetLayout, SHEET_OVERLAP } from "../../components/satellite/MapSheetLayout";
import { SceneSection, SceneSectionSkeleton } from "../../components/satellite/SceneSection";
import { ZoneSheet } from "../../components/satellite/ZoneSheet";
import { WeatherCredit } from "../../components/weather/WeatherCredit";
import { useFieldMap, type MapFocus } from "../../hooks/satellite/useFieldMap";
import type { Field } from "../../services/fields/field";
import { isFieldEmpty } from "../../services/seasons/season";

const FIELD_HEIGHT_FRACTION = 0.22;
const MAX_FIELD_HEIGHT = 200;
const CHIP_ROW_HEIGHT = 52;

export function FieldDetailScreen() {
  return <FieldRoute>{(field) => <FieldDetail field={field} />}</FieldRoute>;
}

function FieldDetail({ field }: { field: Field }) {
  const { t } = useTranslation("satellite");
  const queryClient = useQueryClient();
  const isAnimated = !useReducedMotion();
  const scrollRef = useRef<Animated.ScrollView>(null);
  const [headerHeight, setHeaderHeight] = useState(useSafeAreaInsets().top + MIN_HEADER_HEIGHT);
  const windowHeight = useWindowDimensions().height;
  const coveringOffset =
    Math.min(MAX_FIELD_HEIGHT, FIELD_HEIGHT_FRACTION * windowHeight) + CHIP_ROW_HEIGHT;
  const map = useFieldMap(field);
  const { selection, focus } = map;
  const { scene } = selection;
  const isEmpty = isFieldEmpty(field);
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
  const selectedZone = field.zones.find((zone) => zone.zoneId === focus.zoneIds?.[0]);

  function selectZone({ zoneId }: { zoneId: number | null }) {
    playHaptic("selection");
    map.changeFocus({ zoneIds: zoneId === null ? null : [zoneId] });
    setIsZoneSheetOpen(zoneId !== null);
  }

  function showOnMap(changes: Partial<MapFocus>) {
    map.changeFocus(changes);
    scrollRef.current?.scrollTo({ y: 0, animated: isAnimated });
  }

  return (
    <MapSheetLayout
      scrollRef={scrollRef}
      headerHeight={headerHeight}
      coveringOffset={coveringOffset}
      onRefresh={() => queryClient.invalidateQueries()}
      header={<MapHeader field={field} subtitle={map.caption} onHeightChange={setHeaderHeight} />}
      map={
        <ZoneMap
          boundary={field.boundary}
          zones={map.zones}
          layerKey={map.layerKey}
          label={t("mapLabel")}
          height={headerHeight + coveringOffset + SHEET_OVERLAP}
          padding={{ top: headerHeight + 4, bottom: SHEET_OVERLAP + CHIP_ROW_HEIGHT + 4 }}
          onPress={scene && selectZone}
        />
      }
      mapControls={
        (scene || selection.otherDate) && (
          <IndexChips
            value={focus.indexName}
            onChange={(indexName) => map.changeFocus({ indexName })}
          />
        )
      }
    >
      <SyncNotice recordKey={["fields", field.id]} hasPendingNotice />
      {isEmpty ? <EmptyFieldCard field={field} /> : <FirstAdvice field={field} />}
      {!isEmpty && selection.isAwaitingSync && (
        <Notice icon="planet" title={t("unsynced.title")} message={t("unsynced.message")} />
      )}
      {!isEmpty && !selection.isAwaitingSync && (
        <QueryView query={selection.query} skeleton={<SceneSectionSkeleton />}>
          {(list) => (
            <SceneSection
              field={field}
              list={list}
              selection={selection}
              focus={focus}
              onShowOnMap={showOnMap}
            />
          )}
        </QueryView>
      )}
      <FieldActions field={field} />
      {field.isOnServer && <WeatherCredit />}
      {scene && selectedZone && (
        <ZoneSheet
          zone={selectedZone}
          scene={scene}
          trendScenes={selection.trendScenes}
          isOpen={isZoneSheetOpen}
          onClose={() => setIsZoneSheetOpen(false)}
        />
      )}
    </MapSheetLayout>
  );
}
