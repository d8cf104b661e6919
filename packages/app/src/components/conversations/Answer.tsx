import type { Schemas } from "@neerbhoomi/api";
import { Badge } from "@neerbhoomi/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AnswerCard } from "./AnswerCard";

interface AnswerProps {
  turn: Schemas["CallTurn"];
  /** The answer's text. */
  children: ReactNode;
}

export function Answer({ turn, children }: AnswerProps) {
  const { t } = useTranslation("conversations");
  return (
    <View style={styles.answer}>
      {children}
      {turn.isInterrupted && turn.intent !== "greeting" && (
        <Badge icon="hand-left" label={t("transcript.interrupted")} />
      )}
      {turn.cards.map((card, index) => (
        <AnswerCard key={index} card={card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 8 },
});
