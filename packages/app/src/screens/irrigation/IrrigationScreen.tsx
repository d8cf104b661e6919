import {
  EmptyState,
  ListGroup,
  Screen,
  Skeleton,
  TitleHeader,
  useTitleCollapse,
} from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { AbsenceCard } from "../../components/farm/AbsenceCard";
import { FieldStrip } from "../../components/farm/FieldStrip";
import { PumpTimerCard } from "../../components/farm/PumpTimerCard";
import { FieldPicker } from "../../components/fields/FieldPicker";
import { NoFieldState } from "../../components/fields/NoFieldState";
import { PlanContent } from "../../components/irrigation/PlanContent";
import { QueryView } from "../../components/query/QueryView";
import { EmptyFieldCard } from "../../components/seasons/EmptyFieldCard";
import { SeasonLink } from "../../components/seasons/SeasonLink";
import { WeatherPendingState } from "../../components/weather/WeatherPendingState";
import { SyncNotice } from "../../components/sync/SyncNotice";
import { usePumpTimer } from "../../hooks/farm/usePumpTimers";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import { useAdviceRefresh } from "../../hooks/irrigation/useAdviceRefresh";
import { useAdviceStatus } from "../../hooks/irrigation/useAdviceStatus";
import { useCropSummary } from "../../hooks/irrigation/useCropSummary";
import { usePlanQuery } from "../../hooks/irrigation/usePlanQuery";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { selectPlanView } from "../../services/irrigation/planView";
import { isFieldEmpty } from "../../services/seasons/season";

export function IrrigationScreen() {
  const { t } = useTranslation(["irrigation", "common"]);
  const { query, field } = useSelectedField();
  if (field && query.data) return <FieldIrrigation field={field} fields={query.data} />;

  return (
    <Screen header={<TitleHeader title={t("common:tabs.index")} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<PlanSkeleton />}>
        {() => <NoFieldState title={t("empty.title")} message={t("empty.message")} />}
      </QueryView>
    </Screen>
  );
}

interface FieldIrrigationProps {
  field: Field;
  fields: Field[];
}

function FieldIrrigation({ field, fields }: FieldIrrigationProps) {
  const { t } = useTranslation(["irrigation", "common"]);
  const { isCollapsed, handleScroll } = useTitleCollapse();
  const today = useToday(field.timeZone);
  const query = usePlanQuery(field);
  const refreshAdvice = useAdviceRefresh();
  const status = useAdviceStatus(field.id);
  const plan = query.data;
  const view = plan ? selectPlanView(plan, field, today, status) : null;
  const isEmpty = isFieldEmpty(field);
  const isAwaitingSync = status === "invalid" || !field.isOnServer;
  const hasAdviceCard = view !== null && !isEmpty && !isAwaitingSync;
  const hasStrip = fields.length > 1;
  const { cropAndAge, stage } = useCropSummary(field, view);
  const timer = usePumpTimer(field.id);

  return (
    <Screen
      header={
        <TitleHeader
          title={t("common:tabs.index")}
          subtitle={hasStrip ? undefined : [cropAndAge, stage].filter(Boolean).join(" · ")}
          trailing={hasStrip ? undefined : <FieldPicker />}
          isCollapsed={isCollapsed}
        />
      }
      onScroll={handleScroll}
      onRefresh={refreshAdvice}
    >
      {hasStrip && <FieldStrip />}
      <SyncNotice recordKey={["fields", field.id]} />
      <AbsenceCard fields={fields} selectedField={field} />
      {timer && !hasAdviceCard && (
        <PumpTimerCard field={field} timer={timer} delivery={plan?.delivery} />
      )}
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

function PlanSkeleton() {
  return (
    <>
      <Skeleton height={290} radius={24} />
      <Skeleton height={280} radius={24} />
    </>
  );
}
