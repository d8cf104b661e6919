import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore, type ReactNode } from "react";
import { useCurrentProfile } from "../../hooks/session/useCurrentProfile";
import { AuthenticationContext } from "../../hooks/session/useSession";
import { usePlatform } from "../../hooks/usePlatform";
import { createSessionManager } from "../../services/session/sessionManager";

export function SessionProvider({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const [manager] = useState(() => createSessionManager(platform));
  const state = useSyncExternalStore(manager.subscribe, manager.getState);
  const user = useCurrentProfile(state.session, manager.queryClient);
  const { signIn, signOut, deleteAccount } = manager;

  useEffect(() => manager.start(), [manager]);

  return (
    <QueryClientProvider client={manager.queryClient}>
      <AuthenticationContext value={{ ...state, user, signIn, signOut, deleteAccount }}>
        {children}
      </AuthenticationContext>
    </QueryClientProvider>
  );
}
