import type { Schemas } from "@neerbhoomi/api";
import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import type { Field } from "../../services/fields/field";
import { isAwaitingScenes } from "../../services/satellite/scenes";
import { useApiQuery } from "../api/useApiQuery";

type SceneList = Schemas["SatelliteSceneList"];

const POLL_INTERVAL_MS = 5_000;

/** Returns the newest scenes of the field's active season, and polls while some are pending. */
export function useScenes(field: Field): UseQueryResult<SceneList> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useApiQuery(
    "GET /fields/{fieldId}/scenes",
    { path: { fieldId: field.id } },
    {
      enabled: field.isOnServer,
      refetchInterval: ({ state }) =>
        isFocused && state.data && isAwaitingScenes(field, state.data.passes)
          ? POLL_INTERVAL_MS
          : false,
    },
  );

  // A new scene changes the guidance, the insight, the plan and the field's card.
  const statuses = query.data?.passes.map((pass) => pass.status).join();
  const previousStatuses = useRef(statuses);
  useEffect(() => {
    if (previousStatuses.current !== undefined && previousStatuses.current !== statuses)
      void queryClient.invalidateQueries();
    previousStatuses.current = statuses;
  }, [statuses, queryClient]);

  return query;
}
