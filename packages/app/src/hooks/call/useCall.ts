import { ObservableHint, type OpaqueObject } from "@legendapp/state";
import { useObservable, useValue } from "@legendapp/state/react";
import { createCallSocket } from "@neerbhoomi/api";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { startCall, type Call, type CallOptions } from "../../services/call/call";
import { refreshQueries } from "../../services/session/queryClient";
import { useSession } from "../session/useSession";
import { usePlatform } from "../usePlatform";

/** Runs a call while the component is mounted. Another `options` object starts another call. */
export function useCall(options: CallOptions): Call | null {
  const { config, callAudio, wakeLock } = usePlatform();
  const { token } = useSession();
  const queryClient = useQueryClient();
  const call$ = useObservable<OpaqueObject<Call> | null>(null);

  useEffect(() => {
    const socket = createCallSocket(config.apiUrl, token);
    const newCall = startCall(socket, callAudio, options);
    const releaseScreen = wakeLock.keepScreenAwake();
    newCall.state$.endedAt.onChange(releaseScreen);
    // The call has added to the history, and may have logged a watering.
    socket.io.on("close", () => void refreshQueries(queryClient));
    call$.set(ObservableHint.opaque(newCall));
    return newCall.dispose;
  }, [config, callAudio, wakeLock, token, queryClient, options, call$]);

  return useValue(call$);
}
