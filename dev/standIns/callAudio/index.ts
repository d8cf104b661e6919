import type {
  CallAudioService,
  MicrophoneAccess,
} from "@neerbhoomi/app/src/services/platform/callAudio";
import { getStandInOptions, registerStandInControls } from "../../standInControls";
import { closeMicrophone, openBrowserSession, openMicrophone } from "./browserSession";
import { callAudioControls, openScriptedSession } from "./scriptedSession";

/** A test sets `access`, which also replaces the browser's audio with a scripted session. */
function getScriptedAccess(): MicrophoneAccess | undefined {
  return getStandInOptions<{ access: MicrophoneAccess }>("callAudio").access;
}

registerStandInControls("callAudio", callAudioControls);

export const callAudio: CallAudioService = {
  async requestMicrophone() {
    const scriptedAccess = getScriptedAccess();
    if (scriptedAccess) return scriptedAccess;
    try {
      closeMicrophone(await openMicrophone());
      return "granted";
    } catch {
      return "denied";
    }
  },
  openSession: () => (getScriptedAccess() ? openScriptedSession() : openBrowserSession()),
};
