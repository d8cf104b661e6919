import { findMatchingWords, splitNormalizedWords } from "../conversations/words";
import type { Crop } from "./planting";

/** All languages count, since the keyboard's often differs from the interface's. */
function listCropWords({ names, aliases }: Crop): string[] {
  return splitNormalizedWords([...Object.values(names), ...aliases].join(" "));
}

/** Returns the crops with a name or alias that each word of `text` begins or misspells. */
export function searchCrops(crops: readonly Crop[], text: string): readonly Crop[] {
  return splitNormalizedWords(text).reduce((candidates, searchWord) => {
    const matches = findMatchingWords(searchWord, candidates.flatMap(listCropWords));
    return candidates.filter((crop) => listCropWords(crop).some((word) => matches.has(word)));
  }, crops);
}
