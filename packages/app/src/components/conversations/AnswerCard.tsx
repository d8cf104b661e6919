import type { Schemas } from "@neerbhoomi/api";
import { Button, Card, ListGroup, ListRow, Sheet, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useOpenCardTarget } from "../../hooks/conversations/useOpenCardTarget";
import { CARD_APPEARANCES } from "../../services/conversations/topics";

/** Opens its details if it has any, and otherwise its screen. */
export function AnswerCard({ card }: { card: Schemas["AnswerCard"] }) {
  const { t } = useTranslation("conversations");
  const openCardTarget = useOpenCardTarget();
  const [isOpen, setIsOpen] = useState(false);
  const { kind, title, subtitle, rows, source, target } = card;

  const openTarget = target
    ? () => {
        setIsOpen(false);
        openCardTarget(target);
      }
    : undefined;
  const sourceLine = source ? (
    <Text variant="caption" color="textSecondary" style={styles.source}>
      {source}
    </Text>
  ) : null;

  return (
    <View style={styles.card}>
      <Card isPadded={false}>
        <ListRow
          {...CARD_APPEARANCES[kind]}
          title={title}
          subtitle={subtitle ?? undefined}
          onPress={rows.length > 0 ? () => setIsOpen(true) : openTarget}
        />
      </Card>
      {rows.length === 0 && sourceLine}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        footer={
          target &&
          openTarget && (
            <Button
              label={t(`card.open.${target.screen}`, { phone: target.phone })}
              onPress={openTarget}
            />
          )
        }
      >
        {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
        <ListGroup>
          {rows.map(({ label, text }, index) => (
            <View key={index} style={styles.row}>
              {label ? (
                <Text variant="callout" weight="medium" color="textSecondary">
                  {label}
                </Text>
              ) : null}
              <Text selectable>{text}</Text>
            </View>
          ))}
        </ListGroup>
        {sourceLine}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  source: { paddingHorizontal: 4 },
  row: { paddingVertical: 12, paddingHorizontal: 16 },
});
