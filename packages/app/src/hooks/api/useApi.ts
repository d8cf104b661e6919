import type { ApiClient } from "@neerbhoomi/api";
import { useSession } from "../session/useSession";

/** For requests that need an answer now. A change that can wait goes through `useQueue`. */
export function useApi(): ApiClient {
  return useSession().api;
}
