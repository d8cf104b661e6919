import { Button } from "@neerbhoomi/ui";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import type { LocationFailure } from "../../hooks/drawing/useCurrentPosition";
import { PanelHeading } from "./PanelHeading";

interface LocationFailurePanelProps {
  failure: LocationFailure;
  onRetry: () => void;
  /** Continues without the phone's position. */
  alternative: { label: string; onPress: () => void };
}

export function LocationFailurePanel({ failure, onRetry, alternative }: LocationFailurePanelProps) {
  const { t } = useTranslation(["drawing", "common"]);
  // A permission request also takes the focus, so retrying on every return would loop.
  const hasOpenedSettings = useRef(false);

  const retryAfterSettings = useEffectEvent((isFocused: boolean) => {
    if (!isFocused || !hasOpenedSettings.current) return;
    hasOpenedSettings.current = false;
    onRetry();
  });
  useEffect(() => focusManager.subscribe((isFocused) => retryAfterSettings(isFocused)), []);

  function openSettings() {
    hasOpenedSettings.current = true;
    void Linking.openSettings();
  }

  return (
    <>
      <PanelHeading
        icon="location"
        color="warning"
        title={t(`location.${failure}.title`)}
        message={t(`location.${failure}.message`)}
      />
      {failure === "blocked" ? (
        <Button label={t("common:actions.openSettings")} onPress={openSettings} />
      ) : (
        <Button label={t("common:actions.retry")} onPress={onRetry} />
      )}
      <Button {...alternative} variant="secondary" />
    </>
  );
}
