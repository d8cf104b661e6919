import type { Schemas } from "@neerbhoomi/api";
import { ListGroup, Sheet, Text } from "@neerbhoomi/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface AnswerCardSheetProps {
  card: Schemas["AnswerCard"];
  isOpen: boolean;
  onClose: () => void;
  footer?: ReactElement;
}

export function AnswerCardSheet({ card, isOpen, onClose, footer }: AnswerCardSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={card.title} footer={footer}>
      {card.subtitle ? <Text color="textSecondary">{card.subtitle}</Text> : null}
      <ListGroup>
        {card.rows.map(({ label, text }, index) => (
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
      <SourceLine source={card.source} />
    </Sheet>
  );
}

export function SourceLine({ source }: Pick<Schemas["AnswerCard"], "source">) {
  if (!source) return null;
  return (
    <Text variant="caption" color="textSecondary" style={styles.source}>
      {source}
    </Text>
  );
}

const styles = StyleSheet.create({
  source: { paddingHorizontal: 4 },
  row: { paddingVertical: 12, paddingHorizontal: 16 },
});
