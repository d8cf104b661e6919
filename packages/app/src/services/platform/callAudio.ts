export type MicrophoneAccess = "granted" | "denied" | "blocked";

/** Receives about 100 ms of mono audio. A phone may not support the rate that was asked for. */
export type CaptureListener = (samples: Int16Array, sampleRateHz: number) => void;

/** The phone's audio for one call, with echo cancellation. */
export interface CallAudioSession {
  /** Rejects when the microphone cannot be opened, as during a telephone call. */
  startCapture(listener: CaptureListener): Promise<void>;
  stopCapture(): void;
  /** Plays `mp3` after the audio before it, and resolves when it has ended, failed or been stopped. */
  enqueueAudio(mp3: Uint8Array, durationMs: number): Promise<void>;
  /** Also drops the audio that is enqueued. */
  stopPlayback(): void;
  /** False selects the earpiece. A session opens with the loudspeaker. */
  setSpeakerOn(isOn: boolean): void;
  /** Has no effect on a session that is closed. */
  close(): void;
}

export interface CallAudioService {
  requestMicrophone(): Promise<MicrophoneAccess>;
  /** `onInterruption` reports when another app, such as the dialer, takes or returns the audio. */
  openSession(onInterruption: (isInterrupted: boolean) => void): CallAudioSession;
}
