import type { CallSocket } from "@neerbhoomi/api";
import { getBytes, getDurationMs } from "./pcm";
import type { Segment } from "./speechGate";

/** More than a mobile round trip needs, and little enough for a tap not to wait long behind it. */
const MAX_IN_FLIGHT_MS = 1_000;
/**
 * An open microphone sends something every second, so a stall is detected within 4.5 s. Checks are
 * counted instead of time, because a blocked JavaScript thread also reads no acknowledgement.
 */
const STALL_CHECK_COUNT = 7;
const STALL_CHECK_INTERVAL_MS = 500;

interface UplinkListeners {
  /** Receives the duration of the speech that the server has not acknowledged. */
  onBacklog(backlogMs: number): void;
  onStall(): void;
}

interface Uplink {
  sendSegment(segment: Segment): void;
  /** Sends `text` in place of the speech that is still queued. */
  sendText(text: string, onDelivered: () => void): void;
  dropQueuedSpeech(): void;
  /** For a connection that has closed, whose acknowledgements will never arrive. */
  reset(): void;
}

function sumSpeechMs(segments: Segment[]): number {
  return segments.reduce(
    (sumMs, segment) => sumMs + ("samples" in segment ? getDurationMs(segment.samples) : 0),
    0,
  );
}

/** Sends questions no faster than the server acknowledges them. */
export function createUplink(socket: CallSocket, { onBacklog, onStall }: UplinkListeners): Uplink {
  let queued: Segment[] = [];
  let inFlight: Segment[] = [];
  let unacknowledgedCount = 0;
  let stallTimer: ReturnType<typeof setInterval> | undefined;

  function restartStallTimer(): void {
    clearInterval(stallTimer);
    if (unacknowledgedCount === 0) return;
    let checkCount = 0;
    stallTimer = setInterval(() => {
      checkCount += 1;
      if (checkCount === STALL_CHECK_COUNT) onStall();
    }, STALL_CHECK_INTERVAL_MS);
  }

  function expectAcknowledgement(onAcknowledged: () => void): () => void {
    unacknowledgedCount += 1;
    if (unacknowledgedCount === 1) restartStallTimer();
    return () => {
      unacknowledgedCount -= 1;
      restartStallTimer();
      onAcknowledged();
    };
  }

  function emitSegment(segment: Segment): void {
    inFlight.push(segment);
    const acknowledge = expectAcknowledgement(() => {
      inFlight.shift();
      emitQueuedSegments();
    });
    if ("samples" in segment) socket.emit("audio:chunk", getBytes(segment.samples), acknowledge);
    else socket.emit("audio:silence", { durationMs: segment.silenceMs }, acknowledge);
  }

  function emitQueuedSegments(): void {
    while (sumSpeechMs(inFlight) < MAX_IN_FLIGHT_MS) {
      const segment = queued.shift();
      if (!segment) break;
      emitSegment(segment);
    }
    onBacklog(sumSpeechMs(inFlight) + sumSpeechMs(queued));
  }

  function dropQueuedSpeech(): void {
    queued = [];
  }

  return {
    sendSegment(segment) {
      queued.push(segment);
      emitQueuedSegments();
    },
    sendText(text, onDelivered) {
      dropQueuedSpeech();
      socket.emit("chat:text", { text }, expectAcknowledgement(onDelivered));
    },
    dropQueuedSpeech,
    reset() {
      dropQueuedSpeech();
      inFlight = [];
      unacknowledgedCount = 0;
      restartStallTimer();
      onBacklog(0);
    },
  };
}
