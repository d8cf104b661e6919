import { ListGroup, ListRow } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSoilCheckAdvice } from "../../hooks/checks/useSoilCheckAdvice";
import type { Field } from "../../services/fields/field";
import { SoilCheckSheet } from "./SoilCheckSheet";

/** Asks for a hand test, only when its answer would change the advice. */
export function SoilCheckRequest({ field }: { field: Field }) {
  const { t } = useTranslation("insights");
  const reason = useSoilCheckAdvice(field)?.reason;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {reason && (
        <ListGroup>
          <ListRow
            icon="hand-left"
            tone="warning"
            title={t("soilCheck.action")}
            subtitle={t(`soilCheck.reasons.${reason}`)}
            onPress={() => setIsOpen(true)}
          />
        </ListGroup>
      )}
      <SoilCheckSheet field={field} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
