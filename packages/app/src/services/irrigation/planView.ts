import type { Advice, AdviceDay, Delivery, WaterRequest } from "./types";

/** A plan as it applies on one date, given the changes that the server has not seen yet. */
export interface PlanView {
  advice: Advice;
  delivery: Delivery;
  day: AdviceDay;
  /** 0 on the date of the plan. On a later date, `day` is a projection. */
  dayIndex: number;
  question: Advice["question"];
  /** A queued change that makes `day` unreliable until the server has recomputed it. */
  queuedChange: "watering" | "correction" | "answer" | null;
}

function hasQueuedWatering(requests: readonly WaterRequest[]): boolean {
  const eventIds = new Set<string>();
  for (const request of requests) {
    if (request.route === "POST /fields/{fieldId}/irrigation-events") eventIds.add(request.body.id);
    if (request.route === "DELETE /fields/{fieldId}/irrigation-events/{eventId}")
      eventIds.delete(request.path.eventId);
  }
  return eventIds.size > 0;
}

/** Returns whether `requests` change the rain, or a watering that the server has. */
function hasQueuedCorrection(requests: readonly WaterRequest[]): boolean {
  const queuedEventIds = requests.flatMap(({ route, body }) =>
    route === "POST /fields/{fieldId}/irrigation-events" ? body.id : [],
  );
  return requests.some(({ path }) =>
    "eventId" in path ? !queuedEventIds.includes(path.eventId) : "date" in path,
  );
}

function findAnswer(question: Advice["question"], requests: readonly WaterRequest[]) {
  if (!question) return undefined;
  const answers = requests.filter((request) =>
    question.kind === "rain"
      ? request.route === "PUT /fields/{fieldId}/rain-corrections/{date}" &&
        request.path.date === question.date
      : request.route === "PUT /fields/{fieldId}/log-confirmation",
  );
  return answers.at(-1);
}

/** Returns whether `answer` differs from what the plan assumed. */
function changesBalance(question: Advice["question"], answer: WaterRequest): boolean {
  if (answer.route === "PUT /fields/{fieldId}/rain-corrections/{date}")
    return answer.body.rainMm !== question?.rainMm;
  return question?.kind === "last_watering";
}

/** Returns null when the plan's days end before `today`. */
export function selectPlanView(
  advice: Advice,
  delivery: Delivery,
  today: string,
  queuedRequests: readonly WaterRequest[],
): PlanView | null {
  const dayIndex = advice.days.findIndex(({ date }) => date >= today);
  const day = advice.days[dayIndex];
  if (!day) return null;

  const view = { advice, delivery, day, dayIndex, question: null, queuedChange: null };
  const requests = queuedRequests.filter(({ status }) => status !== "rejected");
  if (hasQueuedWatering(requests)) return { ...view, queuedChange: "watering" };
  const answer = findAnswer(advice.question, requests);
  if (hasQueuedCorrection(requests.filter((request) => request !== answer)))
    return { ...view, queuedChange: "correction" };
  if (!answer) return { ...view, question: advice.question };
  return changesBalance(advice.question, answer) ? { ...view, queuedChange: "answer" } : view;
}

export function isInSeason({ decision }: AdviceDay): boolean {
  return !["not_sown", "drying", "ready_to_harvest"].includes(decision);
}

/** Returns the chart's values: `past` ends with the view's day, and `future` follows it. */
export function listSoilWater({ advice, dayIndex }: PlanView) {
  const unwatered = advice.days.map((day) => day.waterLevelMm ?? day.waterLeftPct);
  return {
    past: [...advice.pastSoilWater, ...unwatered.slice(0, dayIndex + 1)],
    // The server's projection assumes waterings on dates that have passed since.
    future: dayIndex === 0 ? advice.projectedSoilWater : unwatered.slice(dayIndex + 1),
  };
}
