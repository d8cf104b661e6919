import { Card, Icon, ListRow } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Field } from "../../services/fields/field";
import type { Position } from "../../services/geometry/plane";
import { ZoneMap } from "../map/ZoneMap";
import { SensorPositionSheet } from "./SensorPositionSheet";

export function SensorPositionCard({
  field,
  position,
}: {
  field: Field;
  position: Position | null;
}) {
  const { t } = useTranslation("sensor");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = position ? "marked" : "unmarked";
  return (
    <>
      <Card isPadded={false} onPress={() => setIsSheetOpen(true)}>
        {position && (
          <ZoneMap
            boundary={field.boundary}
            zones={[]}
            label={field.name}
            height={170}
            marker={{ ...position, icon: "bluetooth" }}
          />
        )}
        <ListRow
          icon="location"
          tone={position ? "primary" : "water"}
          title={t(`position.${status}.title`)}
          subtitle={t(`position.${status}.message`)}
          trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        />
      </Card>
      <SensorPositionSheet
        field={field}
        savedPosition={position}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
