import { observable } from "@legendapp/state";
import type { Language } from "../../i18n/languages";

export type CallParams = {
  /** A key and not a text, so that a link cannot send arbitrary text as the farmer's turn. */
  question?: string;
  input?: "text";
  /** The conversation to continue, with its field and language. */
  conversationId?: string;
  fieldId?: string;
  language?: Language;
};

/** True while a call goes on behind a screen that one of its cards has opened. */
export const isCallHidden$ = observable(false);

/** What a screen has asked of the hidden call, until the call has applied it. */
export const hiddenCallParams$ = observable<CallParams | null>(null);
