import { BackHeader, Badge, Icon, ListGroup, ListRow, Screen, SectionTitle } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { ZONE_CLASS_APPEARANCES } from "../../components/satellite/zoneClassAppearances";
import { MapExampleCard } from "../../components/settings/MapExampleCard";
import { useGoBack } from "../../hooks/useGoBack";
import { INDEX_NAMES } from "../../services/satellite/scenes";

const ZONE_CLASSES = ["healthy", "watch", "stressed", "small", "ripening"] as const;

export function HelpScreen() {
  const { t } = useTranslation(["settings", "satellite"]);
  const goBack = useGoBack();
  return (
    <Screen header={<BackHeader title={t("help.title")} onBack={goBack} />}>
      <MapExampleCard example="health" />
      <SectionTitle>{t("help.classesTitle")}</SectionTitle>
      <ListGroup>
        {ZONE_CLASSES.map((name) => (
          <ListRow
            key={name}
            leading={<Icon {...ZONE_CLASS_APPEARANCES[name]} />}
            title={t(`satellite:classes.${name}`)}
            subtitle={t(`help.classes.${name}`)}
          />
        ))}
      </ListGroup>
      <SectionTitle>{t("help.indicesTitle")}</SectionTitle>
      <ListGroup>
        {INDEX_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`satellite:indices.${name}.name`)}
            subtitle={t(`satellite:indices.${name}.meaning`)}
            trailing={<Badge label={name.toUpperCase()} />}
          />
        ))}
      </ListGroup>
      <MapExampleCard example="water" />
      <MapExampleCard example="cloud" />
    </Screen>
  );
}
