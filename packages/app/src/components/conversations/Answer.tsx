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
import { RemedyCard } from "./RemedyCard";
import { SymptomChoices } from "./SymptomChoices";

interface AnswerProps {
  turn: Schemas["CallTurn"];
  /** The answer's text. */
  children: ReactNode;
  /** Sends the next turn of a live call. */
  onReply?: (text: string) => void;
}

export function Answer({ turn, children, onReply }: AnswerProps) {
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
  const symptomCards = turn.cards.filter((card) => card.symptom);
  const otherCards = turn.cards.filter((card) => !card.symptom);
  return (
    <View style={styles.answer}>
      {children}
      {turn.isInterrupted && turn.intent !== "greeting" && (
        <Badge icon="hand-left" label={t("transcript.interrupted")} />
      )}
      {symptomCards.length > 0 && <SymptomChoices cards={symptomCards} onReply={onReply} />}
      {otherCards.map((card, index) =>
        card.remedy ? (
          <RemedyCard key={index} card={card} remedy={card.remedy} />
        ) : (
          <AnswerCard key={index} card={card} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 8 },
  emergency: { gap: 12 },
});
