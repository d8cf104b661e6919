import { useValue } from "@legendapp/state/react";
import { Chip, IconButton } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import type { Call } from "../../services/call/call";
import { ChipRow } from "./ChipRow";

/** The replies that the last answer offers, and in a voice call the way to the keyboard. */
export function Suggestions({ call, isVoiceCall }: { call: Call; isVoiceCall: boolean }) {
  const { t } = useTranslation("call");
  const { state$ } = call;
  const caption = useValue(() =>
    state$.pendingQuestion.get() ? null : state$.captions.get().at(-1),
  );
  return (
    <ChipRow key={caption?.id}>
      {isVoiceCall && (
        <IconButton icon="create-outline" label={t("typeQuestion")} onPress={call.switchToText} />
      )}
      {caption?.suggestions.map((text) => (
        <Chip key={text} label={text} onPress={() => call.sendQuestion(text)} />
      ))}
    </ChipRow>
  );
}
