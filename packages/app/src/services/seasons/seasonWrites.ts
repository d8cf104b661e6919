import type { Schemas } from "@neerbhoomi/api";
import { getCalendarDate } from "../calendarDates";
import { convertToServerTime } from "../clock";
import { createSeason, PENDING_OVERVIEW } from "../fields/fieldWrites";
import { updateItems } from "../queue/listUpdates";
import type { QueuedRequest } from "../queue/queuedRequests";
import type { AdviceContext, AdviceStatus, FeatureWrites } from "../queue/writeDeclaration";
import { EMPTY_SEASON_DETAILS, type Season } from "./season";

type SeasonList = Schemas["SeasonList"];
type SeasonEnd = Pick<Season, "status" | "endDate">;
type SeasonPath = { fieldId: string; seasonId: string };

const REOPENED: SeasonEnd = { status: "active", endDate: null };

function getSeasonKey({ fieldId, seasonId }: SeasonPath): string[] {
  return ["fields", fieldId, "seasons", seasonId];
}

function startSeason(
  page: SeasonList,
  { path, body, createdAt }: QueuedRequest<"POST /fields/{fieldId}/seasons">,
): SeasonList {
  if (page.items.some(({ id }) => id === body.id)) return page;
  const changeDate = body.date ?? getCalendarDate(convertToServerTime(createdAt));
  const endDate = changeDate < body.sowingDate ? changeDate : body.sowingDate;
  const { items } = updateItems(page, { status: "active" }, (season) => ({
    ...season,
    status: "closed" as const,
    endDate,
  }));
  const sownSeasons = items.filter((season) => season.sowingDate <= (season.endDate ?? endDate));
  const newSeason = { ...createSeason(path.fieldId, body), ...EMPTY_SEASON_DETAILS };
  return { ...page, items: [newSeason, ...sownSeasons], nextCropCode: null };
}

/** The newest season has ended only if it was harvested. */
function reopenNewestSeason(page: SeasonList): SeasonList {
  const properties = { id: page.items[0]?.id, isHarvested: false };
  return updateItems(page, properties, (season) => ({ ...season, ...REOPENED }));
}

function setSeasonEnd(page: Schemas["FieldList"], path: SeasonPath, end: SeasonEnd) {
  const cloudSituation: Schemas["CloudSituation"] = end.endDate ? "not_sown" : "pending";
  return updateItems(page, { id: path.fieldId }, (field) =>
    field.activeSeason.id === path.seasonId && field.activeSeason.endDate !== end.endDate
      ? {
          ...field,
          activeSeason: { ...field.activeSeason, ...end },
          overview: { ...PENDING_OVERVIEW, cloudSituation },
        }
      : field,
  );
}

/** The end of an earlier season does not concern the plan. */
function getEndAdviceStatus({ path }: { path: SeasonPath }, { plan }: AdviceContext): AdviceStatus {
  return plan && plan.seasonId !== path.seasonId ? "current" : "invalid";
}

export const seasonWrites = {
  namespace: "fields",
  routes: {
    "POST /fields/{fieldId}/seasons": {
      getRecordKey: ({ path, body }) => getSeasonKey({ ...path, seasonId: body.id }),
      updates: {
        "GET /fields": (page, { path, body }) =>
          updateItems(page, { id: path.fieldId }, (field) => ({
            ...field,
            activeSeason: createSeason(field.id, body),
            overview: PENDING_OVERVIEW,
          })),
        "GET /fields/{fieldId}/seasons": startSeason,
      },
      invalidates: "all",
      adviceStatus: "invalid",
      describe: ({ body }, { t, format }) =>
        t("changes.seasonStarted", { date: format.formatDate(body.sowingDate) }),
    },
    "DELETE /fields/{fieldId}/seasons/{seasonId}": {
      getRecordKey: ({ path }) => getSeasonKey(path),
      updates: {
        "GET /fields/{fieldId}/seasons": (page, { path }) =>
          reopenNewestSeason({
            ...page,
            items: page.items.filter(({ id }) => id !== path.seasonId),
          }),
      },
      invalidates: "all",
      adviceStatus: getEndAdviceStatus,
      describe: (_request, { t }) => t("changes.seasonDeleted"),
    },
    "PUT /fields/{fieldId}/seasons/{seasonId}/harvest": {
      getRecordKey: ({ path }) => [...getSeasonKey(path), "harvest"],
      updates: {
        "GET /fields": (page, { path, body }) =>
          setSeasonEnd(page, path, { status: "closed", endDate: body.date }),
        "GET /fields/{fieldId}/seasons": (page, { path, body }) =>
          updateItems(page, { id: path.seasonId }, (season) => ({
            ...season,
            status: "closed" as const,
            endDate: body.date,
            isHarvested: true,
            yieldKg: body.yieldKg ?? null,
          })),
      },
      invalidates: "all",
      adviceStatus: getEndAdviceStatus,
      describe: ({ body }, { t, format }) =>
        t("changes.harvested", { date: format.formatDate(body.date) }),
      getEditPath: ({ path }) => `/field/${path.fieldId}/season`,
    },
    "DELETE /fields/{fieldId}/seasons/{seasonId}/harvest": {
      getRecordKey: ({ path }) => [...getSeasonKey(path), "harvest"],
      updates: {
        "GET /fields": (page, { path }) => setSeasonEnd(page, path, REOPENED),
        "GET /fields/{fieldId}/seasons": (page, { path }) =>
          reopenNewestSeason(
            updateItems(page, { id: path.seasonId }, (season) => ({
              ...season,
              isHarvested: false,
              yieldKg: null,
            })),
          ),
      },
      invalidates: "all",
      // A plan from before the harvest applies again.
      adviceStatus: (_request, { day }) => (day?.decision === "empty" ? "invalid" : "current"),
      describe: (_request, { t }) => t("changes.harvestDeleted"),
    },
    "PUT /fields/{fieldId}/seasons/{seasonId}/usual-watering": {
      getRecordKey: ({ path }) => [...getSeasonKey(path), "usualWatering"],
      updates: {
        "GET /fields/{fieldId}/seasons": (page, { path, body }) =>
          updateItems(page, { id: path.seasonId }, (season) => ({
            ...season,
            usualWatering: { count: body.count ?? null, minutes: body.minutes ?? null },
            record: season.record && { ...season.record, saving: null },
          })),
      },
      invalidates: ["GET /fields/{fieldId}/seasons"],
      adviceStatus: "current",
      describe: (_request, { t }) => t("changes.usualWatering"),
    },
  },
} satisfies FeatureWrites<"fields">;
