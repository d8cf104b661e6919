import { createContext, use } from "react";
import type { User } from "../../services/session/credentials";
import type { Session } from "../../services/session/session";
import type { SessionManager, SessionState } from "../../services/session/sessionManager";

interface Authentication
  extends SessionState, Pick<SessionManager, "signIn" | "signOut" | "deleteAccount"> {
  user: User | null;
}

export const AuthenticationContext = createContext<Authentication | null>(null);

/** For code that also runs while nobody is signed in. */
export function useAuthentication(): Authentication {
  const authentication = use(AuthenticationContext);
  if (!authentication) throw new Error("useAuthentication requires a SessionProvider");
  return authentication;
}

export function useSession(): Session {
  const { session } = useAuthentication();
  if (!session) throw new Error("useSession was called outside the routes that require sign-in");
  return session;
}
