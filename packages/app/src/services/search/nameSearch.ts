import { findMatchingWords, splitNormalizedWords } from "./words";

interface NamedItem {
  names: Record<string, string>;
  aliases: readonly string[];
}

/** All languages count, since the keyboard's often differs from the interface's. */
function listWords({ names, aliases }: NamedItem): string[] {
  return splitNormalizedWords([...Object.values(names), ...aliases].join(" "));
}

/** Returns the items with a name or alias that each word of `text` begins or misspells. */
export function searchByName<Item extends NamedItem>(
  items: readonly Item[],
  text: string,
): readonly Item[] {
  return splitNormalizedWords(text).reduce((candidates, searchWord) => {
    const matches = findMatchingWords(searchWord, candidates.flatMap(listWords));
    return candidates.filter((item) => listWords(item).some((word) => matches.has(word)));
  }, items);
}
