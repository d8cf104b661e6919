import type { Schemas } from "@neerbhoomi/api";
import { ListGroup, ListRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import {
  FIRST_AID,
  getEmergencyTone,
  STEP_ICONS,
  type EmergencyKind,
} from "../../services/emergency/firstAid";

interface FirstAidStepsProps {
  kind: EmergencyKind;
  language?: Schemas["Language"];
}

export function FirstAidSteps({ kind, language }: FirstAidStepsProps) {
  const { t } = useTranslation("emergency", { lng: language });
  return (
    <ListGroup>
      {FIRST_AID[kind].steps.map((step) => (
        <ListRow
          key={step}
          icon={STEP_ICONS[step]}
          tone={getEmergencyTone(kind)}
          title={t(`steps.${step}`)}
        />
      ))}
    </ListGroup>
  );
}
