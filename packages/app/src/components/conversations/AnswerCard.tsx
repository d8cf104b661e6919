import type { Schemas } from "@neerbhoomi/api";
import { Button, Card, ListRow } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useOpenCardTarget } from "../../hooks/conversations/useOpenCardTarget";
import { CARD_APPEARANCES } from "../../services/conversations/topics";
import { AnswerCardSheet, SourceLine } from "./AnswerCardSheet";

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
      {rows.length === 0 && <SourceLine source={source} />}
      <AnswerCardSheet
        card={card}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          target && openTarget ? (
            <Button
              label={t(`card.open.${target.screen}`, { phone: target.phone })}
              onPress={openTarget}
            />
          ) : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
});
