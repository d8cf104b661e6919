import { ListGroup, SwitchRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import type { NeighbourRain } from "../../hooks/farm/useNeighbourRain";

export function NeighbourRainSwitch({ neighbours, isShared, setIsShared }: NeighbourRain) {
  const { t } = useTranslation("farm");
  if (neighbours.length === 0) return null;
  return (
    <ListGroup>
      <SwitchRow
        title={t("neighbourRain")}
        subtitle={neighbours.map(({ name }) => name).join(", ")}
        value={isShared}
        onChange={setIsShared}
      />
    </ListGroup>
  );
}
