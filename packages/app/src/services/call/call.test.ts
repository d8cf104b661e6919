import { focusManager } from "@tanstack/react-query";
import { setImmediate as waitForMicrotasks } from "node:timers/promises";
import { describe, expect, test } from "vitest";
import { buildCaption, buildSentence, buildStart, createCall } from "./testCall";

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

test("a provisional exchange is removed when the farmer continues to speak", async () => {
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

test("a reconnection resumes the conversation on the field last named", async () => {
  const { server, listSent } = await createCall();
  server.emit("caption", buildCaption("answer", { selectedFieldId: "river" }));

  server.emit("disconnect");
  server.emit("connect");

  expect(listSent("call:start")).toMatchObject([{ fieldId: "river" }]);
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
