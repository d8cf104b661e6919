import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

/**
 * While `isEnabled`, a back button or gesture calls `onExitAttempt` in place of leaving the screen.
 * Returns the function that lifts the guard.
 */
export function useExitGuard(isEnabled: boolean, onExitAttempt: () => void): () => void {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  usePreventRemove(isEnabled, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else onExitAttempt();
  });
  return () => {
    isExitAllowed.current = true;
  };
}
