import type { RequestInput } from "@neerbhoomi/api";
import { useQueue } from "../queue/useQueue";

/** Returns the function that changes the profile. A change applies at once, offline too. */
export function useUpdateUser(): (changes: RequestInput<"PATCH /users/me">["body"]) => void {
  const queue = useQueue();
  return (changes) => void queue.enqueue("PATCH /users/me", { body: changes });
}
