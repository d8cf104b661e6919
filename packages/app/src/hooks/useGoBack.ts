import { useRouter } from "expo-router";

/** Returns the function that goes back, or home from a screen that a link opened. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
