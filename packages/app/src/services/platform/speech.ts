import type { Language } from "../../i18n/languages";

/** The phone's own speech synthesis, which works without a network. */
export interface SpeechService {
  /**
   * Interrupts any other utterance, and resolves when `text` has been spoken or stopped.
   * Rejects when the phone cannot speak `language`.
   */
  speak(text: string, language: Language): Promise<void>;
  stop(): void;
}
