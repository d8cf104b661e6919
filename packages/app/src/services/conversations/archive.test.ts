import type { Schemas } from "@neerbhoomi/api";
import { expect, test } from "vitest";
import { applyChanges, type Conversation } from "./archive";
import { searchArchive, type HistoryFilter } from "./archiveSearch";
import { buildHistoryRows } from "./historyRows";
import { buildSharedText } from "./sharedText";

const TIME = "2027-01-08T06:00:00Z";

function buildTurn(text: string, changes: Partial<Schemas["ConversationTurn"]> = {}) {
  const turn = { id: text, text, role: "assistant", at: TIME, isSearchable: true, cards: [] };
  return { ...turn, ...changes } as Schemas["ConversationTurn"];
}

function buildConversation(id: string, turns = [buildTurn(id)], lastTurnAt = TIME) {
  return { id, title: "Title", turns, lastTurnAt } as Conversation;
}

function listIds(conversations: Conversation[], filter: HistoryFilter): string[] {
  return searchArchive(conversations, filter).map(({ id }) => id);
}

test("changes replace, add and remove conversations in the server's order", () => {
  const [kept, changed, deleted] = [
    buildConversation("a"),
    buildConversation("b"),
    buildConversation("c"),
  ];
  const items = [{ ...changed, title: "Changed" }, buildConversation("d")];

  const archive = applyChanges(
    { conversations: [kept, changed, deleted], cursor: "1" },
    { items, retainedIds: ["b", "d", "a"], nextCursor: "2", hasMore: false },
  );

  expect(archive).toEqual({ conversations: [...items, kept], cursor: "2" });
});

test("a conversation must match every search word", () => {
  const conversations = [buildConversation("Mustard price?"), buildConversation("Wheat price?")];

  expect(listIds(conversations, { q: "price MUST" })).toEqual(["Mustard price?"]);
});

test("the disclaimer is not searched", () => {
  const conversation = buildConversation("a", [buildTurn("Advice only", { isSearchable: false })]);

  expect(listIds([conversation], { q: "advice" })).toEqual([]);
});

test("a match names the turn with the most words, as they are written", () => {
  const conversation = buildConversation("a", [
    buildTurn("Mustard?"),
    buildTurn("Mustard at Karnal."),
  ]);

  const [item] = searchArchive([conversation], { q: "musterd karnal" });

  expect(item?.excerpts).toMatchObject([
    { turnId: "Mustard at Karnal.", matchedWords: ["Mustard", "Karnal"] },
  ]);
});

test("field and topic must hold for the same answer", () => {
  const weather = buildTurn("Rain", { intent: "weather", fieldId: "canal" });
  const harvest = buildTurn("Ripe", { intent: "harvest", fieldId: "well" });
  const conversations = [buildConversation("a", [weather, harvest])];

  expect(listIds(conversations, { topic: "weather", fieldId: "canal" })).toEqual(["a"]);
  expect(listIds(conversations, { topic: "weather", fieldId: "well" })).toEqual([]);
});

test("rows are grouped by the phone's calendar day", () => {
  const times = ["2027-01-08T19:00:00Z", "2027-01-08T18:00:00Z", "2027-01-08T01:00:00Z"];
  const conversations = times.map((time) => buildConversation(time, undefined, time));

  expect(buildHistoryRows(searchArchive(conversations, {}))).toMatchObject([
    { date: "2027-01-09", isFirstOfDay: true, isLastOfDay: true },
    { date: "2027-01-08", isFirstOfDay: true, isLastOfDay: false },
    { date: "2027-01-08", isFirstOfDay: false, isLastOfDay: true },
  ]);
});

test("shared text has the date, the speakers and the cards' details", () => {
  const card = { title: "Dose", rows: [{ label: "Sowing", text: "48 kg" }] };
  const conversation = buildConversation("a", [
    buildTurn("Urea?", { role: "user" }),
    buildTurn("One bag.", { cards: [card as Schemas["AnswerCard"]] }),
  ]);

  expect(buildSharedText(conversation, { user: "Farmer", assistant: "App" }, String)).toBe(
    "Title\n\n2027-01-08\nFarmer: Urea?\n\nApp: One bag.\nDose\n• Sowing: 48 kg",
  );
});
