import { expect, onTestFinished, test, vi } from "vitest";
import { buildCaption, buildStart, createCall } from "./testCall";

function installFakeTimers() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
}

test("one second of speech is in flight at a time", async () => {
  const { speakChunks, acknowledgeEvents, listSent } = await createCall();

  speakChunks(30);
  acknowledgeEvents(3);

  expect(listSent("audio:chunk")).toHaveLength(13);
});

test("the uplink is slow until its backlog has been delivered", async () => {
  const { speakChunks, acknowledgeEvents, getState } = await createCall();
  speakChunks(30);

  acknowledgeEvents(30);
  expect(getState().isUplinkSlow).toBe(true);
  acknowledgeEvents(1);
  expect(getState().isUplinkSlow).toBe(false);
});

test("a backlog of over ten seconds makes the call a text chat", async () => {
  const { speakChunks, getState } = await createCall();

  speakChunks(101);

  expect(getState().textChatReason).toBe("weakNetwork");
});

test("a stall is detected within five seconds while nobody speaks", async () => {
  const { speakChunks, getState } = await createCall();
  installFakeTimers();

  setInterval(() => speakChunks(0), 100);
  vi.advanceTimersByTime(5_000);

  expect(getState().phase).toBe("reconnecting");
});

test("slow acknowledgements are not treated as a stall", async () => {
  const { speakChunks, acknowledgeEvents, getState } = await createCall();
  installFakeTimers();

  speakChunks(10);
  setInterval(() => acknowledgeEvents(1), 3_000);
  vi.advanceTimersByTime(30_000);

  expect(getState().phase).toBe("active");
});

test("a resumed voice call reports that audio was lost", async () => {
  const { server, listSent } = await createCall();

  server.emit("disconnect");
  server.emit("connect");

  expect(listSent("call:start")).toMatchObject([{ hasLostAudio: true }]);
});

test("a question counts as delivered only when it is acknowledged", async () => {
  const { call, acknowledgeEvents, getState } = await createCall();

  call.sendQuestion("Yes");
  call.hangUp();
  expect(getState()).toMatchObject({ pendingQuestion: "Yes", isQuestionDelivered: false });
  acknowledgeEvents(1);
  expect(getState().isQuestionDelivered).toBe(true);
});

test.each([
  { outcome: "lost", turns: [], sendCount: 1 },
  { outcome: "stored late", turns: [buildCaption("question")], sendCount: 0 },
])("the next call sends a question that was $outcome $sendCount times", async (scenario) => {
  const options = { question: "question", captions: [buildCaption("greeting")] };
  const { server, listSent } = await createCall({ isStarted: false, options });

  server.emit("call:started", buildStart({ turns: scenario.turns }));

  expect(listSent("chat:text")).toHaveLength(scenario.sendCount);
});
