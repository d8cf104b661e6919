import type { Schemas } from "@neerbhoomi/api";
import { hashKey } from "@tanstack/react-query";
import { applySetup } from "../farm/farmPlan";
import { appendItem, createItem, removeItems, updateItems } from "../queue/listUpdates";
import type { FeatureWrites } from "../queue/writeDeclaration";
import { JUMP_ANSWER_UPDATES } from "../sensor/sensorWrites";
import type { Watering } from "./types";

type Plan = Schemas["IrrigationPlanResponse"];

/** A PUT clears the properties that its body lacks. */
const EMPTY_SETUP: Plan["setup"] = {
  drumLitres: null,
  drumFillSeconds: null,
  horsepower: null,
  liftM: null,
  rowSpacingM: null,
  plantSpacingM: null,
  emittersPerPlant: null,
  emitterLitresPerHour: null,
  powerHoursPerDay: null,
  canalWeekdays: [],
  canalIntervalDays: null,
  canalTurnDate: null,
  source: null,
};

function createEvent(
  fieldId: string,
  id: string,
  watering: Watering,
): Schemas["IrrigationEventResponse"] {
  return {
    id,
    fieldId,
    seasonId: null,
    date: watering.date,
    // Only the server converts a pump time or a full watering to a depth.
    mm: watering.mm ?? 0,
    durationMinutes: watering.durationMinutes ?? null,
    flowLitresPerHour: watering.flowLitresPerHour ?? null,
    fillsSoil: watering.fillsSoil ?? false,
    isRoutine: watering.isRoutine ?? false,
  };
}

function removeQuestion(plan: Plan): Plan {
  return { ...plan, advice: plan.advice && { ...plan.advice, question: null } };
}

function confirmLog(plan: Plan): Plan {
  if (!plan.advice) return plan;
  const days = plan.advice.days.map((day) => ({
    ...day,
    text: day.textIfUnwatered ?? day.text,
    textIfUnwatered: null,
  }));
  const question = plan.advice.question?.kind === "rain" ? plan.advice.question : null;
  return { ...plan, advice: { ...plan.advice, days, question } };
}

function findRainQuestion(plan: Plan | undefined, date: string) {
  const question = plan?.advice?.question;
  return question?.kind === "rain" && question.date === date ? question : undefined;
}

export const irrigationWrites = {
  namespace: "irrigation",
  routes: {
    "POST /fields/{fieldId}/irrigation-events": {
      getRecordKey: ({ path, body }) => ["fields", path.fieldId, "watering", body.id],
      updates: {
        ...JUMP_ANSWER_UPDATES,
        "GET /fields/{fieldId}/irrigation-events": (page, { path, body }) =>
          createItem(page, createEvent(path.fieldId, body.id, body)),
      },
      isShownWhenRejected: true,
      invalidates: "all",
      adviceStatus: "watered",
      describe: ({ body }, { t, format }) =>
        t("changes.watering", { date: format.formatDate(body.date) }),
      getEditPath: ({ path }) => `/field/${path.fieldId}/season`,
    },
    "PUT /fields/{fieldId}/irrigation-events/{eventId}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "watering", path.eventId],
      updates: {
        "GET /fields/{fieldId}/irrigation-events": (page, { path, body }) =>
          updateItems(page, { id: path.eventId }, ({ id }) => createEvent(path.fieldId, id, body)),
      },
      isShownWhenRejected: true,
      invalidates: "all",
      adviceStatus: "outdated",
      describe: ({ body }, { t, format }) =>
        t("changes.watering", { date: format.formatDate(body.date) }),
      getEditPath: ({ path }) => `/field/${path.fieldId}/season`,
    },
    "DELETE /fields/{fieldId}/irrigation-events/{eventId}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "watering", path.eventId],
      updates: {
        "GET /fields/{fieldId}/irrigation-events": (page, { path }) =>
          removeItems(page, { id: path.eventId }),
      },
      invalidates: "all",
      adviceStatus: "outdated",
      describe: (_request, { t }) => t("changes.entryDeleted"),
    },
    "PUT /fields/{fieldId}/rain-corrections/{date}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "rain", path.date],
      updates: {
        "GET /fields/{fieldId}/rain-corrections": (page, { path: { date }, body }) => {
          const stored = page.items.find((item) => item.date === date);
          if (body.isCopy && stored && stored.rainMm !== body.previousRainMm) return page;
          return appendItem(removeItems(page, { date }), { date, rainMm: body.rainMm });
        },
        "GET /fields/{fieldId}/irrigation": (plan, { path }) =>
          findRainQuestion(plan, path.date) ? removeQuestion(plan) : plan,
      },
      isShownWhenRejected: true,
      invalidates: "all",
      // The plan already counts the rain that it asks about.
      adviceStatus: ({ path, body }, { plan }) =>
        findRainQuestion(plan, path.date)?.rainMm === body.rainMm ? "current" : "outdated",
      describe: ({ path }, { t, format }) =>
        t("changes.rain", { date: format.formatDate(path.date) }),
      getEditPath: ({ path }) => `/field/${path.fieldId}/season`,
    },
    "DELETE /fields/{fieldId}/rain-corrections/{date}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "rain", path.date],
      updates: {
        "GET /fields/{fieldId}/rain-corrections": (page, { path: { date } }) =>
          removeItems(page, { date }),
      },
      invalidates: "all",
      adviceStatus: "outdated",
      describe: (_request, { t }) => t("changes.entryDeleted"),
    },
    "PUT /fields/{fieldId}/log-confirmation": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "logConfirmation"],
      updates: {
        "GET /fields/{fieldId}/irrigation": confirmLog,
      },
      invalidates: "all",
      // The plan assumes a complete log, except before the first known watering.
      adviceStatus: (_request, { plan }) =>
        plan?.advice?.question?.kind === "last_watering" ? "outdated" : "current",
      describe: (_request, { t }) => t("changes.logConfirmed"),
    },
    "PUT /fields/{fieldId}/irrigation-setup": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "setup"],
      updates: {
        "GET /fields/{fieldId}/irrigation": (plan, { body }) => ({
          ...plan,
          setup: { ...EMPTY_SETUP, ...body },
        }),
        "GET /farm-plan": (plan, { path, body }) => ({
          ...plan,
          sources: applySetup(plan.sources, path.fieldId, { ...EMPTY_SETUP, ...body }),
        }),
      },
      isShownWhenRejected: true,
      invalidates: "all",
      adviceStatus: ({ body }, { plan }) =>
        hashKey([plan?.setup]) === hashKey([{ ...EMPTY_SETUP, ...body }]) ? "current" : "outdated",
      describe: (_request, { t }) => t("setup.title"),
      getEditPath: ({ path }) => `/field/${path.fieldId}/pump`,
    },
  },
} satisfies FeatureWrites<"irrigation">;
