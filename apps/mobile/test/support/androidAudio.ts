/** Android's audio as AudioModule.kt, AudioPlaylist.kt and InCallManagerModule.java drive it. */
import { EventEmitter } from "node:events";
import { NativeModules } from "react-native";

function createPhone() {
  return {
    hasHeadset: false,
    isInCommunication: false,
    isSpeakerphoneOn: false,
    hasCallFocus: false,
    interruptionMode: "doNotMix",
    playlists: [] as Playlist[],
    files: new Map<string, Uint8Array>(),
  };
}

export const phone = createPhone();

export function resetPhone(): void {
  Object.assign(phone, createPhone());
}

export function getOutputDevice(): string {
  if (phone.isSpeakerphoneOn) return "speaker";
  return phone.hasHeadset ? "headset" : "earpiece";
}

class Playlist extends EventEmitter {
  currentIndex = 0;
  isPlaying = false;
  isReleased = false;
  sources: { uri: string }[] = [];

  add = (source: { uri: string }) => this.sources.push(source);
  skipTo = (index: number) => (this.currentIndex = index);
  pause = () => (this.isPlaying = false);
  destroy = () => {};
  release = () => (this.isReleased = true);

  play(): void {
    this.isPlaying = true;
    if (phone.interruptionMode !== "mixWithOthers") phone.hasCallFocus = false;
  }

  getAudibleBytes(): Uint8Array | undefined {
    return this.isPlaying ? phone.files.get(this.sources[this.currentIndex]?.uri ?? "") : undefined;
  }

  /** Returns the function that delivers the event, which crosses threads on a phone. */
  finishTrack(): () => void {
    const trackCount = this.sources.length;
    if (this.currentIndex === trackCount - 1) {
      this.isPlaying = false;
      return () => this.emit("playlistStatusUpdate", { didJustFinish: true, trackCount });
    }
    this.currentIndex += 1;
    return () => this.emit("trackChanged", { currentIndex: this.currentIndex });
  }
}

export const expoAudio = {
  createAudioPlaylist({ sources }: Pick<Playlist, "sources">) {
    const playlist = Object.assign(new Playlist(), { sources });
    phone.playlists.push(playlist);
    return playlist;
  },
  async setAudioModeAsync({ interruptionMode = "doNotMix", shouldRouteThroughEarpiece = false }) {
    phone.interruptionMode = interruptionMode;
    phone.isInCommunication = shouldRouteThroughEarpiece;
    phone.isSpeakerphoneOn = !shouldRouteThroughEarpiece;
  },
};

export class File {
  uri: string;
  exists = true;

  constructor(_directory: unknown, name: string) {
    this.uri = `file:///cache/${name}`;
  }

  write = (bytes: Uint8Array) => phone.files.set(this.uri, bytes);
  delete = () => phone.files.delete(this.uri);
}

let isCallActive = false;
let isSpeakerDefault = false;

NativeModules.InCallManager = {
  start(media: string) {
    phone.hasCallFocus = true;
    if (isCallActive) return;
    isCallActive = phone.isInCommunication = true;
    isSpeakerDefault = media === "video";
    this.setForceSpeakerphoneOn(0);
  },
  setForceSpeakerphoneOn(flag: -1 | 0 | 1) {
    phone.isSpeakerphoneOn = flag === 0 ? isSpeakerDefault && !phone.hasHeadset : flag === 1;
  },
  stop() {
    isCallActive = phone.isInCommunication = phone.hasCallFocus = false;
  },
};
