import { io, type Socket } from "socket.io-client";
import type { Schemas } from "./routes";

/** Waits of about 2, 4 and 8 seconds outlast a handover between mobile networks. */
const RECONNECTION_ATTEMPTS = 3;
const RECONNECTION_DELAY_MS = 2_000;
const MAX_RECONNECTION_DELAY_MS = 8_000;
const CONNECTION_TIMEOUT_MS = 10_000;

/** `audio` is in the `replyFormat` of `call:start`. */
export type SpokenSentence = Schemas["CallSentence"] & { audio: ArrayBuffer };

interface ServerEvents {
  "call:started": (payload: Schemas["CallStarted"]) => void;
  "call:saved": (payload: Schemas["CallSaved"]) => void;
  state: (payload: Schemas["CallState"]) => void;
  caption: (payload: Schemas["CallCaption"]) => void;
  "audio:out": (payload: SpokenSentence) => void;
  "call:warning": (payload: Schemas["CallWarning"]) => void;
  "call:error": (payload: Schemas["ErrorDescription"]) => void;
  "call:end": (payload: Schemas["CallEnd"]) => void;
}

interface ClientEvents {
  "call:start": (payload: Schemas["CallStart"]) => void;
  "audio:chunk": (pcm: Uint8Array, acknowledge?: () => void) => void;
  "audio:silence": (payload: Schemas["CallSilence"], acknowledge: () => void) => void;
  "audio:played": (payload: Schemas["CallSentencePlayed"]) => void;
  "chat:text": (payload: Schemas["ChatText"], acknowledge: () => void) => void;
  "call:interrupt": () => void;
  "call:end": () => void;
}

export type CallSocket = Socket<ServerEvents, ClientEvents>;

/** Returns a socket for one call. It opens when `connect` is called. */
export function createCallSocket(baseUrl: string, token: string): CallSocket {
  const { origin, pathname } = new URL(baseUrl);
  return io(origin, {
    path: `${pathname.replace(/\/$/, "")}/socket.io`,
    auth: { token },
    // Polling would need sticky sessions in front of several server processes.
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
    timeout: CONNECTION_TIMEOUT_MS,
    reconnectionAttempts: RECONNECTION_ATTEMPTS,
    reconnectionDelay: RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
}
