import { BackHeader, Icon, ListGroup, ListRow, Notice, Screen, SectionTitle } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { StepIntroduction } from "../../components/account/StepIntroduction";
import { VersionCard } from "../../components/updates/VersionCard";
import { useGoBack } from "../../hooks/useGoBack";

const SOURCES = [
  { name: "satellite", icon: "planet", url: "https://dataspace.copernicus.eu" },
  { name: "weather", icon: "partly-sunny", url: "https://open-meteo.com" },
  { name: "method", icon: "water", url: "https://www.fao.org/4/x0490e/x0490e00.htm" },
  { name: "crops", icon: "leaf", url: "https://icar.org.in" },
  { name: "prices", icon: "cash", url: "https://agmarknet.gov.in" },
  { name: "places", icon: "location", url: "https://www.geonames.org" },
  { name: "fonts", icon: "text", url: "https://github.com/EkType/Anek" },
] as const;

export function AboutScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const goBack = useGoBack();
  return (
    <Screen header={<BackHeader title={t("about.title")} onBack={goBack} />}>
      <StepIntroduction icon="water" title={t("common:appName")} message={t("about.tagline")} />
      <VersionCard />
      <Notice title={t("about.disclaimer.title")} message={t("about.disclaimer.message")} />
      <SectionTitle>{t("about.sourcesTitle")}</SectionTitle>
      <ListGroup>
        {SOURCES.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="primary"
            title={t(`about.sources.${name}.title`)}
            subtitle={t(`about.sources.${name}.credit`)}
            trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
