import { AnekDevanagari_400Regular } from "@expo-google-fonts/anek-devanagari/400Regular";
import { AnekDevanagari_500Medium } from "@expo-google-fonts/anek-devanagari/500Medium";
import { AnekDevanagari_600SemiBold } from "@expo-google-fonts/anek-devanagari/600SemiBold";
import { AnekLatin_400Regular } from "@expo-google-fonts/anek-latin/400Regular";
import { AnekLatin_500Medium } from "@expo-google-fonts/anek-latin/500Medium";
import { AnekLatin_600SemiBold } from "@expo-google-fonts/anek-latin/600SemiBold";
import { AnekTamil_400Regular } from "@expo-google-fonts/anek-tamil/400Regular";
import { AnekTamil_500Medium } from "@expo-google-fonts/anek-tamil/500Medium";
import { AnekTamil_600SemiBold } from "@expo-google-fonts/anek-tamil/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import type { FontStyle } from "./typeScale";

export const textFonts: Record<FontStyle["fontFamily"], number> = {
  "AnekLatin-Regular": AnekLatin_400Regular,
  "AnekLatin-Medium": AnekLatin_500Medium,
  "AnekLatin-SemiBold": AnekLatin_600SemiBold,
  "AnekDevanagari-Regular": AnekDevanagari_400Regular,
  "AnekDevanagari-Medium": AnekDevanagari_500Medium,
  "AnekDevanagari-SemiBold": AnekDevanagari_600SemiBold,
  "AnekTamil-Regular": AnekTamil_400Regular,
  "AnekTamil-Medium": AnekTamil_500Medium,
  "AnekTamil-SemiBold": AnekTamil_600SemiBold,
};

/**
 * Returns true once text can be drawn, which is in the first render if the build embeds every
 * font. After a failed load, the system font is used.
 */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({ ...textFonts, ...Ionicons.font });
  return isLoaded || error !== null;
}
