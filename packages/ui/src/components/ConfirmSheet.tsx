import type { ReactNode } from "react";
import { playHaptic } from "../haptics";
import { useUiLocalization } from "../localization";
import { Button } from "./Button";
import { Sheet, type SheetControlProps } from "./Sheet";
import { Text } from "./Text";

interface ConfirmSheetProps extends SheetControlProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet. */
  onConfirm: () => void;
  isDestructive?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { labels } = useUiLocalization();

  function confirmAction() {
    playHaptic(isDestructive ? "warning" : "success");
    onConfirm();
  }

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={confirmAction}
      />
      <Button
        label={cancelLabel ?? labels.cancel}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
