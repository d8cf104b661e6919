import type { CallAudioSession } from "@neerbhoomi/app/src/services/platform/callAudio";
import { requestRecordingPermissionsAsync } from "expo-audio";
import { DeviceEventEmitter } from "react-native";
import { getOutputDevice, phone, resetPhone } from "../test/support/androidAudio";
import { callAudio } from "./callAudio";

const mockStream = {
  addListener: jest.fn(),
  start: jest.fn(async () => {}),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-audio", () => ({
  ...require("../test/support/androidAudio").expoAudio,
  AudioModule: { AudioStream: jest.fn(() => mockStream) },
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
  File: require("../test/support/androidAudio").File,
  Paths: {},
}));

const ONE_SECOND = new Int16Array(16_000).fill(513);
const [FIRST_MP3, SECOND_MP3] = [Uint8Array.of(1), Uint8Array.of(2)];

const onInterruption = jest.fn();
let session: CallAudioSession;

function waitForOperations(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Returns the function that is called when the sentence has finished. */
async function enqueueSentence(mp3: Uint8Array) {
  const onFinished = jest.fn();
  void session.enqueueAudio(mp3, 1_000).then(onFinished);
  await waitForOperations();
  return onFinished;
}

async function finishTrack() {
  phone.playlists[0]?.finishTrack()();
  await waitForOperations();
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  resetPhone();
  session = callAudio.openSession(onInterruption);
});
afterEach(async () => {
  session.close();
  await waitForOperations();
});

test.each([
  [{ granted: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "denied"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("permission %o is %s", async (permission, expected) => {
  (requestRecordingPermissionsAsync as jest.Mock).mockResolvedValue(permission);

  await expect(callAudio.requestMicrophone()).resolves.toBe(expected);
});

test("captured samples come with the rate that the phone chose", async () => {
  const listener = jest.fn();
  await session.startCapture(listener);

  mockStream.addListener.mock.lastCall[1]({
    data: Int16Array.of(1, -2).buffer,
    sampleRate: 48_000,
  });

  expect(listener).toHaveBeenCalledWith(Int16Array.of(1, -2), 48_000);
});

test("a capture that is stopped while it starts is released", async () => {
  void session.startCapture(jest.fn());
  session.stopCapture();
  await waitForOperations();

  expect(mockStream.release).toHaveBeenCalled();
});

test("a capture that delivers no samples is restarted", async () => {
  await session.startCapture(jest.fn());

  await jest.advanceTimersByTimeAsync(2_000);

  expect(mockStream.start).toHaveBeenCalledTimes(2);
});

test("a capture that delivers samples is not restarted", async () => {
  await session.startCapture(jest.fn());

  mockStream.addListener.mock.lastCall[1]({ data: ONE_SECOND.buffer, sampleRate: 16_000 });
  await jest.advanceTimersByTimeAsync(2_000);

  expect(mockStream.start).toHaveBeenCalledTimes(1);
});

test("a capture that was stopped is not restarted", async () => {
  await session.startCapture(jest.fn());

  session.stopCapture();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(mockStream.start).toHaveBeenCalledTimes(1);
});

test("a change of route starts the capture again", async () => {
  await session.startCapture(jest.fn());

  session.setSpeakerOn(false);
  await waitForOperations();

  expect(mockStream.start).toHaveBeenCalledTimes(2);
});

describe("playback", () => {
  test("the next sentence starts without waiting for JavaScript", async () => {
    await enqueueSentence(FIRST_MP3);
    await enqueueSentence(SECOND_MP3);

    phone.playlists[0]?.finishTrack();

    expect(phone.playlists[0]?.getAudibleBytes()).toBe(SECOND_MP3);
  });

  test("a sentence finishes when the next one starts", async () => {
    const onFinished = [await enqueueSentence(FIRST_MP3), await enqueueSentence(SECOND_MP3)];

    await finishTrack();

    expect(onFinished.map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
  });

  test("a sentence that arrives just as the playlist ends is played", async () => {
    await enqueueSentence(FIRST_MP3);
    const deliverEvent = phone.playlists[0]?.finishTrack();

    await enqueueSentence(SECOND_MP3);
    deliverEvent?.();

    expect(phone.playlists[0]?.getAudibleBytes()).toBe(SECOND_MP3);
  });

  test("a finished reply leaves no file", async () => {
    await enqueueSentence(FIRST_MP3);

    await finishTrack();

    expect(phone.files.size).toBe(0);
  });

  test("stopping silences the reply", async () => {
    await enqueueSentence(FIRST_MP3);

    session.stopPlayback();

    expect(phone.playlists).toMatchObject([{ isPlaying: false, isReleased: true }]);
  });

  test("a sentence whose end is never reported times out", async () => {
    const onFinished = await enqueueSentence(FIRST_MP3);

    await jest.advanceTimersByTimeAsync(3_000);

    expect(onFinished).toHaveBeenCalled();
  });
});

describe("routing on Android", () => {
  test.each([
    { hasHeadset: false, choices: [], expected: "speaker" },
    { hasHeadset: false, choices: [false], expected: "earpiece" },
    { hasHeadset: false, choices: [false, true], expected: "speaker" },
    { hasHeadset: true, choices: [], expected: "headset" },
    { hasHeadset: true, choices: [false, true], expected: "headset" },
  ])("headset $hasHeadset and speaker $choices use the $expected", async (scenario) => {
    session.close();
    phone.hasHeadset = scenario.hasHeadset;

    session = callAudio.openSession(onInterruption);
    scenario.choices.forEach(session.setSpeakerOn);
    await waitForOperations();

    expect(getOutputDevice()).toBe(scenario.expected);
  });

  test("the focus is held between replies", async () => {
    await enqueueSentence(FIRST_MP3);

    await finishTrack();

    expect(phone.hasCallFocus).toBe(true);
  });

  test("the focus is released at the end of the call", async () => {
    session.close();
    await waitForOperations();

    expect(phone.hasCallFocus).toBe(false);
  });

  test("closing a session twice does not end the communication mode of the next", async () => {
    const previousSession = session;
    previousSession.close();
    session = callAudio.openSession(onInterruption);

    previousSession.close();
    await waitForOperations();

    expect(phone.isInCommunication).toBe(true);
  });

  test.each([
    ["AUDIOFOCUS_LOSS", -1, [[true]]],
    ["AUDIOFOCUS_LOSS_TRANSIENT", -2, [[true]]],
    ["AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK", -3, []],
    ["AUDIOFOCUS_GAIN", 1, [[false]]],
  ])("%s (%i) is reported as %j", (eventText, eventCode, expected) => {
    DeviceEventEmitter.emit("onAudioFocusChange", { eventText, eventCode });

    expect(onInterruption.mock.calls).toEqual(expected);
  });
});
