import { requestRecordingPermissionsAsync, setAudioModeAsync } from "expo-audio";
import { callAudio } from "./callAudio";

const mockStream = {
  addListener: jest.fn(),
  start: jest.fn(async () => {}),
  stop: jest.fn(),
  release: jest.fn(),
};
const mockPlaylist = {
  addListener: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  destroy: jest.fn(),
  release: jest.fn(),
};
const mockFile = { uri: "file:///cache/reply.wav", write: jest.fn(), delete: jest.fn() };

jest.mock("expo-audio", () => ({
  AudioModule: { AudioStream: jest.fn(() => mockStream) },
  createAudioPlaylist: () => mockPlaylist,
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockFile), Paths: {} }));

const ONE_SECOND = new Int16Array(16_000).fill(513);

function waitForOperations(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.clearAllTimers());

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
  await callAudio.openSession().startCapture(listener);

  mockStream.addListener.mock.lastCall[1]({
    data: Int16Array.of(1, -2).buffer,
    sampleRate: 48_000,
  });

  expect(listener).toHaveBeenCalledWith(Int16Array.of(1, -2), 48_000);
});

test("a capture that is stopped while it starts is released", async () => {
  const session = callAudio.openSession();

  void session.startCapture(jest.fn());
  session.stopCapture();
  await waitForOperations();

  expect(mockStream.release).toHaveBeenCalled();
});

test("a capture that delivers no samples is restarted", async () => {
  await callAudio.openSession().startCapture(jest.fn());

  await jest.advanceTimersByTimeAsync(2_000);

  expect(mockStream.start).toHaveBeenCalledTimes(2);
});

test("a capture that delivers samples is not restarted", async () => {
  await callAudio.openSession().startCapture(jest.fn());

  mockStream.addListener.mock.lastCall[1]({ data: ONE_SECOND.buffer, sampleRate: 16_000 });
  await jest.advanceTimersByTimeAsync(2_000);

  expect(mockStream.start).toHaveBeenCalledTimes(1);
});

test("a capture that was stopped is not restarted", async () => {
  const session = callAudio.openSession();
  await session.startCapture(jest.fn());

  session.stopCapture();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(mockStream.start).toHaveBeenCalledTimes(1);
});

test("a sentence plays from a WAV file, which is deleted at its end", async () => {
  const playback = callAudio.openSession().playAudio(ONE_SECOND);
  await waitForOperations();
  const wav = Buffer.from(mockFile.write.mock.lastCall[0]);
  expect([wav.toString("ascii", 0, 4), wav.readUInt32LE(24), wav.readInt16LE(44)]).toEqual([
    "RIFF",
    16_000,
    513,
  ]);
  expect(mockFile.delete).not.toHaveBeenCalled();

  mockPlaylist.addListener.mock.lastCall[1]({ didJustFinish: true });
  await playback;

  expect(mockFile.delete).toHaveBeenCalled();
});

test("stopping silences the sentence", async () => {
  const session = callAudio.openSession();
  const playback = session.playAudio(ONE_SECOND);
  await waitForOperations();

  session.stopPlayback();
  await playback;

  expect(mockPlaylist.pause).toHaveBeenCalled();
});

test("a sentence whose end is never reported times out", async () => {
  void callAudio.openSession().playAudio(ONE_SECOND);

  await jest.advanceTimersByTimeAsync(3_000);

  expect(mockPlaylist.release).toHaveBeenCalled();
});

test("the earpiece is selected, and the capture started again", async () => {
  const session = callAudio.openSession();
  await session.startCapture(jest.fn());

  session.setSpeakerOn(false);
  await waitForOperations();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ shouldRouteThroughEarpiece: true }),
  );
  expect(mockStream.start).toHaveBeenCalledTimes(2);
});

test("the end of one call does not undo the audio mode of the next", async () => {
  callAudio.openSession().close();
  callAudio.openSession();
  await waitForOperations();

  const modes = jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.interruptionMode);
  expect(modes).toEqual(["doNotMix", "mixWithOthers", "doNotMix"]);
});
