import type { SpeechService } from "@neerbhoomi/app/src/services/platform/speech";
import * as Speech from "expo-speech";

/** Lets `stop` cancel an utterance that is still waiting for the engine to start. */
let latestRequestId = 0;

export const speech: SpeechService = {
  async speak(text, language) {
    const requestId = ++latestRequestId;
    await Speech.stop();
    // Without a voice for the language, Android would read the text with its default voice.
    const voices = await Speech.getAvailableVoicesAsync();
    if (!voices.some((voice) => voice.language.split("-")[0] === language)) {
      throw new Error(`No text-to-speech voice is installed for language ${language}`);
    }
    if (requestId !== latestRequestId) return;
    await new Promise<void>((resolve, reject) => {
      Speech.speak(text, {
        // Android passes this to Locale(String), which does not parse a region such as "hi-IN".
        language,
        // On iOS, the silent switch mutes the app's own session.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
  stop() {
    latestRequestId += 1;
    void Speech.stop();
  },
};
