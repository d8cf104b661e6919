import { callAudioControls } from "@neerbhoomi/dev/standIns/callAudio/scriptedSession";
import { isRecognizerInstalled, synthesizeSpeech } from "@neerbhoomi/dev/testing/farmerSpeech";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { waitForArchive } from "../support/archive";
import { getPathname, pressButton, renderApp, setOnline, t } from "../support/renderApp";

const testWithRecognizer = isRecognizerInstalled ? test : test.skip;

async function startCall(access: "granted" | "denied") {
  const app = await renderApp({
    scenario: "no_conversations",
    route: "/assistant",
    standIns: { callAudio: { access } },
  });
  await screen.findByText("Canal plot");
  await pressButton(t("call:start"));
  await pressButton(t("call:controls.interrupt"));
  return app;
}

async function typeQuestion(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText(t("call:placeholder")), text);
  await pressButton(t("call:controls.send"));
}

async function openHistory() {
  const app = await renderApp({
    scenario: "conversation_history",
    route: "/assistant",
    standIns: { callAudio: { access: "denied" } },
  });
  await waitForArchive(app);
  const listConversations = async (query = {}) =>
    (await app.api.request("GET /conversations", { query })).items;
  return { ...app, listConversations };
}

testWithRecognizer(
  "acceptance check 9: Hindi speech gets Hindi audio and captions, and then a transcript",
  async () => {
    const { api } = await startCall("granted");
    const greetingByteCount = callAudioControls.getPlayedByteCount();

    callAudioControls.speakSamples(...synthesizeSpeech("क्या आज पानी दूँ?", "hi"));

    await screen.findByText("क्या आज पानी दूँ?");
    await screen.findByText(/पंप 10\sघंटे 30\sमिनट चलाएँ/);
    expect(screen.getByText("हिन्दी")).toBeOnTheScreen();
    await waitFor(() =>
      expect(callAudioControls.getPlayedByteCount()).toBeGreaterThan(greetingByteCount),
    );

    await pressButton(t("call:controls.end"));
    expect(callAudioControls.isCapturing()).toBe(false);
    await screen.findByText(/सलाह है/);
    await pressButton(t("common:actions.close"));
    const [conversation] = (await api.request("GET /conversations")).items;
    await pressButton(new RegExp(`^${conversation?.title}`));
    await screen.findByText(t("conversations:transcript.continue"));
    expect(screen.getByText("क्या आज पानी दूँ?")).toBeOnTheScreen();
  },
);

test("in a text chat, a card opens the field's screen while the call goes on", async () => {
  await startCall("denied");
  await typeQuestion("Should I water today?");

  await pressButton(/Canal plot/);
  await waitFor(() => expect(getPathname()).toBe("/"));
  await pressButton(t("call:returnToCall"));

  await waitFor(() => expect(getPathname()).toBe("/call"));
  expect(await screen.findByText("Should I water today?")).toBeOnTheScreen();
});

test("history can be searched and read after a restart without a connection", async () => {
  const { restart } = await openHistory();
  setOnline(false);
  await restart("/assistant");
  expect(await screen.findByRole("button", { name: "No connection" })).toBeDisabled();

  fireEvent.changeText(screen.getByPlaceholderText(t("conversations:search")), "aphyds");
  await pressButton(/How do I control aphids/);

  await screen.findByText(t("conversations:transcript.continue"));
  expect(await screen.findByText("How do I control aphids?")).toBeOnTheScreen();
});

test("an answer that is saved offline is listed at once and reaches the server", async () => {
  const { listConversations } = await openHistory();
  setOnline(false);
  await pressButton(/Mustard price/);
  await pressButton(t("conversations:transcript.save"));
  await pressButton(t("common:actions.back"));

  await pressButton(t("conversations:filters.open"));
  await pressButton(t("conversations:filters.saved"));
  await waitFor(() => expect(screen.getAllByText(/ min$/)).toHaveLength(1));

  setOnline(true);
  await waitFor(async () => expect(await listConversations({ isSaved: true })).toHaveLength(1));
});

test("a transcript is shared as text", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openHistory();
  await pressButton(/Mustard price/);

  await pressButton(t("conversations:transcript.share"));

  expect(share.mock.lastCall?.[0].message).toContain("Farmer: What is the price of mustard?");
});

test("a continued conversation gains the new turns", async () => {
  const { listConversations } = await openHistory();
  await pressButton(/Mustard price/);
  await pressButton(t("conversations:transcript.continue"));
  await pressButton(t("call:controls.interrupt"));

  await typeQuestion("When should I sow wheat?");
  await pressButton(t("call:controls.end"));
  await pressButton(t("call:ended.openTranscript"));

  await screen.findByText(t("conversations:transcript.continue"));
  await screen.findByText("When should I sow wheat?");
  expect(await listConversations()).toHaveLength(4);
});

test("deleting one conversation removes it from the list and the server", async () => {
  const { listConversations } = await openHistory();
  await pressButton(/Mustard price/);

  await pressButton(t("conversations:transcript.delete"));
  await pressButton(t("common:actions.delete"));

  await waitFor(async () => expect(await listConversations()).toHaveLength(3));
  await waitFor(() => expect(screen.queryByText("Mustard price")).toBeNull());
});

test("deleting all empties the history", async () => {
  const { listConversations } = await openHistory();
  await pressButton(t("conversations:filters.open"));

  await pressButton(t("conversations:filters.deleteAll"));
  await pressButton(t("common:actions.delete"));

  await screen.findByText(t("conversations:empty.title"));
  await waitFor(async () => expect(await listConversations()).toEqual([]));
});
