import type { SpeechService } from "@neerbhoomi/app/src/services/platform/speech";

export const speech: SpeechService = {
  speak(text, language) {
    speechSynthesis.cancel();
    return new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = `${language}-IN`;
      utterance.addEventListener("end", () => resolve());
      utterance.addEventListener("error", ({ error }) => {
        if (error === "canceled" || error === "interrupted") resolve();
        else reject(new Error(`Speech synthesis failed: ${error}`));
      });
      speechSynthesis.speak(utterance);
    });
  },
  stop: () => speechSynthesis.cancel(),
};
