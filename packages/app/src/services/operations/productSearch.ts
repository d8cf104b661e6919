import { findMatchingWords, splitNormalizedWords } from "../conversations/words";
import type { Product } from "./operation";

function listWords({ names, aliases }: Product): string[] {
  return splitNormalizedWords([...Object.values(names), ...aliases].join(" "));
}

/** Returns the sprays whose ingredient or brand has every word of `text`, in any script. */
export function searchSprays(products: readonly Product[], text: string): Product[] {
  return splitNormalizedWords(text).reduce(
    (candidates, searchWord) => {
      const matches = findMatchingWords(searchWord, candidates.flatMap(listWords));
      return candidates.filter((product) => listWords(product).some((word) => matches.has(word)));
    },
    products.filter(({ kind }) => kind === "spray"),
  );
}
