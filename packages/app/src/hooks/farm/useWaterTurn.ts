import { useTranslation } from "react-i18next";
import { isTimerAbandoned } from "../../services/farm/pumpTimer";
import {
  describeTurn,
  getTurnTone,
  selectWaterTurn,
  type WaterTurn,
} from "../../services/farm/waterTurn";
import type { Field } from "../../services/fields/field";
import { useFields } from "../fields/useFields";
import { useAdviceStatus, useCachedPlan, useFollowedDay } from "../irrigation/useAdviceStatus";
import { useFormatters } from "../useFormatters";
import { useNow } from "../useNow";
import { useToday } from "../useToday";
import { useFarmPlan } from "./useFarmPlan";
import { usePumpTimer } from "./usePumpTimers";

export function useWaterTurn(field: Field) {
  const { t } = useTranslation("farm");
  const format = useFormatters();
  const nowMs = useNow();
  const today = useToday(field.timeZone);
  const { plan, dataUpdatedAt } = useFarmPlan();
  const fieldsQuery = useFields();
  const adviceStatus = useAdviceStatus(field.id, plan ? dataUpdatedAt : fieldsQuery.dataUpdatedAt);
  const followedDay = useFollowedDay(field.id);
  const powerStartTime = useCachedPlan(field.id).data?.setup.source?.powerStartTime;
  const timer = usePumpTimer(field.id);

  function selectTurn(): WaterTurn {
    if (!timer)
      return selectWaterTurn(field, { plan, today, adviceStatus, followedDay, powerStartTime });
    if (isTimerAbandoned(timer, nowMs)) return { kind: "question" };
    return { kind: timer.isPaused ? "waiting" : "pumpOn" };
  }

  const turn = selectTurn();
  return { kind: turn.kind, label: describeTurn(turn, t, format), tone: getTurnTone(turn) };
}
