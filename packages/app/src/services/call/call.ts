import type { Observable } from "@legendapp/state";
import type { CallSocket, ErrorDescription, Schemas, SpokenSentence } from "@neerbhoomi/api";
import type { Language } from "../../i18n/languages";
import { createCallState, type CallEndReason, type CallState, type Caption } from "./callState";
import type { CallAudioService } from "../platform/callAudio";
import { addCaption, markInterrupted, markResumed, restoreCaptions } from "./captions";
import { createMicrophone } from "./microphone";
import { createReplyPlayer } from "./replyPlayer";

export interface CallOptions {
  conversationId: string;
  language: Language;
  fieldId?: string;
  /** Asked as soon as the call has started. */
  question?: string;
  isTextChat?: boolean;
  /** What the farmer had typed when the previous call ended. */
  draft?: string;
}

export interface Call {
  state$: Observable<CallState>;
  sendQuestion(text: string): void;
  interruptReply(): void;
  toggleSpeaker(): void;
  requestVoice(): Promise<void>;
  hangUp(): void;
  /** Hangs up, and releases the socket and the audio without playing the disclaimer. */
  dispose(): void;
}

/** Connects `socket` and runs one call on it. */
export function startCall(
  socket: CallSocket,
  service: CallAudioService,
  options: CallOptions,
): Call {
  const state$ = createCallState(options.language);
  const isActive = () => state$.phase.peek() === "active";
  const isEnded = () => state$.phase.peek() === "ended";
  const hasStarted = () => state$.startedAt.peek() !== null;

  const audio = service.openSession();
  const player = createReplyPlayer(audio, state$, ({ turnId, sentenceIndex }) => {
    if (isActive()) socket.emit("audio:played", { turnId, sentenceIndex });
  });
  const microphone = createMicrophone(service, audio, state$, (pcm) => {
    if (isActive()) socket.emit("audio:chunk", pcm);
  });
  /** Further sentences of this reply can still be on their way. */
  let dismissedTurnId: string | undefined;

  function dismissReply(): void {
    dismissedTurnId = state$.playingSentence.peek()?.turnId ?? dismissedTurnId;
    player.stopReply();
  }

  function endCall(endReason: CallEndReason, error: ErrorDescription | null = null): void {
    if (!isEnded()) state$.assign({ phase: "ended", endReason, endedAt: Date.now(), error });
  }

  function abandonCall(error: ErrorDescription | null = null): void {
    endCall(hasStarted() ? "connection_lost" : "failed", error);
    socket.disconnect();
  }

  function hangUp(): void {
    if (isEnded()) return;
    const isConnected = socket.connected;
    dismissReply();
    endCall("hang_up");
    // The socket stays open for the disclaimer.
    if (isConnected) socket.emit("call:end");
    else socket.disconnect();
  }

  function sendQuestion(text: string): void {
    dismissReply();
    state$.assign({ pendingQuestion: text, error: null });
    if (isActive()) socket.emit("chat:text", { text });
  }

  function handleStart({ turns, elapsedSeconds, isVoiceInputEnabled }: Schemas["CallStarted"]) {
    if (isEnded()) return;
    const { captions, pendingQuestion } = state$.peek();
    const wasQuestionStored =
      hasStarted() &&
      turns.some(
        ({ id, text }) => text === pendingQuestion && !captions.some((old) => old.id === id),
      );
    if (!isVoiceInputEnabled) state$.textChatReason.set("disabled");
    state$.assign({
      phase: "active",
      startedAt: Date.now() - elapsedSeconds * 1_000,
      captions: restoreCaptions(captions, turns),
    });
    if (wasQuestionStored) state$.pendingQuestion.set(null);
    else if (pendingQuestion) sendQuestion(pendingQuestion);
  }

  function handleCaption(caption: Caption): void {
    const { captions, pendingQuestion } = state$.peek();
    state$.assign({
      captions: addCaption(captions, caption),
      language: caption.language,
      pendingQuestion: caption.role === "user" ? null : pendingQuestion,
      error: null,
    });
  }

  function handleSentence(sentence: SpokenSentence): void {
    // While a question awaits its answer, what arrives belongs to the reply before it.
    if (sentence.turnId === dismissedTurnId || state$.pendingQuestion.peek()) return;
    state$.captions.set((captions) => markResumed(captions, sentence.turnId));
    player.enqueueSentence(sentence);
  }

  function handleState({ isHalfDuplex, interruptedTurnId }: Schemas["CallState"]): void {
    state$.isHalfDuplex.set(isHalfDuplex);
    if (!interruptedTurnId) return;
    player.stopReply();
    state$.captions.set((captions) => markInterrupted(captions, interruptedTurnId));
  }

  function handleError(error: ErrorDescription): void {
    if (!isActive()) return abandonCall(error);
    const { draft, pendingQuestion } = state$.peek();
    state$.assign({ error, pendingQuestion: null, draft: draft || (pendingQuestion ?? "") });
  }

  socket.on("connect", () => {
    const { conversationId, fieldId } = options;
    const language = state$.language.peek();
    socket.emit("call:start", { conversationId, fieldId, language, isResumed: hasStarted() });
  });
  socket.on("call:started", handleStart);
  socket.on("caption", handleCaption);
  socket.on("audio:out", handleSentence);
  socket.on("state", handleState);
  socket.on("call:error", handleError);
  socket.on("call:warning", () => state$.isLastMinute.set(true));
  socket.on("call:end", ({ reason }) => {
    endCall(reason);
    socket.disconnect();
  });
  // The socket is active for as long as it will try to connect again.
  socket.on("disconnect", () => {
    if (socket.active && hasStarted() && !isEnded()) state$.phase.set("reconnecting");
    else abandonCall();
  });
  socket.on("connect_error", () => {
    if (!socket.active || !hasStarted()) abandonCall();
  });
  socket.io.on("reconnect_failed", () => abandonCall());

  state$.assign({ pendingQuestion: options.question ?? null, draft: options.draft ?? "" });
  if (options.isTextChat) state$.textChatReason.set("chosen");
  else void microphone.requestVoice();
  socket.connect();

  return {
    state$,
    sendQuestion(text) {
      state$.hasTextChatNotice.set(false);
      sendQuestion(text);
    },
    hangUp,
    requestVoice: microphone.requestVoice,
    interruptReply() {
      dismissReply();
      if (isActive()) socket.emit("call:interrupt");
    },
    toggleSpeaker() {
      state$.isSpeakerOn.toggle();
      audio.setSpeakerOn(state$.isSpeakerOn.peek());
    },
    dispose() {
      hangUp();
      socket.off().disconnect();
      player.stopReply();
      microphone.dispose();
      audio.close();
    },
  };
}
