import type { CallSocket } from "@neerbhoomi/api";
import { EventEmitter } from "node:events";
import { setImmediate as waitForMicrotasks } from "node:timers/promises";
import { onTestFinished, vi } from "vitest";
import type { Caption } from "./callState";
import type { CaptureListener, MicrophoneAccess } from "../platform/callAudio";
import { startCall, type CallOptions } from "./call";

export function buildCaption(id: string, changes: Partial<Caption> = {}): Caption {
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
    selectedFieldId: null,
    ...changes,
  };
}

export function buildSentence(turnId: string, sentenceIndex = 0) {
  return { turnId, sentenceIndex, text: turnId, levelsDb: [-20], audio: new ArrayBuffer(320) };
}

export function buildStart(changes: object = {}) {
  return {
    conversationId: "c1",
    elapsedSeconds: 0,
    isVoiceInputEnabled: true,
    turns: [],
    ...changes,
  };
}

export async function createCall({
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
