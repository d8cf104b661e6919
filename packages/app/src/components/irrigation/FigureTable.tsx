import { Card, Grid, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/field";
import { listFigures } from "../../services/irrigation/planDetails";
import type { PlanView } from "../../services/irrigation/planView";
import { CardHeading } from "./CardHeading";

export function FigureTable({ field, view }: { field: Field; view: PlanView }) {
  const { t } = useTranslation("irrigation");
  const translateFarm = useTranslation("farm").t;
  const format = useFormatters();
  const { isEstimate, weatherFetchedAt } = view.advice;

  return (
    <Card>
      <CardHeading
        title={t(isEstimate ? "figures.estimateTitle" : "figures.title")}
        detail={
          weatherFetchedAt
            ? translateFarm("weatherAge", { age: format.formatAge(weatherFetchedAt) })
            : undefined
        }
      />
      <Grid columnCount={2}>
        {listFigures({ ...view, field, t, format }).map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Text weight="semibold">{value}</Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </View>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  figure: { paddingTop: 7, borderTopWidth: 1, borderTopColor: theme.colors.border },
}));
