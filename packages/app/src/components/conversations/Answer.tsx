import type { Schemas } from "@neerbhoomi/api";
import { Badge } from "@neerbhoomi/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { findEmergencyKind, FIRST_AID } from "../../services/emergency/firstAid";
import { FirstAidSteps } from "../emergency/FirstAidSteps";
import { HelplineCard } from "../emergency/HelplineCard";
import { AnswerCard } from "./AnswerCard";

interface AnswerProps {
  turn: Schemas["CallTurn"];
  /** The answer's text. */
  children: ReactNode;
}

export function Answer({ turn, children }: AnswerProps) {
  const { t } = useTranslation("conversations");
  const emergencyKind = findEmergencyKind(turn.cards);
  if (emergencyKind) {
    // The button that dials comes first, so that it is on the screen without scrolling.
    return (
      <View style={styles.emergency}>
        <HelplineCard helpline={FIRST_AID[emergencyKind].helpline} language={turn.language} />
        {emergencyKind !== "self_harm" && (
          <FirstAidSteps kind={emergencyKind} language={turn.language} />
        )}
        {children}
      </View>
    );
  }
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
  emergency: { gap: 12 },
});
