import { Button } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import type { LocationFailure } from "../../hooks/drawing/useCurrentPosition";
import { useOpenSettings } from "../../hooks/useOpenSettings";
import { PanelHeading } from "./PanelHeading";

interface LocationFailurePanelProps {
  failure: LocationFailure;
  onRetry: () => void;
  /** Continues without the phone's position. */
  alternative: { label: string; onPress: () => void };
}

export function LocationFailurePanel({ failure, onRetry, alternative }: LocationFailurePanelProps) {
  const { t } = useTranslation(["drawing", "common"]);
  const openSettings = useOpenSettings(onRetry);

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
