import type { CallSocket } from "@neerbhoomi/api";
import { focusManager } from "@tanstack/react-query";
import { EventEmitter } from "node:events";
import { setImmediate as waitForMicrotasks } from "node:timers/promises";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import type { Caption } from "./callState";
import type { CaptureListener, MicrophoneAccess } from "../platform/callAudio";
import { startCall, type CallOptions } from "./call";

function buildCaption(id: string, changes: Partial<Caption> = {}): Caption {
  return {
    id,
    role: id.startsWith("question") ? "user" : "assistant",
    text: id,
    language: "en",
    intent: null,
    isAnswered: true,
    isInterrupted: false,
    isFinal: true,
    cards: [],
    suggestions: [],
    ...changes,
  };
}

function buildSentence(turnId: string, sentenceIndex = 0) {
  return { turnId, sentenceIndex, text: turnId, levelsDb: [-20], audio: new ArrayBuffer(320) };
}

function buildStart(changes: object = {}) {
  return {
    conversationId: "c1",
    elapsedSeconds: 0,
    isVoiceInputEnabled: true,
    turns: [],
    ...changes,
  };
}

async function createCall({
  access = "granted" as MicrophoneAccess,
  isStarted = true,
  options = {} as Partial<CallOptions>,
} = {}) {
  const server = new EventEmitter();
  const socket = {
    active: true,
    connected: true,
    io: Object.assign(server, { engine: { close: () => server.emit("disconnect") } }),
    on: server.on.bind(server),
    off: vi.fn().mockReturnThis(),
    emit: vi.fn(),
    connect: vi.fn(),
    disconnect: vi.fn(),
  };
  const sentenceResolvers: (() => void)[] = [];
  const audio = {
    startCapture: vi.fn(async (_listener: CaptureListener) => {}),
    stopCapture: vi.fn(),
    enqueueAudio: vi.fn(() => new Promise<void>((resolve) => sentenceResolvers.push(resolve))),
    stopPlayback: vi.fn(() => sentenceResolvers.splice(0).forEach((resolve) => resolve())),
    setSpeakerOn: vi.fn(),
    close: vi.fn(),
  };
  const openSession = vi.fn((_onInterruption: (isInterrupted: boolean) => void) => audio);
  let acknowledgedCount = 0;
  const call = startCall(
    socket as unknown as CallSocket,
    { requestMicrophone: async () => access, openSession },
    { conversationId: "c1", language: "en", ...options },
  );
  onTestFinished(call.dispose);
  await waitForMicrotasks();
  if (isStarted) server.emit("call:started", buildStart());

  return {
    call,
    server,
    audio,
    getState: () => call.state$.peek(),
    listSent: (name: string) =>
      socket.emit.mock.calls.filter(([event]) => event === name).map(([, payload]) => payload),
    /** Captures a silent chunk, and then `chunkCount` chunks of varying loudness. */
    speakChunks(chunkCount: number, sampleRateHz = 16_000) {
      for (let index = 0; index <= chunkCount; index++) {
        const amplitude = (index % 2) * 8_000;
        const samples = new Int16Array(sampleRateHz / 10).map(
          (_, time) => amplitude * Math.sin(time / 3),
        );
        audio.startCapture.mock.lastCall?.[0](samples, sampleRateHz);
      }
    },
    acknowledgeEvents(eventCount: number) {
      for (let index = 0; index < eventCount; index++) {
        socket.emit.mock.calls.filter((event) => event[2])[acknowledgedCount++]?.[2]();
      }
    },
    setInterrupted: (isInterrupted: boolean) => openSession.mock.lastCall?.[0](isInterrupted),
    async finishSentence() {
      sentenceResolvers.shift()?.();
      await waitForMicrotasks();
    },
  };
}

test("the microphone is streamed at 16 kHz while the assistant speaks", async () => {
  const { server, speakChunks, listSent } = await createCall();
  server.emit("audio:out", buildSentence("answer"));

  speakChunks(1, 48_000);

  expect(listSent("audio:chunk").at(-1)).toHaveLength(3_200);
});

test("muting closes the microphone and ends the turn with silence", async () => {
  const { call, audio, listSent } = await createCall();

  call.state$.isMuted.set(true);
  audio.startCapture.mock.lastCall?.[0](new Int16Array(1_600).fill(900), 16_000);

  expect(audio.stopCapture).toHaveBeenCalled();
  expect(listSent("audio:silence")).toEqual([{ durationMs: 1_000 }]);
});

test("the microphone is closed while the app is in the background", async () => {
  const { audio } = await createCall();

  focusManager.setFocused(false);
  expect(audio.stopCapture).toHaveBeenCalledOnce();
  focusManager.setFocused(true);
  expect(audio.startCapture).toHaveBeenCalledTimes(2);
});

test("a refused microphone makes the call a text chat", async () => {
  const { audio, getState } = await createCall({ access: "denied" });

  expect(getState().textChatReason).toBe("denied");
  expect(audio.startCapture).not.toHaveBeenCalled();
});

test("a server without a recognizer makes the call a text chat", async () => {
  const { server, getState } = await createCall({ isStarted: false });

  server.emit("call:started", buildStart({ isVoiceInputEnabled: false }));

  expect(getState().textChatReason).toBe("disabled");
});

test("each sentence is reported when it has played", async () => {
  const { server, listSent, finishSentence } = await createCall();
  server.emit("audio:out", buildSentence("answer", 0));
  server.emit("audio:out", buildSentence("answer", 1));

  await finishSentence();

  expect(listSent("audio:played")).toEqual([{ turnId: "answer", sentenceIndex: 0 }]);
});

test("a barge-in drops the rest of the reply and marks it", async () => {
  const { server, audio, getState } = await createCall();
  server.emit("caption", buildCaption("answer"));
  server.emit("audio:out", buildSentence("answer", 0));
  server.emit("audio:out", buildSentence("answer", 1));

  server.emit("state", { state: "listening", interruptedTurnId: "answer" });
  await waitForMicrotasks();

  expect(audio.stopPlayback).toHaveBeenCalledOnce();
  expect(getState()).toMatchObject({ playingSentence: null, captions: [{ isInterrupted: true }] });
});

test("a sentence that arrives after a tap is not played", async () => {
  const { call, server, audio } = await createCall();
  server.emit("audio:out", buildSentence("answer", 0));

  call.interruptReply();
  server.emit("audio:out", buildSentence("answer", 1));

  expect(audio.enqueueAudio).toHaveBeenCalledOnce();
});

test("a provisional exchange disappears when the farmer goes on", async () => {
  const { server, getState } = await createCall();
  server.emit("caption", buildCaption("question", { isFinal: false }));
  server.emit("caption", buildCaption("answer", { isFinal: false }));

  server.emit("state", { state: "listening", interruptedTurnId: "answer" });

  expect(getState().captions).toEqual([]);
});

test("final captions replace their provisional versions", async () => {
  const { server, getState } = await createCall();
  const captions = [buildCaption("question"), buildCaption("answer")];

  captions.forEach((caption) => server.emit("caption", { ...caption, isFinal: false }));
  captions.forEach((caption) => server.emit("caption", caption));

  expect(getState().captions).toEqual(captions);
});

test("a reconnection resumes the conversation in the language last spoken", async () => {
  const { server, getState, listSent } = await createCall();
  server.emit("caption", buildCaption("answer", { language: "ta" }));

  server.emit("disconnect");
  expect(getState().phase).toBe("reconnecting");
  server.emit("connect");

  expect(listSent("call:start")).toMatchObject([
    { conversationId: "c1", language: "ta", isResumed: true },
  ]);
});

test.each([
  { outcome: "lost", turns: [], sendCount: 2 },
  { outcome: "stored", turns: [buildCaption("question")], sendCount: 1 },
])("a question $outcome in a drop is sent $sendCount times", async ({ turns, sendCount }) => {
  const { call, server, listSent } = await createCall();
  call.sendQuestion("question");

  server.emit("disconnect");
  server.emit("call:started", buildStart({ turns }));

  expect(listSent("chat:text")).toHaveLength(sendCount);
});

test("the greeting stays after a drop before the first question", async () => {
  const { server, getState } = await createCall();
  server.emit("caption", buildCaption("greeting"));

  server.emit("disconnect");
  server.emit("call:started", buildStart());

  expect(getState().captions).toMatchObject([{ id: "greeting" }]);
});

test("the call ends with its captions when reconnection fails", async () => {
  const { server, audio, getState } = await createCall();
  server.emit("caption", buildCaption("answer"));

  server.emit("disconnect");
  server.emit("reconnect_failed");

  expect(getState()).toMatchObject({ endReason: "connection_lost", captions: [{ id: "answer" }] });
  expect(audio.stopCapture).toHaveBeenCalled();
});

test("a question that fails returns to the composer", async () => {
  const { call, server, getState } = await createCall();
  call.sendQuestion("Will it rain?");

  server.emit("call:error", { code: "service_unavailable", details: {} });

  expect(getState()).toMatchObject({ phase: "active", draft: "Will it rain?" });
});

test("a refused start ends the call with the reason", async () => {
  const { server, getState } = await createCall({ isStarted: false });

  server.emit("call:error", { code: "too_many_calls", details: {} });

  expect(getState()).toMatchObject({ endReason: "failed", error: { code: "too_many_calls" } });
});

test("hanging up is sent to the server", async () => {
  const { call, listSent } = await createCall();

  call.hangUp();

  expect(listSent("call:end")).toHaveLength(1);
});

test("the disclaimer is played after hanging up", async () => {
  const { call, server, audio } = await createCall();

  call.hangUp();
  server.emit("audio:out", buildSentence("disclaimer"));

  expect(audio.enqueueAudio).toHaveBeenCalledOnce();
});

test("the audio is released when the disclaimer has played", async () => {
  const { server, audio, finishSentence } = await createCall();
  server.emit("audio:out", buildSentence("disclaimer"));
  server.emit("call:end", { reason: "time_limit" });
  expect(audio.close).not.toHaveBeenCalled();

  await finishSentence();

  expect(audio.close).toHaveBeenCalled();
});

describe("during a telephone call", () => {
  test("no reply is played", async () => {
    const { server, getState, setInterrupted } = await createCall();
    server.emit("audio:out", buildSentence("answer"));

    setInterrupted(true);
    server.emit("audio:out", buildSentence("next answer"));

    expect(getState().playingSentence).toBeNull();
  });

  test("the microphone is closed until it ends", async () => {
    const { audio, setInterrupted } = await createCall();

    setInterrupted(true);
    expect(audio.stopCapture).toHaveBeenCalledOnce();
    setInterrupted(false);
    expect(audio.startCapture).toHaveBeenCalledTimes(2);
  });
});

describe("on a weak network", () => {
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

  test("a stall is noticed within five seconds while nobody speaks", async () => {
    const { speakChunks, getState } = await createCall();
    installFakeTimers();

    setInterval(() => speakChunks(0), 100);
    vi.advanceTimersByTime(5_000);

    expect(getState().phase).toBe("reconnecting");
  });

  test("slow acknowledgements are no stall", async () => {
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
});
