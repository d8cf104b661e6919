import { IconButton, useToast, type IconButtonVariant } from "@neerbhoomi/ui";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../hooks/useLanguage";
import { usePlatform } from "../hooks/usePlatform";
import { LANGUAGE_NAMES, type Language } from "../i18n/languages";

interface ReadAloudButtonProps {
  text: string;
  /** The language of `text`, by default the interface's. */
  language?: Language;
  variant?: IconButtonVariant;
}

export function ReadAloudButton({ text, language, variant = "tonal" }: ReadAloudButtonProps) {
  const { t } = useTranslation();
  const { speech } = usePlatform();
  const showToast = useToast();
  const interfaceLanguage = useLanguage();
  const spokenLanguage = language ?? interfaceLanguage;
  const isFocused = useIsFocused();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const ownsUtterance = useRef(false);

  // Advice that has changed or left the screen must not go on being read.
  useEffect(() => {
    return () => {
      if (ownsUtterance.current) speech.stop();
    };
  }, [speech, text, isFocused]);

  async function readText() {
    ownsUtterance.current = true;
    setIsSpeaking(true);
    await speech.speak(text, spokenLanguage).catch(() => {
      showToast({
        tone: "warning",
        message: t("readAloud.unavailable", { language: LANGUAGE_NAMES[spokenLanguage] }),
      });
    });
    ownsUtterance.current = false;
    setIsSpeaking(false);
  }

  if (isSpeaking)
    return (
      <IconButton icon="stop" label={t("readAloud.stop")} variant={variant} onPress={speech.stop} />
    );
  return (
    <IconButton
      icon="volume-high"
      label={t("readAloud.start")}
      variant={variant}
      onPress={readText}
    />
  );
}
