import {
  EmptyState,
  Screen,
  SectionTitle,
  Skeleton,
  TitleHeader,
  useTitleCollapse,
} from "@neerbhoomi/ui";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { FieldPicker } from "../../components/fields/FieldPicker";
import { NoFieldState } from "../../components/fields/NoFieldState";
import { NotificationSettings } from "../../components/notifications/NotificationSettings";
import { QueryView } from "../../components/query/QueryView";
import { SyncNotice } from "../../components/sync/SyncNotice";
import { ForecastContent } from "../../components/weather/ForecastContent";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import { useFormatters } from "../../hooks/useFormatters";
import { useForecastQuery } from "../../hooks/weather/useForecastQuery";
import type { Field } from "../../services/fields/field";

export function WeatherScreen() {
  const { t } = useTranslation(["weather", "common"]);
  const { query, field } = useSelectedField();
  if (field) return <FieldWeather field={field} />;

  return (
    <Screen header={<TitleHeader title={t("common:tabs.weather")} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ForecastSkeleton />}>
        {() => (
          <NoFieldState title={t("empty.noField.title")} message={t("empty.noField.message")} />
        )}
      </QueryView>
    </Screen>
  );
}

function FieldWeather({ field }: { field: Field }) {
  const { t } = useTranslation(["weather", "common"]);
  const { formatAge } = useFormatters();
  const { isCollapsed, handleScroll } = useTitleCollapse();
  const query = useForecastQuery(field, useIsFocused());
  const { placeName, fetchedAt } = query.data ?? {};
  const subtitle = [placeName, fetchedAt && formatAge(fetchedAt)];

  return (
    <Screen
      header={
        <TitleHeader
          title={t("common:tabs.weather")}
          subtitle={subtitle.filter(Boolean).join(" · ")}
          trailing={<FieldPicker />}
          isCollapsed={isCollapsed}
        />
      }
      onScroll={handleScroll}
      onRefresh={field.isOnServer ? query.refetch : undefined}
    >
      {field.isOnServer ? (
        <QueryView query={query} skeleton={<ForecastSkeleton />}>
          {(forecast) => (
            <>
              <ForecastContent key={field.id} field={field} forecast={forecast} />
              <SectionTitle>{t("alertsTitle")}</SectionTitle>
              <NotificationSettings />
            </>
          )}
        </QueryView>
      ) : (
        <>
          <SyncNotice recordKey={["fields", field.id]} />
          <EmptyState
            icon="cloud-upload"
            tone="water"
            title={t("empty.unsynced.title")}
            message={t("empty.unsynced.message")}
          />
        </>
      )}
    </Screen>
  );
}

function ForecastSkeleton() {
  return (
    <>
      <Skeleton height={232} radius={24} />
      <Skeleton height={72} radius={24} />
      <Skeleton width="60%" height={20} radius={10} />
      <Skeleton height={380} radius={24} />
    </>
  );
}
