import type { Schemas } from "@neerbhoomi/api";
import { ChoiceGrid, ChoiceTile, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SymptomPicture } from "../pictures/SymptomPicture";
import { AnswerCardSheet } from "./AnswerCardSheet";

const PICTURE_SIZE = 104;

interface SymptomChoicesProps {
  cards: readonly Schemas["AnswerCard"][];
  /** Sends the chosen cause as the next turn. Without it, a picture opens its cause's details. */
  onReply?: (text: string) => void;
}

export function SymptomChoices({ cards, onReply }: SymptomChoicesProps) {
  const { t } = useTranslation("conversations");
  const [selectedCard, setSelectedCard] = useState<Schemas["AnswerCard"]>();
  const [isOpen, setIsOpen] = useState(false);

  function selectCard(card: Schemas["AnswerCard"]) {
    setSelectedCard(card);
    if (onReply) onReply(card.title);
    else setIsOpen(true);
  }

  return (
    <>
      <Text weight="semibold">{t("symptoms.question", { count: cards.length })}</Text>
      <ChoiceGrid columnCount={2}>
        {cards.map(
          (card) =>
            card.symptom && (
              <ChoiceTile
                key={card.title}
                label={card.symptom.label}
                picture={<SymptomPicture code={card.symptom.picture} size={PICTURE_SIZE} />}
                isSelected={card.title === selectedCard?.title && (isOpen || Boolean(onReply))}
                onPress={() => selectCard(card)}
              />
            ),
        )}
      </ChoiceGrid>
      {selectedCard && (
        <AnswerCardSheet card={selectedCard} isOpen={isOpen} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
