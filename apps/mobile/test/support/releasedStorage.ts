import { addCalendarDays } from "@neerbhoomi/app/src/services/calendarDates";
import type { TestAccount } from "@neerbhoomi/dev/testing/accounts";
import { createMemoryStore } from "@neerbhoomi/dev/testing/memoryStore";
import { randomUUID } from "node:crypto";
// Written by version 1.0.0 (commit 01d703a) for the scenario "sample_farms". Never edit it.
import recording from "../fixtures/storage-1.0.0.json";

const DAY_MS = 86_400_000;

export const RECORDED_IDS = recording.serverIds;

/** The server refuses dates that are too old, so the recording is moved to the last 24 hours. */
function shiftDates(text: string): string {
  const dayCount = Math.floor((Date.now() - recording.recordedAt) / DAY_MS);
  return text
    .replace(/\b\d{4}-\d\d-\d\d(?=[T\\])/g, (date) => addCalendarDays(date, dayCount))
    .replace(/(?<=[:"])1\d{12}\b/g, (timeMs) => String(Number(timeMs) + dayCount * DAY_MS));
}

/** The ids that the phone made are replaced too, because two accounts cannot share one. */
function replaceIds(text: string, serverIds: typeof RECORDED_IDS): string {
  const newIds = Object.fromEntries(
    Object.entries(RECORDED_IDS).map(([name, id]) => [id, serverIds[name]]),
  );
  return text.replace(/TOKEN|\w{8}(-\w{4}){3}-\w{12}/g, (id) => (newIds[id] ??= randomUUID()));
}

/** Returns the stores of a phone whose queue has a pending, or rejected, change of every route. */
export function loadReleasedStorage({ serverIds = RECORDED_IDS, isRejected = false } = {}) {
  const text = replaceIds(shiftDates(JSON.stringify(recording)), serverIds);
  const { secureStore, keyValueStore, rejectedQueue } = JSON.parse(text);
  if (isRejected) keyValueStore[`account/${serverIds.userId}/requestQueue`] = rejectedQueue;
  return {
    secureStore: createMemoryStore(new Map(Object.entries(secureStore))),
    keyValueStore: createMemoryStore(new Map(Object.entries(keyValueStore))),
  };
}

/** Returns the ids that the server gave to the same records in a new "sample_farms" account. */
export async function fetchServerIds({ api, token, user, fieldIds }: TestAccount) {
  const [deletedConversation, { id: conversationId }] = (await api.request("GET /conversations"))
    .items;
  const { turns } = await api.request("GET /conversations/{conversationId}", {
    path: { conversationId },
  });
  return {
    token,
    userId: user.id,
    fieldId: fieldIds[0],
    deletedConversationId: deletedConversation.id,
    conversationId,
    turnId: turns.at(-1).id,
  };
}
