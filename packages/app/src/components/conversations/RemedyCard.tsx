import type { Schemas } from "@neerbhoomi/api";
import { Badge, Button, Card, Icon, Sheet, Text, Touchable } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useApiQuery } from "../../hooks/api/useApiQuery";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import { useOperationActions } from "../../hooks/operations/useOperationActions";
import { useProducts } from "../../hooks/operations/useProducts";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { findProduct, getWaitingDays } from "../../services/operations/operation";
import { EMPTY_PAGE } from "../../services/queue/listUpdates";
import { isFieldEmpty } from "../../services/seasons/season";
import { AnswerCardSheet } from "./AnswerCardSheet";

type Remedy = Schemas["RemedyDetails"];

export function RemedyCard({ card, remedy }: { card: Schemas["AnswerCard"]; remedy: Remedy }) {
  const { t } = useTranslation("conversations");
  const [openSheet, setOpenSheet] = useState<"details" | "shop">();
  const field = useSelectedField().query.data?.find(({ id }) => id === remedy.fieldId);
  const today = useToday(field?.timeZone);
  const sprayTime = remedy.adviceDate === today ? remedy.sprayTime : null;
  const figures = [remedy.tankDose, remedy.tankCount, sprayTime].filter((item) => item !== null);
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Card>
      <Touchable onPress={() => setOpenSheet("details")} style={styles.header}>
        <View style={styles.titles}>
          <Text weight="semibold">{remedy.productName}</Text>
          {remedy.registration ? (
            <Badge icon="shield-checkmark" tone="primary" label={remedy.registration} />
          ) : null}
        </View>
        <Icon name="chevron-forward" size={20} color="textSecondary" />
      </Touchable>
      <View style={styles.figures}>
        {figures.map(({ label, text }) => (
          <View key={label} accessible style={styles.figure}>
            <View style={styles.value}>
              <Text variant="heading">{text}</Text>
            </View>
            <Text variant="callout" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {remedy.precaution ? (
        <View style={styles.precaution}>
          <Icon name="hand-left" size={20} color="warning" />
          <Text variant="callout" color="textSecondary" style={styles.precautionText}>
            {remedy.precaution}
          </Text>
        </View>
      ) : null}
      <View style={styles.actions}>
        {field && !isFieldEmpty(field) && field.activeSeason.id === remedy.seasonId && (
          <SprayedButton field={field} productCode={remedy.productCode} />
        )}
        <Button
          label={t("remedy.showShop")}
          variant="secondary"
          size="compact"
          style={styles.action}
          onPress={() => setOpenSheet("shop")}
        />
      </View>
      <AnswerCardSheet card={card} isOpen={openSheet === "details"} onClose={closeSheet} />
      <Sheet isOpen={openSheet === "shop"} onClose={closeSheet} title={t("remedy.shopTitle")}>
        <Card>
          <Text selectable variant="title">
            {remedy.packName}
          </Text>
          {remedy.productName !== remedy.packName && <Text>{remedy.productName}</Text>}
          {remedy.totalAmount ? (
            <Text variant="heading" color="primary">
              {remedy.totalAmount}
            </Text>
          ) : null}
          <Text color="textSecondary">{card.title}</Text>
        </Card>
        <Text color="textSecondary">{t("remedy.shopHint")}</Text>
      </Sheet>
    </Card>
  );
}

function SprayedButton({ field, productCode }: { field: Field; productCode: string }) {
  const { t } = useTranslation("conversations");
  const date = useToday(field.timeZone);
  const { addOperations } = useOperationActions(field.id);
  const spray = { date, kind: "spray", productCode } as const;
  // The server would fill it in, but the warning against a harvest must be right offline too.
  const waitingDays = getWaitingDays(
    findProduct(useProducts(), spray),
    field.activeSeason.cropCode,
  );
  const { data } = useApiQuery(
    "GET /fields/{fieldId}/operations",
    { path: { fieldId: field.id } },
    { fallbackData: EMPTY_PAGE },
  );
  const isRecorded = data?.items.some(
    (item) => item.kind === "spray" && item.date === date && item.productCode === productCode,
  );
  if (isRecorded) {
    return (
      <View style={styles.recorded}>
        <Badge icon="checkmark" tone="primary" label={t("remedy.recorded")} />
      </View>
    );
  }
  return (
    <Button
      label={t("remedy.sprayed")}
      size="compact"
      style={styles.action}
      onPress={() => addOperations([{ ...spray, waitingDays }])}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  titles: { flex: 1, gap: 4 },
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 8 },
  figure: { flexGrow: 1, maxWidth: "100%" },
  // The line height of Devanagari, so that values in any script share a baseline.
  value: { minHeight: 33, justifyContent: "center" },
  precaution: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  precautionText: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 4 },
  recorded: { justifyContent: "center" },
  action: { flexGrow: 1 },
}));
