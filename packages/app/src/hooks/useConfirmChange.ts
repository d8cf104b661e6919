import { playHaptic, useToast } from "@neerbhoomi/ui";

export function useConfirmChange(): (message: string, onUndo?: () => void) => void {
  const showToast = useToast();
  return (message, onUndo) => {
    playHaptic("success");
    showToast({ message, onUndo });
  };
}
