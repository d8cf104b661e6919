import { when, type Observable } from "@legendapp/state";
import type { CallSocket, ErrorDescription, Schemas, SpokenSentence } from "@neerbhoomi/api";
import type { Language } from "../../i18n/languages";
import { createCallState, type CallEndReason, type CallState, type Caption } from "./callState";
import type { CallAudioService } from "../platform/callAudio";
import { addCaption, markInterrupted, markResumed, restoreCaptions } from "./captions";
import { createMicrophone } from "./microphone";
import { createReplyPlayer } from "./replyPlayer";
import { createUplink } from "./uplink";

const SLOW_BACKLOG_MS = 1_200;
/** PCM takes 256 kbit/s, so on a 128 kbit/s uplink this allows a question of 20 seconds. */
const MAX_BACKLOG_MS = 10_000;

export interface CallOptions {
  conversationId: string;
  language: Language;
  fieldId?: string;
  /** Asked as soon as the call has started. */
  question?: string;
  isTextChat?: boolean;
  /** What the farmer had typed when the previous call ended. */
  draft?: string;
  /** The previous call's captions, which tell whether its `question` was stored after all. */
  captions?: Caption[];
}

export interface Call {
  state$: Observable<CallState>;
  sendQuestion(text: string): void;
  interruptReply(): void;
  toggleSpeaker(): void;
  requestVoice(): Promise<void>;
  switchToText(): void;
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
  const state$ = createCallState(options.language, options.fieldId);
  const isActive = () => state$.phase.peek() === "active";
  const isEnded = () => state$.phase.peek() === "ended";
  const hasStarted = () => state$.startedAt.peek() !== null;

  const audio = service.openSession(handleInterruption);
  const player = createReplyPlayer(audio, state$, ({ turnId, sentenceIndex }) => {
    if (isActive()) socket.emit("audio:played", { turnId, sentenceIndex });
  });
  const uplink = createUplink(socket, { onBacklog: handleBacklog, onStall: replaceConnection });
  const microphone = createMicrophone(service, audio, state$, (segment) => {
    if (isActive()) uplink.sendSegment(segment);
  });
  /** Further sentences of this reply can still be on their way. */
  let dismissedTurnId: string | undefined;
  let isAudioInterrupted = false;

  /** The server forgets the unfinished question of a closed connection, instead of answering half. */
  function replaceConnection(): void {
    socket.io.engine.close();
  }

  function switchToText(textChatReason: CallState["textChatReason"]): void {
    if (!state$.textChatReason.peek()) state$.assign({ textChatReason, hasTextChatNotice: true });
  }

  function handleBacklog(backlogMs: number): void {
    if (backlogMs === 0) state$.isUplinkSlow.set(false);
    if (backlogMs > SLOW_BACKLOG_MS) state$.isUplinkSlow.set(true);
    if (backlogMs > MAX_BACKLOG_MS && isActive()) {
      state$.phase.set("reconnecting");
      switchToText("weakNetwork");
      replaceConnection();
    }
  }

  function handleInterruption(isInterrupted: boolean): void {
    isAudioInterrupted = isInterrupted;
    if (isInterrupted) {
      interruptReply();
      switchToText("busy");
    } else if (state$.textChatReason.peek() === "busy") state$.textChatReason.set(null);
  }

  function dismissReply(): void {
    dismissedTurnId = state$.playingSentence.peek()?.turnId ?? dismissedTurnId;
    player.stopReply();
  }

  function interruptReply(): void {
    dismissReply();
    if (isActive()) socket.emit("call:interrupt");
  }

  /** Other apps get the audio back as soon as the disclaimer has played. */
  function closeConnection(): void {
    socket.disconnect();
    void when(() => !state$.playingSentence.get(), audio.close);
  }

  function endCall(endReason: CallEndReason, error: ErrorDescription | null = null): void {
    if (!isEnded()) state$.assign({ phase: "ended", endReason, endedAt: Date.now(), error });
  }

  function abandonCall(error: ErrorDescription | null = null): void {
    endCall(hasStarted() ? "connection_lost" : "failed", error);
    closeConnection();
  }

  function hangUp(): void {
    if (isEnded()) return;
    const isConnected = socket.connected;
    dismissReply();
    uplink.dropQueuedSpeech();
    endCall("hang_up");
    // The socket stays open for the disclaimer.
    if (isConnected) socket.emit("call:end");
    else closeConnection();
  }

  function sendQuestion(text: string): void {
    dismissReply();
    state$.assign({ pendingQuestion: text, isQuestionDelivered: false, error: null });
    if (isActive()) uplink.sendText(text, () => state$.isQuestionDelivered.set(true));
  }

  function handleStart({ turns, elapsedSeconds, isVoiceInputEnabled }: Schemas["CallStarted"]) {
    if (isEnded()) return;
    const { captions, pendingQuestion } = state$.peek();
    const wasQuestionStored =
      (hasStarted() || captions.length > 0) &&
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
    const { captions, fieldId, pendingQuestion } = state$.peek();
    state$.assign({
      captions: addCaption(captions, caption),
      language: caption.language,
      fieldId: (caption.isFinal ? caption.selectedFieldId : null) ?? fieldId,
      pendingQuestion: caption.role === "user" ? null : pendingQuestion,
      hasLostAudio: false,
      error: null,
    });
  }

  function handleSentence(sentence: SpokenSentence): void {
    if (isAudioInterrupted) return;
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

  function handleDisconnection(): void {
    uplink.reset();
    // The socket is active for as long as it will try to connect again.
    if (!socket.active || !hasStarted() || isEnded()) return abandonCall();
    const { textChatReason, isMuted, pendingQuestion } = state$.peek();
    const hasLostAudio = !textChatReason && !isMuted && !pendingQuestion;
    state$.assign({ phase: "reconnecting", hasLostAudio });
  }

  socket.on("connect", () => {
    const { conversationId } = options;
    const { language, fieldId, hasLostAudio } = state$.peek();
    socket.emit("call:start", {
      conversationId,
      fieldId,
      language,
      isResumed: hasStarted(),
      hasLostAudio,
      replyFormat: "mp3",
    });
  });
  socket.on("call:started", handleStart);
  socket.on("caption", handleCaption);
  socket.on("audio:out", handleSentence);
  socket.on("state", handleState);
  socket.on("call:error", handleError);
  socket.on("call:warning", () => state$.isLastMinute.set(true));
  socket.on("call:end", ({ reason }) => {
    endCall(reason);
    closeConnection();
  });
  socket.on("disconnect", handleDisconnection);
  socket.on("connect_error", () => {
    if (!socket.active || !hasStarted()) abandonCall();
  });
  socket.io.on("reconnect_failed", () => abandonCall());

  state$.assign({
    pendingQuestion: options.question ?? null,
    draft: options.draft ?? "",
    captions: options.captions ?? [],
  });
  if (options.isTextChat) state$.textChatReason.set("chosen");
  else void microphone.requestVoice();
  socket.connect();

  return {
    state$,
    sendQuestion(text) {
      isAudioInterrupted = false;
      state$.hasTextChatNotice.set(false);
      sendQuestion(text);
    },
    hangUp,
    requestVoice() {
      // After a permanent loss of the audio focus, no event ends the interruption.
      isAudioInterrupted = false;
      return microphone.requestVoice();
    },
    switchToText: () => switchToText("chosen"),
    interruptReply,
    toggleSpeaker() {
      state$.isSpeakerOn.toggle();
      audio.setSpeakerOn(state$.isSpeakerOn.peek());
    },
    dispose() {
      hangUp();
      socket.off().disconnect();
      uplink.reset();
      player.stopReply();
      microphone.dispose();
      audio.close();
    },
  };
}
