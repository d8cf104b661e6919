import { BackHeader, ListGroup, ListRow, Screen, SectionTitle, Sheet } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FirstAidSteps } from "../../components/emergency/FirstAidSteps";
import { HelplineCard } from "../../components/emergency/HelplineCard";
import { useGoBack } from "../../hooks/useGoBack";
import {
  EMERGENCY_KINDS,
  FIRST_AID,
  getEmergencyTone,
  type EmergencyKind,
} from "../../services/emergency/firstAid";

export function EmergencyScreen() {
  const { t } = useTranslation("emergency");
  const goBack = useGoBack();
  return (
    <Screen header={<BackHeader title={t("title")} onBack={goBack} />}>
      <HelplineCard helpline="ambulance" />
      <SectionTitle>{t("firstAid")}</SectionTitle>
      <ListGroup>
        {EMERGENCY_KINDS.map((kind) => (
          <EmergencyRow key={kind} kind={kind} />
        ))}
      </ListGroup>
    </Screen>
  );
}

function EmergencyRow({ kind }: { kind: EmergencyKind }) {
  const { t } = useTranslation("emergency");
  const [isOpen, setIsOpen] = useState(false);
  const { icon, helpline } = FIRST_AID[kind];
  const title = t(`kinds.${kind}`);
  return (
    <>
      <ListRow
        icon={icon}
        tone={getEmergencyTone(kind)}
        title={title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <HelplineCard helpline={helpline} />
        <FirstAidSteps kind={kind} />
      </Sheet>
    </>
  );
}
