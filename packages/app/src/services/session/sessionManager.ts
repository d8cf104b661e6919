import { createApiClient, type ApiError } from "@neerbhoomi/api";
import type { QueryClient } from "@tanstack/react-query";
import type { Language } from "../../i18n/languages";
import { createListeners } from "../listeners";
import type { PlatformServices } from "../platform/platformServices";
import { clearCredentials, loadCredentials, saveCredentials } from "./credentials";
import { createQueryClient } from "./queryClient";
import { openSession, type Session } from "./session";
import { revokeToken, startTokenRevocation } from "./tokenRevocation";

type EndReason = "expired" | "signed_out" | "account_deleted";

export interface SessionState {
  session: Session | null;
  /** Why the server refused the last token. Only "expired" keeps the account's data and alarms. */
  endReason?: EndReason;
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
  };
  let stopSession: (() => void) | undefined;

  function setState(newState: SessionState): void {
    stopSession?.();
    state = newState;
    const { session } = state;
    stopSession = session?.start((error) => handleRefusedToken(session, error));
    listeners.notify();
  }

  function closeSession(endReason?: EndReason): void {
    clearCredentials(platform.secureStore);
    setState({ session: null, endReason });
    queryClient.clear();
    platform.print.deletePdfs();
  }

  function eraseSession(session: Session, endReason?: EndReason): void {
    closeSession(endReason);
    session.storage.eraseItems();
    void platform.notifications.cancelAllAlarms();
  }

  function handleRefusedToken(session: Session, { details }: ApiError): void {
    const reason = details.revocationReason;
    if (reason === "signed_out" || reason === "account_deleted") eraseSession(session, reason);
    else closeSession("expired");
  }

  return {
    queryClient,
    getState: () => state,
    subscribe: listeners.subscribe,
    start() {
      setState(state);
      const stopRevocation = startTokenRevocation(platform);
      return () => {
        stopRevocation();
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
      setState({ session });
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
      await session.api.request("POST /users/me/deletion", { body: { code } });
      eraseSession(session);
    },
  };
}
