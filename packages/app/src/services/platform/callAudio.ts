export type MicrophoneAccess = "granted" | "denied" | "blocked";

/** Receives about 100 ms of mono audio. A phone may not support the rate that was asked for. */
export type CaptureListener = (samples: Int16Array, sampleRateHz: number) => void;

/** The phone's audio for one call, with echo cancellation. */
export interface CallAudioSession {
  /** Rejects when the microphone cannot be opened, as during a telephone call. */
  startCapture(listener: CaptureListener): Promise<void>;
  stopCapture(): void;
  /** Plays mono audio at 16 kHz, and resolves when it has ended, failed or been stopped. */
  playAudio(samples: Int16Array): Promise<void>;
  stopPlayback(): void;
  /** False selects the earpiece. A session opens with the loudspeaker. */
  setSpeakerOn(isOn: boolean): void;
  close(): void;
}

export interface CallAudioService {
  requestMicrophone(): Promise<MicrophoneAccess>;
  openSession(): CallAudioSession;
}
