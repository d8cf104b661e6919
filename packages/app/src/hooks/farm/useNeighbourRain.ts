import { useState } from "react";
import { listNeighbours } from "../../services/farm/farmPlan";
import type { Field } from "../../services/fields/field";
import type { Rain } from "../../services/irrigation/types";
import { useFields } from "../fields/useFields";
import { useQueue } from "../queue/useQueue";

export interface NeighbourRain {
  neighbours: Field[];
  isShared: boolean;
  setIsShared: (isShared: boolean) => void;
  /** Does nothing unless `isShared`. Replaces only entries that equal `previousRainMm`. */
  copyRain: (rain: Rain, previousRainMm?: number) => void;
}

/** Lets a rain correction of `field` cover the fields around it. */
export function useNeighbourRain(field: Field, isSharedByDefault: boolean): NeighbourRain {
  const queue = useQueue();
  const neighbours = listNeighbours(useFields().data ?? [], field);
  const [choice, setIsShared] = useState<boolean>();
  const isShared = choice ?? isSharedByDefault;

  function copyRain({ date, rainMm }: Rain, previousRainMm?: number): void {
    for (const { id } of isShared ? neighbours : [])
      queue.enqueue("PUT /fields/{fieldId}/rain-corrections/{date}", {
        path: { fieldId: id, date },
        body: { rainMm, isCopy: true, previousRainMm },
      });
  }

  return { neighbours, isShared, setIsShared, copyRain };
}
