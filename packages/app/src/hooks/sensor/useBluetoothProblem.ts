import type { ButtonAction, IconName } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import type { BluetoothProblem } from "../../state/sensor/syncStatus";
import { usePlatform } from "../usePlatform";

const ICONS: Record<BluetoothProblem, IconName> = {
  off: "bluetooth",
  locationOff: "location",
  unauthorized: "lock-closed",
  unsupported: "phone-portrait",
};

interface ProblemDescription {
  tone: "warning";
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** Returns a function whose result suits both a Notice and an EmptyState. */
export function useBluetoothProblem(): (problem: BluetoothProblem) => ProblemDescription {
  const { t } = useTranslation(["sensor", "common"]);
  const { bluetooth } = usePlatform();
  return (problem) => ({
    tone: "warning",
    icon: ICONS[problem],
    title: t(`bluetooth.${problem}.title`),
    message: t(`bluetooth.${problem}.message`),
    action:
      problem === "unsupported"
        ? undefined
        : {
            label: t("common:actions.openSettings"),
            onPress: () => bluetooth.openSettings(problem),
          },
  });
}
