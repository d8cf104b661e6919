import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

/** The offsets differ by more than the header shrinks, so that collapsing cannot undo itself. */
const COLLAPSE_OFFSET = 64;
const EXPAND_OFFSET = 8;

/** Returns `isCollapsed` for a TitleHeader, and the scroll handler of the content below it. */
export function useTitleCollapse() {
  const [isCollapsed, setIsCollapsed] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    if (offset > COLLAPSE_OFFSET) setIsCollapsed(true);
    if (offset < EXPAND_OFFSET) setIsCollapsed(false);
  }

  return { isCollapsed, handleScroll };
}
