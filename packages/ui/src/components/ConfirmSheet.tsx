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
  /** The caller closes the sheet, so that it can stay open while the action runs or fails. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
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
        isLoading={isLoading}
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
