import type { Schemas } from "@neerbhoomi/api";
import { Button, Notice, type IconName, type Tone } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useField } from "../../hooks/fields/useFields";
import { useSceneRetry } from "../../hooks/satellite/useSceneRetry";
import { useToday } from "../../hooks/useToday";
import { updateGuidance } from "../../services/satellite/imageAge";
import { ReadAloudButton } from "../ReadAloudButton";
import { GuidanceSteps } from "./GuidanceSteps";
import { ImageConfidence } from "./ImageConfidence";

const APPEARANCES: Record<Schemas["CloudSituation"], { icon: IconName; tone: Tone }> = {
  clear: { icon: "time", tone: "neutral" },
  partly_clouded: { icon: "partly-sunny", tone: "neutral" },
  unconfirmed_drop: { icon: "help-circle", tone: "warning" },
  clouded: { icon: "cloud", tone: "neutral" },
  never_clear: { icon: "cloud", tone: "neutral" },
  outdated: { icon: "time", tone: "neutral" },
  not_sown: { icon: "calendar", tone: "neutral" },
  pending: { icon: "time", tone: "neutral" },
  failed: { icon: "alert-circle", tone: "warning" },
};

interface CloudGuidanceCardProps {
  fieldId: string;
  guidance: Schemas["CloudGuidanceResponse"] | null | undefined;
  /** Highlights the zones to walk on the screen's map. */
  onSelectZones?: (zoneIds: number[] | null) => void;
}

/** Says what is known without a current image, and what to do. With one, it renders nothing. */
export function CloudGuidanceCard({ fieldId, guidance, onSelectZones }: CloudGuidanceCardProps) {
  const { t } = useTranslation(["satellite", "common"]);
  const { retryScenes, isRetrying } = useSceneRetry(fieldId);
  const [isExpanded, setIsExpanded] = useState(false);
  const today = useToday(useField(fieldId).data?.timeZone);
  if (!guidance) return null;

  const { situation, title, explanation, message, steps, walkZoneIds, imageAgeDays, confidence } =
    updateGuidance(guidance, today);
  // An image that was current when it was fetched grows old while the phone is offline.
  if (situation === "clear" && (confidence === "high" || confidence === "medium")) return null;

  function toggleSteps() {
    if (walkZoneIds.length > 0) onSelectZones?.(isExpanded ? null : walkZoneIds);
    setIsExpanded(!isExpanded);
  }

  return (
    <Notice {...APPEARANCES[situation]} title={title} message={isExpanded ? message : explanation}>
      {imageAgeDays !== null && <ImageConfidence ageDays={imageAgeDays} confidence={confidence} />}
      {situation === "failed" && (
        <Button
          label={t("common:actions.retry")}
          icon="refresh"
          size="compact"
          isLoading={isRetrying}
          onPress={retryScenes}
          style={styles.retryButton}
        />
      )}
      {steps.length > 0 && (
        <View style={styles.actions}>
          <Button
            label={t("guidance.steps")}
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            variant="secondary"
            size="compact"
            onPress={toggleSteps}
            style={styles.stepsButton}
          />
          <ReadAloudButton
            text={[`${title}.`, message, ...steps.map((step) => step.text)].join(" ")}
            language={guidance.language}
            variant="surface"
          />
        </View>
      )}
      {isExpanded && <GuidanceSteps fieldId={fieldId} steps={steps} />}
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: 8, marginTop: 6 },
  stepsButton: { flex: 1 },
  retryButton: { marginTop: 6 },
});
