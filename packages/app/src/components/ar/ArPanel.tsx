import { ListGroup, ListRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import type { ArAccess } from "../../hooks/ar/useArAccess";
import { useGoBack } from "../../hooks/useGoBack";
import type { Field } from "../../services/fields/field";
import type { PoseStore } from "../../state/ar/poseStore";
import { LocationFailurePanel } from "../drawing/LocationFailurePanel";
import { PanelHeading } from "../drawing/PanelHeading";
import { CalibrationCard } from "./CalibrationCard";
import { FallbackNotice, ImageCaption, WeakSignalNotice } from "./WalkNotices";
import { WalkStatus } from "./WalkStatus";

interface ArPanelProps {
  field: Field;
  pose: PoseStore;
  access: ArAccess | null;
  onRequestAccess: () => void;
}

/** The content of the panel below the camera or the map. */
export function ArPanel({ field, pose, access, onRequestAccess }: ArPanelProps) {
  const { t } = useTranslation("ar");
  const goBack = useGoBack();

  if (!access) {
    return (
      <>
        <PanelHeading title={t("permissions.title")} message={t("permissions.message")} />
        <ListGroup>
          {(["location", "camera"] as const).map((name) => (
            <ListRow
              key={name}
              icon={name}
              tone="primary"
              title={t(`permissions.${name}.title`)}
              subtitle={t(`permissions.${name}.reason`)}
            />
          ))}
        </ListGroup>
      </>
    );
  }
  if (access.location !== "granted") {
    return (
      <LocationFailurePanel
        failure={access.location}
        onRetry={onRequestAccess}
        alternative={{ label: t("permissions.skip"), onPress: goBack }}
      />
    );
  }
  return (
    <>
      <WalkStatus field={field} pose={pose} />
      <WeakSignalNotice pose={pose} />
      <CalibrationCard pose={pose} />
      <FallbackNotice access={access} onRetry={onRequestAccess} />
      <ImageCaption field={field} />
    </>
  );
}
