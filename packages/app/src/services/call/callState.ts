import { observable, type Observable } from "@legendapp/state";
import type { ErrorDescription, Schemas } from "@neerbhoomi/api";
import type { Language } from "../../i18n/languages";

/** A caption that was restored from the stored conversation has the time `at`. */
export type Caption = Schemas["CallCaption"] & { at?: string };

/** Why the call is a text chat. */
type TextChatReason = "chosen" | "denied" | "blocked" | "busy" | "disabled" | "weakNetwork";

/** "failed" is a call that never started. */
export type CallEndReason = Schemas["CallEndReason"] | "failed";

/** Components subscribe to single properties, so that a change re-renders only its own. */
export interface CallState {
  phase: "connecting" | "active" | "reconnecting" | "ended";
  endReason: CallEndReason | null;
  textChatReason: TextChatReason | null;
  /** Whether the reason is shown. It is not, once the farmer has sent a question. */
  hasTextChatNotice: boolean;
  language: Language;
  /** The field that a question is about unless it names another, which then replaces it. */
  fieldId: string | undefined;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isHalfDuplex: boolean;
  isLastMinute: boolean;
  /** The farmer's speech reaches the server more slowly than it was spoken. */
  isUplinkSlow: boolean;
  /** The connection dropped while the microphone was open, and nothing was asked since. */
  hasLostAudio: boolean;
  /** Epoch milliseconds on the phone's clock. */
  startedAt: number | null;
  endedAt: number | null;
  error: ErrorDescription | null;
  captions: Caption[];
  /** A typed question that the server has not stored yet. */
  pendingQuestion: string | null;
  /** The server has acknowledged `pendingQuestion`, and answers it even if the call ends. */
  isQuestionDelivered: boolean;
  draft: string;
  playingSentence: { turnId: string; text: string } | null;
  /** The loudness of whoever is speaking, from 0 to 1. */
  level: number;
}

export function createCallState(language: Language, fieldId?: string): Observable<CallState> {
  return observable<CallState>({
    phase: "connecting",
    endReason: null,
    textChatReason: null,
    hasTextChatNotice: true,
    language,
    fieldId,
    isMuted: false,
    isSpeakerOn: true,
    isHalfDuplex: false,
    isLastMinute: false,
    isUplinkSlow: false,
    hasLostAudio: false,
    startedAt: null,
    endedAt: null,
    error: null,
    captions: [],
    pendingQuestion: null,
    isQuestionDelivered: false,
    draft: "",
    playingSentence: null,
    level: 0,
  });
}
