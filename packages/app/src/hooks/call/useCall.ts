import { ObservableHint, type OpaqueObject } from "@legendapp/state";
import { useObservable, useValue } from "@legendapp/state/react";
import { createCallSocket } from "@neerbhoomi/api";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { startCall, type Call, type CallOptions } from "../../services/call/call";
import { archiveExchange } from "../../services/conversations/archive";
import { declarationsByRoute } from "../../services/queue/writes";
import { refreshQueries } from "../../services/session/queryClient";
import { useSession } from "../session/useSession";
import { usePlatform } from "../usePlatform";

/** Runs a call while the component is mounted. Another `options` object starts another call. */
export function useCall(options: CallOptions): Call | null {
  const { config, callAudio, wakeLock } = usePlatform();
  const { token, storage, queue } = useSession();
  const queryClient = useQueryClient();
  const call$ = useObservable<OpaqueObject<Call> | null>(null);

  useEffect(() => {
    const socket = createCallSocket(config.apiUrl, token);
    const newCall = startCall(socket, callAudio, options);
    const releaseScreen = wakeLock.keepScreenAwake();
    newCall.state$.endedAt.onChange(releaseScreen);
    // The network may be gone by the end of the call, so nothing waits for a refetch.
    socket.on("call:saved", (saved) => {
      archiveExchange(queryClient, storage, saved);
      for (const { route, path, body } of saved.writes) {
        if (declarationsByRoute.has(route))
          queue.addDelivered(route, { path, body: body ?? undefined });
      }
    });
    socket.io.on("close", () => void refreshQueries(queryClient));
    call$.set(ObservableHint.opaque(newCall));
    return newCall.dispose;
  }, [config, callAudio, wakeLock, token, storage, queue, queryClient, options, call$]);

  return useValue(call$);
}
