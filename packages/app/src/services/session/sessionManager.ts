import { ApiError, createApiClient } from "@neerbhoomi/api";
import { onlineManager, type QueryClient } from "@tanstack/react-query";
import type { Language } from "../../i18n/languages";
import { createListeners } from "../listeners";
import type { PlatformServices } from "../platform/platformServices";
import { trySetItem } from "../storedJson";
import { clearCredentials, loadCredentials, saveCredentials } from "./credentials";
import { createQueryClient } from "./queryClient";
import { openSession, type Session } from "./session";
import { revokePendingTokens, revokeToken } from "./tokenRevocation";

const DELETION_KEY = "isDeletionRequested";

export interface SessionState {
  session: Session | null;
  /** True after the server has refused the token. The account's queue and cache are kept. */
  hasExpired: boolean;
}

interface LanguageChoice {
  language: Language;
  /** Whether the user picked `language`. If not, an existing profile keeps its own. */
  isExplicit: boolean;
}

export interface SessionManager {
  queryClient: QueryClient;
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  /** Starts the background work of the restored session. Returns the function that stops it. */
  start(): () => void;
  signIn(token: string, languageChoice: LanguageChoice): Promise<void>;
  /** Revokes the token and erases the account's data, unsynced changes included, from the phone. */
  signOut(): void;
  /** Deletes the account on the server, and then erases its data from the phone. */
  deleteAccount(code: string): Promise<void>;
}

export function createSessionManager(platform: PlatformServices): SessionManager {
  const listeners = createListeners();
  const queryClient: QueryClient = createQueryClient(() => state.session?.cache);
  const credentials = loadCredentials(platform);
  let state: SessionState = {
    session: credentials && openSession(credentials, platform, queryClient),
    hasExpired: false,
  };
  let stopSession: (() => void) | undefined;

  function setState(newState: SessionState): void {
    stopSession?.();
    state = newState;
    const { session } = state;
    stopSession = session?.start(() => handleRefusedToken(session));
    listeners.notify();
  }

  function closeSession({ hasExpired }: { hasExpired: boolean }): void {
    clearCredentials(platform.secureStore);
    setState({ session: null, hasExpired });
    queryClient.clear();
    platform.print.deletePdfs();
  }

  function eraseSession(session: Session): void {
    closeSession({ hasExpired: false });
    session.storage.eraseItems();
  }

  function handleRefusedToken(session: Session): void {
    // When the reply to a deletion is lost, a refused token is the only sign of its success.
    if (session.storage.getItem(DELETION_KEY)) eraseSession(session);
    else closeSession({ hasExpired: true });
  }

  return {
    queryClient,
    getState: () => state,
    subscribe: listeners.subscribe,
    start() {
      setState(state);
      void revokePendingTokens(platform);
      const unsubscribe = onlineManager.subscribe(
        (isOnline) => isOnline && void revokePendingTokens(platform),
      );
      return () => {
        unsubscribe();
        stopSession?.();
      };
    },
    async signIn(token, { language, isExplicit }) {
      const user = await createApiClient({ baseUrl: platform.config.apiUrl, token }).request(
        "GET /users/me",
      );
      // The previous account's report can have finished after its sign-out.
      platform.print.deletePdfs();
      saveCredentials(platform, { token, user });
      const session = openSession({ token, user }, platform, queryClient);
      if (user.language !== language && (isExplicit || !user.name)) {
        session.queue.enqueue("PATCH /users/me", { body: { language } });
      }
      setState({ session, hasExpired: false });
    },
    signOut() {
      const { session } = state;
      if (!session) return;
      void revokeToken(platform, session.token);
      eraseSession(session);
    },
    async deleteAccount(code) {
      const { session } = state;
      if (!session) return;
      trySetItem(session.storage, DELETION_KEY, "true");
      try {
        await session.api.request("POST /users/me/deletion", { body: { code } });
      } catch (error) {
        if (error instanceof ApiError && !error.isRetryable)
          session.storage.removeItem(DELETION_KEY);
        throw error;
      }
      eraseSession(session);
    },
  };
}
