import type { Schemas } from "@neerbhoomi/api";
import { Button } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

interface InspectionButtonProps {
  finding: Schemas["FieldFinding"];
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function InspectionButton({ finding, onPress, style }: InspectionButtonProps) {
  const { t } = useTranslation("insights");
  return (
    <Button
      label={t(finding.outcome ? "inspection.change" : "inspection.action")}
      icon={finding.outcome ? "create" : "walk"}
      variant={finding.outcome ? "secondary" : "primary"}
      onPress={onPress}
      style={style}
    />
  );
}
