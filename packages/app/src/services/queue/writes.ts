import type { Namespace } from "../../i18n";
import { profileWrites } from "../account/profileWrites";
import { checkWrites } from "../checks/checkWrites";
import { conversationWrites } from "../conversations/conversationWrites";
import { fieldWrites } from "../fields/fieldWrites";
import { irrigationWrites } from "../irrigation/irrigationWrites";
import { waterOptionWrites } from "../irrigation/waterOptionWrites";
import { operationWrites } from "../operations/operationWrites";
import { seasonWrites } from "../seasons/seasonWrites";
import { sensorWrites } from "../sensor/sensorWrites";
import type { QueueItem, WriteRoute } from "./queuedRequests";
import type { RecordKey, WriteDeclaration } from "./writeDeclaration";

const FEATURES = [
  checkWrites,
  conversationWrites,
  fieldWrites,
  irrigationWrites,
  waterOptionWrites,
  operationWrites,
  profileWrites,
  seasonWrites,
  sensorWrites,
];

/** These are never queued, because their caller needs the reply. */
export const ONLINE_ONLY_ROUTES: WriteRoute[] = [
  "DELETE /users/me/sessions/{sessionId}",
  "POST /auth/code",
  "POST /auth/sign-out",
  "POST /auth/verify",
  "POST /fields/{fieldId}/scenes/retry",
  "POST /users/me/deletion",
  "POST /users/me/deletion-code",
];

type RouteOf<Feature> = Feature extends { routes: infer Routes } ? keyof Routes : never;
export type DeclaredRoute = RouteOf<(typeof FEATURES)[number]>;

type Declaration = WriteDeclaration<QueueItem> & { namespace: Namespace };

export const declarationsByRoute = new Map<string, Declaration>(
  FEATURES.flatMap(({ namespace, routes }) =>
    Object.entries(routes).map(([route, declaration]) => [route, { ...declaration, namespace }]),
  ),
);

export function getDeclaration({ route }: QueueItem): Declaration {
  const declaration = declarationsByRoute.get(route);
  if (!declaration) throw new Error(`Route ${route} has no write declaration`);
  return declaration;
}

export function getRecordKey(item: QueueItem): RecordKey {
  return getDeclaration(item).getRecordKey(item);
}

export function getFieldId(item: QueueItem): string | undefined {
  const [collection, id] = getRecordKey(item);
  return collection === "fields" ? id : undefined;
}

/** Returns whether `item` writes the record with `key`, or one of its descendants. */
export function isWithinRecord(item: QueueItem, key: RecordKey): boolean {
  const itemKey = getRecordKey(item);
  return key.every((segment, index) => segment === itemKey[index]);
}

export function isForRecord(item: QueueItem, key: RecordKey): boolean {
  return getRecordKey(item).length === key.length && isWithinRecord(item, key);
}
