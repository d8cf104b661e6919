import type { RequestQueue } from "../../services/queue/requestQueue";
import { useSession } from "../session/useSession";

export function useQueue(): RequestQueue {
  return useSession().queue;
}
