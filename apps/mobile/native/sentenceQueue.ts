import { createAudioPlaylist, type AudioPlaylist } from "expo-audio";
import { File, Paths } from "expo-file-system";

/** A player that the system has paused, as for an incoming call, reports no end. */
const PLAYBACK_TIMEOUT_MARGIN_MS = 2_000;

interface Track {
  /** expo-audio plays only files. */
  file: File;
  durationMs: number;
  onFinished: () => void;
}

interface SentenceQueue {
  addSentence(mp3: Uint8Array, durationMs: number): Promise<void>;
  clearSentences(): void;
}

let fileCount = 0;

/** Plays consecutive sentences from one playlist, which prepares each while the previous plays. */
export function createSentenceQueue(): SentenceQueue {
  let playlist: AudioPlaylist | undefined;
  /** In the playlist's order, including the tracks that have finished. */
  let tracks: Track[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function clearSentences(): void {
    clearTimeout(timer);
    playlist?.removeAllListeners("trackChanged");
    playlist?.removeAllListeners("playlistStatusUpdate");
    playlist?.pause();
    playlist?.destroy();
    playlist?.release();
    playlist = undefined;
    const clearedTracks = tracks;
    tracks = [];
    clearedTracks.forEach((track) => track.onFinished());
    clearedTracks.forEach(({ file }) => file.exists && file.delete());
  }

  function handleTrackStart(index: number): void {
    const track = tracks[index];
    if (!track) return clearSentences();
    tracks.slice(0, index).forEach((earlier) => earlier.onFinished());
    clearTimeout(timer);
    timer = setTimeout(clearSentences, track.durationMs + PLAYBACK_TIMEOUT_MARGIN_MS);
  }

  function startPlaylist(uri: string): void {
    playlist = createAudioPlaylist({ sources: [{ uri }] });
    playlist.addListener("trackChanged", ({ currentIndex }) => handleTrackStart(currentIndex));
    playlist.addListener("playlistStatusUpdate", ({ didJustFinish, trackCount }) => {
      if (!didJustFinish) return;
      handleTrackStart(trackCount);
      // The playlist remains only if a track was added while this event was on its way.
      playlist?.skipTo(trackCount);
      playlist?.play();
    });
    playlist.play();
  }

  return {
    addSentence: (mp3, durationMs) =>
      new Promise((resolve) => {
        fileCount += 1;
        const file = new File(Paths.cache, `reply-${fileCount}.mp3`);
        file.write(mp3);
        if (playlist) playlist.add({ uri: file.uri });
        else startPlaylist(file.uri);
        tracks.push({ file, durationMs, onFinished: resolve });
        if (tracks.length === 1) handleTrackStart(0);
      }),
    clearSentences,
  };
}
