import { useToast } from "@neerbhoomi/ui";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useApi } from "../api/useApi";
import { useErrorMessage } from "../useErrorMessage";

/** Asks the server to fetch a field's failed scenes again. */
export function useSceneRetry(fieldId: string): { retryScenes: () => void; isRetrying: boolean } {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.request("POST /fields/{fieldId}/scenes/retry", { path: { fieldId } }),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: (error) => showToast({ tone: "warning", message: getErrorMessage(error) }),
  });
  return { retryScenes: () => mutate(), isRetrying: isPending };
}
