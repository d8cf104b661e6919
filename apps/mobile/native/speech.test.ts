import * as Speech from "expo-speech";
import { speech } from "./speech";

jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: async () => [{ language: "en-IN" }, { language: "hi-IN" }],
  speak: jest.fn((_text, options) => options.onDone()),
  stop: async () => {},
}));

beforeEach(() => jest.clearAllMocks());

test("text is spoken in the given language", async () => {
  await speech.speak("आज पानी दें", "hi");
  expect(Speech.speak).toHaveBeenCalledWith(
    "आज पानी दें",
    expect.objectContaining({ language: "hi" }),
  );
});

test("a language without a voice is refused", async () => {
  await expect(speech.speak("இன்று", "ta")).rejects.toThrow("language ta");
});

test("stop cancels an utterance that has not started", async () => {
  const utterance = speech.speak("Water today", "en");
  speech.stop();
  await utterance;
  expect(Speech.speak).not.toHaveBeenCalled();
});
