import type { ResponseBody, Schemas } from "@neerbhoomi/api";
import type { Href } from "expo-router";
import type { TFunction } from "i18next";
import type { Namespace } from "../../i18n";
import type { Formatters } from "../../i18n/formatters";
import type { ReadRoute } from "../api/apiQuery";
import type { QueuedRequest, WriteRoute } from "./queuedRequests";

/** The data of each query, by the first element of its query key. */
export type CachedData = { [R in ReadRoute]: ResponseBody<R> } & {
  conversationArchive: Schemas["ConversationResponse"][];
};
export type QueryName = keyof CachedData;

/** A record's key begins with its parent's: ["fields", fieldId, "waterings", eventId]. */
export type RecordKey = readonly string[];

/** How far advice holds that the server computed without the queued changes. */
export type AdviceStatus =
  | "current"
  /** Exactly the advised waterings of the days before today are queued: `followedDays` apply. */
  | "followed"
  /** Any other watering is queued. */
  | "watered"
  /** Another input of the water balance or of the pump time has changed. */
  | "outdated"
  /** The field or its crop has changed, so no part of the advice applies. */
  | "invalid";

/** The cached plan of a field, where there is one, and its entry for today. */
export interface AdviceContext {
  plan: Schemas["IrrigationPlanResponse"] | undefined;
  day: Schemas["IrrigationDay"] | undefined;
}

type InvalidatedQueries = "all" | readonly QueryName[];

export interface WriteDeclaration<Request, N extends Namespace = Namespace> {
  getRecordKey(request: Request): RecordKey;
  /**
   * The change to each query's data. A request of a field never reaches another field's queries.
   * An update must be idempotent: after a lost reply, the data already has the change.
   */
  updates: { [Name in QueryName]?: (data: CachedData[Name], request: Request) => CachedData[Name] };
  /** Applies `updates` after a rejection too, so that the farmer can open and correct the record. */
  isShownWhenRejected?: boolean;
  /** The queries to fetch again after the delivery, except those of other fields. */
  invalidates: InvalidatedQueries | ((request: Request) => InvalidatedQueries);
  /** The status of the field's advice until the delivery; of every field's, outside a field. */
  adviceStatus: AdviceStatus | ((request: Request, context: AdviceContext) => AdviceStatus);
  /** Returns the title in the list of unsent changes. */
  describe(request: Request, context: { t: TFunction<N>; format: Formatters }): string;
  /** Returns the screen on which the farmer corrects the record. */
  getEditPath?(request: Request): Href;
}

export interface FeatureWrites<N extends Namespace> {
  /** Has the strings of `describe`, and the routes' errors under `errors.<code>`. */
  namespace: N;
  routes: { [R in WriteRoute]?: WriteDeclaration<QueuedRequest<R>, N> };
}
