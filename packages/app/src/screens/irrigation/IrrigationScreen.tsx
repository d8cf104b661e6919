import {
  EmptyState,
  ListGroup,
  Screen,
  Skeleton,
  TitleHeader,
  useTitleCollapse,
} from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { FieldPicker } from "../../components/fields/FieldPicker";
import { NoFieldState } from "../../components/fields/NoFieldState";
import { PlanContent } from "../../components/irrigation/PlanContent";
import { QueryView } from "../../components/query/QueryView";
import { EmptyFieldCard } from "../../components/seasons/EmptyFieldCard";
import { SeasonLink } from "../../components/seasons/SeasonLink";
import { WeatherPendingState } from "../../components/weather/WeatherPendingState";
import { SyncNotice } from "../../components/sync/SyncNotice";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import { useAdviceStatus } from "../../hooks/irrigation/useAdviceStatus";
import { usePlanQuery } from "../../hooks/irrigation/usePlanQuery";
import { useFieldCropName } from "../../hooks/seasons/useFieldCropName";
import { useToday } from "../../hooks/useToday";
import { countDaysBetween } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";
import { selectPlanView, type PlanView } from "../../services/irrigation/planView";
import { isFieldEmpty } from "../../services/seasons/season";

export function IrrigationScreen() {
  const { t } = useTranslation(["irrigation", "common"]);
  const { query, field } = useSelectedField();
  if (field) return <FieldIrrigation field={field} refetchFields={query.refetch} />;

  return (
    <Screen header={<TitleHeader title={t("common:tabs.index")} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<PlanSkeleton />}>
        {() => <NoFieldState title={t("empty.title")} message={t("empty.message")} />}
      </QueryView>
    </Screen>
  );
}

function FieldIrrigation({ field, refetchFields }: { field: Field; refetchFields: () => unknown }) {
  const { t } = useTranslation(["irrigation", "common"]);
  const { isCollapsed, handleScroll } = useTitleCollapse();
  const today = useToday(field.timeZone);
  const query = usePlanQuery(field);
  const status = useAdviceStatus(field.id);
  const plan = query.data;
  const view = plan ? selectPlanView(plan, field, today, status) : null;
  const isEmpty = isFieldEmpty(field);
  const isAwaitingSync = status === "invalid" || !field.isOnServer;

  return (
    <Screen
      header={
        <TitleHeader
          title={t("common:tabs.index")}
          subtitle={useSubtitle(field, view)}
          trailing={<FieldPicker />}
          isCollapsed={isCollapsed}
        />
      }
      onScroll={handleScroll}
      onRefresh={() => Promise.all([refetchFields(), field.isOnServer && query.refetch()])}
    >
      <SyncNotice recordKey={["fields", field.id]} />
      {isEmpty && (
        <>
          <EmptyFieldCard key={field.id} field={field} />
          <ListGroup>
            <SeasonLink fieldId={field.id} />
          </ListGroup>
        </>
      )}
      {!isEmpty && isAwaitingSync && (
        <EmptyState
          icon="cloud-upload"
          tone="water"
          title={t("waiting.sync.title")}
          message={t("waiting.sync.message")}
        />
      )}
      {!isEmpty && !isAwaitingSync && (
        <QueryView query={query} skeleton={<PlanSkeleton />}>
          {({ zones, options }) => {
            if (view)
              return (
                <PlanContent
                  key={field.id}
                  field={field}
                  view={view}
                  options={options}
                  depths={zones}
                />
              );
            if (!plan?.advice) return <WeatherPendingState field={field} />;
            if (query.isFetching) return <PlanSkeleton />;
            return (
              <EmptyState
                icon="time"
                tone="water"
                title={t("waiting.outdated.title")}
                message={t("waiting.outdated.message")}
              />
            );
          }}
        </QueryView>
      )}
    </Screen>
  );
}

/** Returns "Wheat · day 58 · Full growth". A perennial has no day number. */
function useSubtitle(field: Field, view: PlanView | null): string {
  const { t } = useTranslation(["irrigation", "crops"]);
  const cropName = useFieldCropName(field);
  if (!view || isFieldEmpty(field)) return cropName;
  const dayNumber = countDaysBetween(field.activeSeason.sowingDate, view.day.date);
  const hasDayNumber = dayNumber > 0 && view.advice.harvestDate !== null;
  return [
    cropName,
    ...(hasDayNumber ? [t("dayNumber", { dayNumber })] : []),
    t(`crops:stages.${view.day.stage}`),
  ].join(" · ");
}

function PlanSkeleton() {
  return (
    <>
      <Skeleton height={290} radius={24} />
      <Skeleton width="70%" height={28} radius={14} />
      <Skeleton height={280} radius={24} />
    </>
  );
}
