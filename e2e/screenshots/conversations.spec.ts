import { expect, test } from "../support/test";

const MISSPELLED_WORDS = { en: "aphyds", hi: "बताईए", ta: "அசுவனிக்கு" };
const COMMON_WORDS = { en: "wheat", hi: "गेहूं", ta: "கோதுமை" };

test("history, filters and search", async ({ app, page }) => {
  const { api } = await app.open({ scenario: "conversation_history", route: "/assistant" });
  const [latest] = (await api.request("GET /conversations")).items;
  const latestRow = page.getByRole("button", { name: latest?.title });
  await expect(latestRow).toBeVisible();
  await app.capture("assistant-history");

  await app.getButton("conversations:filters.open").tap();
  await app.capture("assistant-filters");
  await app.getButton("conversations:filters.saved").tap();
  await expect(app.getText("conversations:noSaved.title")).toBeVisible();
  await app.capture("assistant-no-saved-answers");
  await app.getButton("conversations:filters.allTopics").tap();
  await expect(app.getText("conversations:topics.harvest")).toBeVisible();
  await app.capture("assistant-topic-picker");
  await app.getButton("common:actions.close").tap();
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.getButton("conversations:filters.deleteAll").tap();
  await expect(app.getText("conversations:filters.deleteAllMessage")).toBeVisible();
  await app.capture("assistant-delete-all");
  await app.getButton("common:actions.cancel").tap();
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.getButton("conversations:showAll").tap();

  const search = page.getByPlaceholder(app.t("conversations:search"));
  await search.fill("helicopter");
  await expect(app.getText("conversations:noMatch.title")).toBeVisible();
  await app.capture("assistant-search-none");
  await search.fill(COMMON_WORDS[app.display.language]);
  await expect(latestRow).toBeVisible();
  await app.capture("assistant-search");

  const reply = page.waitForResponse(/q=/);
  await search.fill(MISSPELLED_WORDS[app.display.language]);
  await reply;
  await latestRow.tap();
  await expect(app.getButton("conversations:transcript.continue")).toBeVisible();
  await expect(app.getButton("conversations:transcript.save").last()).toBeVisible();
  await app.capture("transcript-at-match");
});

test("history offline", async ({ app, page }) => {
  const archiveReply = page.waitForResponse(/conversations\/changes/);
  await app.open({ scenario: "conversation_history", route: "/assistant" });
  await archiveReply;
  await expect(app.getText("common:dates.yesterday")).toBeVisible();
  await app.setOnline(false);
  await expect(app.getButton("common:query.offlineTitle")).toBeDisabled();
  await app.capture("assistant-offline");
});

test("history without data", async ({ app, page }) => {
  await app.stallRequests("/conversations**");
  await app.open({ scenario: "no_conversations", route: "/assistant" });
  await expect(page.getByLabel(app.t("common:query.loading")).last()).toBeVisible();
  await app.capture("assistant-loading");

  await app.failRequests("/conversations**");
  await page.reload();
  await expect(app.getButton("common:actions.retry")).toBeVisible();
  await app.capture("assistant-error", { isFullHeight: true });

  await page.unrouteAll();
  await app.getButton("common:actions.retry").tap();
  await expect(app.getText("conversations:empty.title")).toBeVisible();
  await app.capture("assistant-no-history");
});

test("transcript", async ({ app, page }) => {
  const { api } = await app.open({ scenario: "conversation_history", route: "/assistant" });
  const { items } = await api.request("GET /conversations");
  await page.getByRole("button", { name: items[0]?.title }).tap();
  await app.getButton("conversations:transcript.save").first().tap();
  await app.capture("transcript");
  await app.getButton("conversations:transcript.delete").tap();
  await expect(app.getText("conversations:transcript.deleteMessage")).toBeVisible();
  await app.capture("transcript-delete");
  await app.getButton("common:actions.delete").tap();
  await expect(page.getByRole("dialog")).toBeHidden();

  const conversationId = items.find((item) => item.endReason === "connection_lost")?.id ?? "";
  const cutOff = await api.request("GET /conversations/{conversationId}", {
    path: { conversationId },
  });
  await page.getByRole("button", { name: cutOff.summary }).tap();
  await expect(app.getText("conversations:transcript.cutOff")).toBeVisible();
  await expect(app.getButton("conversations:transcript.save")).toBeVisible();
  await app.capture("transcript-cut-off");
  await page.getByRole("button", { name: cutOff.turns[2]?.cards[0]?.title }).tap();
  await expect(page.getByRole("dialog")).toBeVisible();
  await app.capture("transcript-card-details");

  await page.goto(`${process.env.APP_URL}/conversation/${items[0]?.id}`);
  await expect(app.getText("conversations:transcript.deleted")).toBeVisible();
  await app.capture("transcript-deleted");
  await app.stallRequests("/conversations**");
  await page.reload();
  await expect(page.getByLabel(app.t("common:query.loading")).last()).toBeVisible();
  await app.capture("transcript-loading");
});
