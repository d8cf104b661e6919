import type { Schemas } from "@neerbhoomi/api";
import { ListGroup, ListRow, Notice, Text } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAbsence } from "../../hooks/farm/useAbsence";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/field";
import { describeUncertainty, roundLitres } from "../../services/irrigation/planDetails";
import { isInSeason, type PlanView } from "../../services/irrigation/planView";
import type { WaterOptions } from "../../services/irrigation/types";
import { SoilCheckRequest } from "../checks/SoilCheckRequest";
import { PumpWeekCard } from "../farm/PumpWeekCard";
import { WeeklyWorkCard } from "../operations/WeeklyWorkCard";
import { RainfedCards } from "../rainfed/RainfedCards";
import { CloudGuidanceCard } from "../satellite/CloudGuidanceCard";
import { SeasonLink } from "../seasons/SeasonLink";
import { SuspectReadingNotice } from "../sensor/SuspectReadingNotice";
import { WateringQuestion } from "../sensor/WateringQuestion";
import { WeatherCredit } from "../weather/WeatherCredit";
import { AdviceCard } from "./AdviceCard";
import { FigureTable } from "./FigureTable";
import { LimitedWaterList } from "./LimitedWaterList";
import { NeedCard } from "./NeedCard";
import { RainQuestion } from "./RainQuestion";
import { SoilWaterCard } from "./SoilWaterCard";
import { WaterOptionRows } from "./WaterOptionRows";
import { WeekCard } from "./WeekCard";
import { ZoneDepthCard } from "./ZoneDepthCard";

interface PlanContentProps {
  field: Field;
  view: PlanView;
  options: WaterOptions;
  depths: readonly Schemas["IrrigationZone"][];
}

export function PlanContent({ field, view, options, depths }: PlanContentProps) {
  const { t } = useTranslation("irrigation");
  const { formatDay, formatLitres } = useFormatters();
  const router = useRouter();
  const { advice, day, delivery, question } = view;
  const isIrrigated = field.irrigationType !== "rainfed";
  const hasFigures = isInSeason(day) && !view.queuedChange;
  const isWateringDay = hasFigures && day.watering !== null;
  const isSoilKnown = day.decision !== "last_watering_unknown";
  const repeatsAbsenceQuestion = useAbsence().needsAnswer(field) && day.textIfUnwatered !== null;
  const flow = delivery.flowLitresPerHour;
  const isPumpPrompted = isWateringDay && !flow && field.irrigationType !== "manual";
  const flowKey = delivery.isFlowEstimated ? "links.estimatedFlow" : "links.flow";

  const pumpRow = (
    <ListRow
      icon="flash"
      tone="warning"
      title={t("setup.title")}
      subtitle={flow ? t(flowKey, { litres: formatLitres(roundLitres(flow)) }) : t("links.noPump")}
      onPress={() => router.push(`/field/${field.id}/pump`)}
    />
  );

  return (
    <>
      <DataNotice view={view} />
      {!repeatsAbsenceQuestion && <AdviceCard field={field} view={view} />}
      {question?.kind === "rain" && (
        <RainQuestion field={field} rain={{ date: question.date, rainMm: question.rainMm ?? 0 }} />
      )}
      {advice.sensorReading?.setAsideReason && <SuspectReadingNotice fieldId={field.id} />}
      <WateringQuestion field={field} jump={advice.sensorJump} />
      <SoilCheckRequest field={field} />
      <PumpWeekCard fieldId={field.id} />
      <RainfedCards field={field} view={view} />
      <WeeklyWorkCard field={field} />
      {hasFigures && <LimitedWaterList view={view} />}
      {isPumpPrompted && <ListGroup>{pumpRow}</ListGroup>}
      {isIrrigated && !isWateringDay && <WeekCard view={view} />}
      {hasFigures && (
        <>
          {isIrrigated && day.decision !== "resting" && (
            <ZoneDepthCard field={field} view={view} depths={depths} />
          )}
          <CloudGuidanceCard fieldId={field.id} guidance={advice.cloudGuidance} />
          {isSoilKnown && <NeedCard view={view} />}
          {isSoilKnown && <SoilWaterCard view={view} />}
          <FigureTable field={field} view={view} />
        </>
      )}
      <ListGroup>
        <SeasonLink
          fieldId={field.id}
          subtitle={
            advice.lastWateringDate
              ? t("links.lastWatering", { day: formatDay(advice.lastWateringDate, day.date) })
              : undefined
          }
        />
        {isIrrigated && !isPumpPrompted && pumpRow}
      </ListGroup>
      <WaterOptionRows field={field} options={options} />
      <Text variant="caption" color="textSecondary" align="center">
        {t("disclaimer")}
      </Text>
      <WeatherCredit />
    </>
  );
}

function DataNotice({ view }: { view: PlanView }) {
  const { t } = useTranslation("irrigation");
  const message = describeUncertainty({ ...view, t, format: useFormatters() });
  return message ? <Notice tone="warning" icon="time" message={message} /> : null;
}
