import { BackHeader, Screen, Skeleton } from "@neerbhoomi/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FieldRoute } from "../../components/fields/FieldRoute";
import { QueryView } from "../../components/query/QueryView";
import { HarvestButtons } from "../../components/seasons/HarvestButtons";
import { SeasonContent } from "../../components/seasons/SeasonContent";
import { SeasonPicker } from "../../components/seasons/SeasonPicker";
import { SowButton } from "../../components/seasons/SowButton";
import { SyncNotice } from "../../components/sync/SyncNotice";
import { useSeasons } from "../../hooks/seasons/useSeasons";
import { useGoBack } from "../../hooks/useGoBack";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { isReadyToHarvest } from "../../services/fields/fieldStatus";
import { isFieldEmpty } from "../../services/seasons/season";

export function SeasonScreen() {
  const { t } = useTranslation("seasons");
  return <FieldRoute title={t("title")}>{(field) => <FieldSeason field={field} />}</FieldRoute>;
}

function FieldSeason({ field }: { field: Field }) {
  const { t } = useTranslation("seasons");
  const goBack = useGoBack();
  const queryClient = useQueryClient();
  const query = useSeasons(field);
  const isRipe = isReadyToHarvest(field, useToday(field.timeZone));
  // Undefined follows the current season through a change of crop.
  const [endedSeasonId, setEndedSeasonId] = useState<string>();
  const seasons = query.data?.items ?? [];
  const season = seasons.find(({ id }) => id === endedSeasonId) ?? seasons[0];

  const picker = season && (
    <SeasonPicker
      seasons={seasons}
      value={season}
      onSelect={(id) => setEndedSeasonId(id === seasons[0]?.id ? undefined : id)}
    />
  );
  const nextStep = isFieldEmpty(field) ? (
    <SowButton field={field} />
  ) : (
    isRipe && <HarvestButtons field={field} isOnGradient={false} />
  );
  const skeleton = [280, 180, 220].map((height) => (
    <Skeleton key={height} height={height} radius={24} />
  ));
  return (
    <Screen
      header={
        <BackHeader title={t("title")} subtitle={field.name} onBack={goBack} trailing={picker} />
      }
      footer={season === seasons[0] && nextStep}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <SyncNotice recordKey={["fields", field.id]} hasPendingNotice />
      <QueryView query={query} skeleton={skeleton}>
        {() =>
          season && (
            <SeasonContent key={season.id} field={field} season={season} seasons={seasons} />
          )
        }
      </QueryView>
    </Screen>
  );
}
