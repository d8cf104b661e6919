import { BackHeader, Button, Notice, Screen, Skeleton } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FieldRoute } from "../../components/fields/FieldRoute";
import { QueryView } from "../../components/query/QueryView";
import { ChangeCropSheet } from "../../components/seasons/ChangeCropSheet";
import { NewSeasonButton } from "../../components/seasons/NewSeasonButton";
import { SeasonCard } from "../../components/seasons/SeasonCard";
import { SyncNotice } from "../../components/sync/SyncNotice";
import { WeatherCredit } from "../../components/weather/WeatherCredit";
import { useApiQuery } from "../../hooks/api/useApiQuery";
import { useGoBack } from "../../hooks/useGoBack";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { isReadyToHarvest } from "../../services/fields/fieldStatus";

export function SeasonHistoryScreen() {
  const { t } = useTranslation("fields");
  return (
    <FieldRoute title={t("menu.seasons")}>{(field) => <SeasonHistory field={field} />}</FieldRoute>
  );
}

function SeasonHistory({ field }: { field: Field }) {
  const { t } = useTranslation(["seasons", "fields"]);
  const goBack = useGoBack();
  const isRipe = isReadyToHarvest(field, useToday(field.timeZone));
  const [isChangingCrop, setIsChangingCrop] = useState(false);
  const query = useApiQuery(
    "GET /fields/{fieldId}/seasons",
    { path: { fieldId: field.id } },
    { enabled: field.isOnServer },
  );

  return (
    <Screen
      header={<BackHeader title={t("fields:menu.seasons")} subtitle={field.name} onBack={goBack} />}
      onRefresh={field.isOnServer ? query.refetch : undefined}
      footer={
        <>
          {isRipe && <NewSeasonButton field={field} />}
          <Button
            label={t("change.title")}
            icon="swap-horizontal"
            variant={isRipe ? "secondary" : "primary"}
            onPress={() => setIsChangingCrop(true)}
          />
        </>
      }
    >
      <SyncNotice recordKey={["fields", field.id]} hasPendingNotice />
      {field.isOnServer && (
        <QueryView
          query={query}
          skeleton={[0, 1].map((key) => (
            <Skeleton key={key} height={300} />
          ))}
        >
          {({ items }) => (
            <>
              {items.map((season) => (
                <SeasonCard key={season.id} season={season} allSeasons={items} />
              ))}
              {items.length === 1 && (
                <Notice icon="stats-chart" message={t("history.firstSeason")} />
              )}
              <WeatherCredit />
            </>
          )}
        </QueryView>
      )}
      <ChangeCropSheet
        field={field}
        isOpen={isChangingCrop}
        onClose={() => setIsChangingCrop(false)}
      />
    </Screen>
  );
}
