import {
  BackHeader,
  Button,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SectionTitle,
} from "@neerbhoomi/ui";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useGoBack } from "../../hooks/useGoBack";
import { useLanguage } from "../../hooks/useLanguage";
import { usePlatform } from "../../hooks/usePlatform";

const SECTIONS = [
  {
    name: "stored",
    tone: "primary",
    items: [
      { name: "profile", icon: "person" },
      { name: "fields", icon: "leaf" },
      { name: "records", icon: "create" },
      { name: "conversations", icon: "chatbubbles" },
      { name: "sessions", icon: "key" },
      { name: "phone", icon: "phone-portrait" },
    ],
  },
  {
    name: "neverStored",
    tone: "neutral",
    items: [
      { name: "voice", icon: "mic-off" },
      { name: "camera", icon: "videocam-off" },
    ],
  },
  {
    name: "shared",
    tone: "neutral",
    items: [
      { name: "area", icon: "partly-sunny" },
      { name: "map", icon: "map" },
      { name: "messages", icon: "notifications" },
      { name: "crashes", icon: "construct" },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation("settings");
  const goBack = useGoBack();
  const language = useLanguage();
  const { apiUrl } = usePlatform().config;
  return (
    <Screen header={<BackHeader title={t("privacy.title")} onBack={goBack} />}>
      {SECTIONS.map((section) => (
        <Fragment key={section.name}>
          <SectionTitle>{t(`privacy.sections.${section.name}`)}</SectionTitle>
          <ListGroup>
            {section.items.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                tone={section.tone}
                title={t(`privacy.items.${name}.title`)}
                subtitle={t(`privacy.items.${name}.description`)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <Notice tone="primary" icon="shield-checkmark" message={t("privacy.control")} />
      <Button
        label={t("privacy.policy")}
        icon="open-outline"
        variant="secondary"
        onPress={() => void Linking.openURL(`${apiUrl}/privacy?language=${language}`)}
      />
    </Screen>
  );
}
