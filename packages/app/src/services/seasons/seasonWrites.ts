import type { Schemas } from "@neerbhoomi/api";
import { getCalendarDate } from "../calendarDates";
import { convertToServerTime } from "../clock";
import { createSeason, PENDING_OVERVIEW } from "../fields/fieldWrites";
import { updateItems } from "../queue/listUpdates";
import type { QueuedRequest } from "../queue/queuedRequests";
import type { FeatureWrites } from "../queue/writeDeclaration";

const EMPTY_SUMMARY: Schemas["SeasonSummaryResponse"] = {
  imageCount: 0,
  peakNdvi: null,
  meanNdvi: null,
  appliedMm: 0,
  rainMm: null,
  stressDayCount: null,
};

function startSeason(
  page: Schemas["SeasonList"],
  { path, body, createdAt }: QueuedRequest<"POST /fields/{fieldId}/seasons">,
): Schemas["SeasonList"] {
  if (page.items.some(({ id }) => id === body.id)) return page;
  const endDate = getCalendarDate(convertToServerTime(createdAt));
  const { items } = updateItems(page, { status: "active" }, (season) => ({
    ...season,
    status: "closed" as const,
    endDate,
  }));
  const newSeason = { ...createSeason(path.fieldId, body), summary: EMPTY_SUMMARY };
  return { ...page, items: [newSeason, ...items] };
}

export const seasonWrites = {
  namespace: "fields",
  routes: {
    "POST /fields/{fieldId}/seasons": {
      getRecordKey: ({ path, body }) => ["fields", path.fieldId, "seasons", body.id],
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
  },
} satisfies FeatureWrites<"fields">;
