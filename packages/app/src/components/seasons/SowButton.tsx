import { Button } from "@neerbhoomi/ui";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import type { Field } from "../../services/fields/field";
import { ChangeCropSheet } from "./ChangeCropSheet";

interface SowButtonProps extends Pick<ComponentProps<typeof Button>, "variant"> {
  field: Field;
}

/** Asks for the next crop of an empty field. */
export function SowButton({ field, variant }: SowButtonProps) {
  const { t } = useTranslation("seasons");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t("empty.sow")}
        icon="leaf"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ChangeCropSheet field={field} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
