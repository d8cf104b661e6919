import type { Schemas } from "@neerbhoomi/api";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "../api/useApiQuery";
import { useLanguage } from "../useLanguage";

export function useCloudGuidance(
  fieldId: string,
): UseQueryResult<Schemas["CloudGuidanceResponse"]> {
  return useApiQuery("GET /fields/{fieldId}/cloud-guidance", {
    path: { fieldId },
    query: { language: useLanguage() },
  });
}
