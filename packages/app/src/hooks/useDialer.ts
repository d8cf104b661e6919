import { useToast } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

/** Returns a function that opens the dialler, or shows the number on a device without one. */
export function useDialer(): (phone: string) => void {
  const { t } = useTranslation("conversations");
  const showToast = useToast();
  return (phone) => {
    Linking.openURL(`tel:${phone}`).catch(() => showToast({ message: t("card.dial", { phone }) }));
  };
}
