import type { User } from "../../services/session/credentials";
import { useAuthentication } from "./useSession";

/** Returns the signed-in user's profile, with the changes that are still in the queue. */
export function useUser(): User {
  const { user } = useAuthentication();
  if (!user) throw new Error("useUser was called outside the routes that require sign-in");
  return user;
}
