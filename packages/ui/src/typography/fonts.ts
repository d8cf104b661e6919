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
  "anek-latin-regular": AnekLatin_400Regular,
  "anek-latin-medium": AnekLatin_500Medium,
  "anek-latin-semibold": AnekLatin_600SemiBold,
  "anek-devanagari-regular": AnekDevanagari_400Regular,
  "anek-devanagari-medium": AnekDevanagari_500Medium,
  "anek-devanagari-semibold": AnekDevanagari_600SemiBold,
  "anek-tamil-regular": AnekTamil_400Regular,
  "anek-tamil-medium": AnekTamil_500Medium,
  "anek-tamil-semibold": AnekTamil_600SemiBold,
};

/** Returns true once text can be drawn. After a failed load, the system font is used. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({ ...textFonts, ...Ionicons.font });
  return isLoaded || error !== null;
}
