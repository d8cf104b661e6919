import type { QueryClient } from "@tanstack/react-query";
import { createApiQuery, type QueryInput, type ReadRoute } from "../api/apiQuery";
import type { Language } from "../../i18n/languages";
import { getCurrentMinute, convertToServerTime } from "../clock";
import type { Field } from "../fields/field";
import { selectAdviceStatus } from "../irrigation/adviceStatus";
import { addUnsentRequest, listLogEntries } from "../irrigation/logEntries";
import { selectPlanView } from "../irrigation/planView";
import { applyPendingChanges } from "../queue/pendingChanges";
import type { CachedData } from "../queue/writeDeclaration";
import { findSeason } from "../seasons/journal";
import { addSensorSyncState } from "../sensor/sensor";
import type { Session } from "../session/session";
import { selectCurrentForecast } from "../weather/forecast";

interface LoadOptions {
  queryClient: QueryClient;
  session: Session;
  field: Field;
  language: Language;
  today: string;
}

interface Reply<Data> {
  data: Data;
  /** `data` without the pending changes. */
  serverData: Data;
  dataUpdatedAt: number;
  isFromCache: boolean;
}

/** The data of one section of the report. */
interface Source<Data> {
  data: Data;
  /** Epoch milliseconds on the server's clock if the data is from the cache; otherwise null. */
  savedAt: number | null;
}

/** Requests `route`, and falls back on the offline cache that the screens fill. */
async function fetchReply<R extends ReadRoute>(
  { queryClient, session }: LoadOptions,
  route: R,
  input?: QueryInput<R>,
): Promise<Reply<CachedData[R]> | null> {
  const query = createApiQuery(session.api, route, input);
  const requestedAt = Date.now();
  await queryClient.prefetchQuery({ ...query, staleTime: 0 });
  const state = queryClient.getQueryState<CachedData[R]>(query.queryKey);
  if (state?.data === undefined) return null;
  const items = session.queue.getItems().filter(({ status }) => status !== "rejected");
  return {
    data: applyPendingChanges<R>(items, [route, input], state.data, state.dataUpdatedAt),
    serverData: state.data,
    dataUpdatedAt: state.dataUpdatedAt,
    isFromCache: state.dataUpdatedAt < requestedAt,
  };
}

function createSource<Data>(data: Data, ...replies: Reply<unknown>[]): Source<Data> {
  const times = replies.filter((reply) => reply.isFromCache).map((reply) => reply.dataUpdatedAt);
  return { data, savedAt: times.length > 0 ? convertToServerTime(Math.min(...times)) : null };
}

function convertReply<Data>(reply: Reply<Data> | null): Source<Data> | null {
  return reply && createSource(reply.data, reply);
}

/** Loads what is valid only for the field's current season and boundary. */
async function loadAdvice(options: LoadOptions) {
  const { session, field, language, today } = options;
  const path = { fieldId: field.id };
  const [plan, insight, scenes, guidance] = await Promise.all([
    fetchReply(options, "GET /fields/{fieldId}/irrigation", { path, query: { language } }),
    fetchReply(options, "GET /fields/{fieldId}/insight", { path, query: { language } }),
    fetchReply(options, "GET /fields/{fieldId}/scenes", { path }),
    fetchReply(options, "GET /fields/{fieldId}/cloud-guidance", { path, query: { language } }),
  ]);
  const isOtherSeason = [plan, scenes].some(
    (reply) => reply && reply.data.seasonId !== field.activeSeason.id,
  );
  const getStatus = (reply: Reply<unknown> | null) =>
    selectAdviceStatus(session.queue.getItems(), {
      fieldId: field.id,
      today,
      plan: plan?.serverData,
      dataUpdatedAt: reply?.dataUpdatedAt ?? Infinity,
    });
  if (isOtherSeason || getStatus(plan) === "invalid")
    return { prescription: null, insight: null, heatmaps: null, guidance: null };

  const view = plan && selectPlanView(plan.data, field, today, getStatus(plan));
  return {
    prescription: view ? createSource({ view, depths: plan.data.zones }, plan) : null,
    insight:
      insight &&
      createSource(
        {
          insight: insight.data,
          isOutdated: insight.data.date < today,
          status: getStatus(insight),
        },
        insight,
      ),
    heatmaps: convertReply(scenes),
    guidance: convertReply(guidance),
  };
}

async function loadSeasons(options: LoadOptions) {
  const { id: fieldId, activeSeason } = options.field;
  const [histories, seasons] = await Promise.all([
    fetchReply(options, "GET /fields/{fieldId}/index-history", { path: { fieldId } }),
    fetchReply(options, "GET /fields/{fieldId}/seasons", { path: { fieldId } }),
  ]);
  const season = histories?.data.items.find(({ seasonId }) => seasonId === activeSeason.id);
  const otherSeasons = histories?.data.items.filter((item) => item !== season) ?? [];
  const summary = seasons?.data.items.find(({ id }) => id === activeSeason.id)?.summary;
  return {
    history: histories && season ? createSource({ season, otherSeasons }, histories) : null,
    season: summary ? createSource(summary, seasons) : null,
  };
}

async function loadWaterLog(options: LoadOptions) {
  const { id: fieldId, activeSeason } = options.field;
  const [seasons, events, rains, plan] = await Promise.all([
    fetchReply(options, "GET /fields/{fieldId}/seasons", { path: { fieldId } }),
    fetchReply(options, "GET /fields/{fieldId}/irrigation-events", { path: { fieldId } }),
    fetchReply(options, "GET /fields/{fieldId}/rain-corrections", { path: { fieldId } }),
    fetchReply(options, "GET /fields/{fieldId}/irrigation", {
      path: { fieldId },
      query: { language: options.language },
    }),
  ]);
  if (!seasons || !events || !rains) return null;
  const entries = listLogEntries(events.data.items, rains.data.items)
    .filter((entry) => findSeason(entry, seasons.data.items)?.id === activeSeason.id)
    .map((entry) => addUnsentRequest(entry, fieldId, options.session.queue.getItems()));
  return createSource({ entries, delivery: plan?.data.delivery }, events, rains);
}

/** The source's data is null for a field without a sensor. */
async function loadSensor(options: LoadOptions) {
  const fieldId = options.field.id;
  const sensors = await fetchReply(options, "GET /sensors");
  if (!sensors) return null;
  const sensor = sensors.data.items.find((item) => item.fieldId === fieldId);
  if (!sensor) return createSource(null, sensors);
  if (
    !addSensorSyncState(sensor, options.session.queue.getItems(), sensors.dataUpdatedAt).isOnServer
  )
    return null;
  const report = await fetchReply(options, "GET /fields/{fieldId}/sensor/report", {
    path: { fieldId },
  });
  return report && createSource({ sensor, report: report.data }, sensors, report);
}

async function loadWeather(options: LoadOptions) {
  const path = { fieldId: options.field.id };
  const forecast = await fetchReply(options, "GET /fields/{fieldId}/weather", {
    path,
    query: { language: options.language },
  });
  const days = forecast ? selectCurrentForecast(forecast.data, getCurrentMinute()).days : [];
  if (!forecast || days.length === 0) return null;
  return createSource({ days, fetchedAt: forecast.data.fetchedAt }, forecast);
}

/** Returns the source of each section, or null where neither server nor cache has a valid one. */
export async function loadReportData(options: LoadOptions) {
  const [advice, seasons, waterLog, sensor, weather] = await Promise.all([
    loadAdvice(options),
    loadSeasons(options),
    loadWaterLog(options),
    loadSensor(options),
    loadWeather(options),
  ]);
  return { ...advice, ...seasons, waterLog, sensor, weather };
}

export type ReportData = Awaited<ReturnType<typeof loadReportData>>;
export type SectionName = keyof ReportData;
export type SectionData<Name extends SectionName> = NonNullable<ReportData[Name]>["data"];
