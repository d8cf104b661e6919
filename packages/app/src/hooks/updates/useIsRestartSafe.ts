import { useNavigationState } from "expo-router/react-navigation";

/**
 * Returns whether only tabs and settings are open. Any other screen, also a covered one, can hold
 * a call, a walk or an unsaved form. Call it from a screen of the root stack.
 */
export function useIsRestartSafe(): boolean {
  return useNavigationState(({ routes }) =>
    routes.every(({ name }) => name === "(tabs)" || name.startsWith("settings/")),
  );
}
