import { ListRow, useToast } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

export function SupportRow({ contact }: { contact: string }) {
  const { t } = useTranslation("settings");
  const showToast = useToast();
  const isEmail = contact.includes("@");

  function openContact() {
    const url = isEmail ? `mailto:${contact}` : `tel:${contact.replaceAll(" ", "")}`;
    Linking.openURL(url).catch(() => showToast({ message: t("support.noApp", { contact }) }));
  }

  return (
    <ListRow
      icon={isEmail ? "mail" : "call"}
      tone="primary"
      title={t("support.title")}
      subtitle={contact}
      onPress={openContact}
    />
  );
}
