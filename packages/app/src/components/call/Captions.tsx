import { useValue } from "@legendapp/state/react";
import { Text, useReducedMotion } from "@neerbhoomi/ui";
import { memo, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Call } from "../../services/call/call";
import { groupExchanges } from "../../services/call/captions";
import type { Caption } from "../../services/call/callState";
import { findEmergencyKind } from "../../services/emergency/firstAid";
import { Answer } from "../conversations/Answer";
import { PastAdviceNotice } from "../conversations/PastAdviceNotice";
import { QuestionBubble } from "../conversations/QuestionBubble";
import { TextChatNotice } from "./CallNotices";

/** Earlier ones are in the transcript. */
const MAX_EXCHANGES = 20;

/** The latest exchange fills the view from its top, so that an answer is read from its start. */
export function Captions({ call }: { call: Call }) {
  const captions = useValue(call.state$.captions);
  const pendingQuestion = useValue(call.state$.pendingQuestion);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const latestLayout = useRef({ y: 0, height: 0 });
  const [viewHeight, setViewHeight] = useState(0);

  // An answer that is taller than the view moves up as it is spoken, except an emergency card.
  useEffect(
    () =>
      call.state$.playingSentence.onChange(({ value: sentence }) => {
        const answer = call.state$.captions.peek().at(-1);
        if (!answer || sentence?.turnId !== answer.id || findEmergencyKind(answer.cards)) return;
        const sentenceOffset = answer.text.indexOf(sentence.text);
        if (sentenceOffset <= 0) return;
        const progress = sentenceOffset / (answer.text.length - sentence.text.length);
        const { y, height } = latestLayout.current;
        scrollViewRef.current?.scrollTo({
          y: y + (height - viewHeight) * progress,
          animated: !isMotionReduced,
        });
      }),
    [call, viewHeight, isMotionReduced],
  );

  const exchanges = groupExchanges(captions).map((exchange) => ({
    key: exchange[0]?.id,
    content: exchange.map((caption) => (
      <CaptionView key={caption.id} call={call} caption={caption} />
    )),
  }));
  if (pendingQuestion) {
    exchanges.push({
      key: "pending",
      content: [<PendingQuestion key="pending" call={call} text={pendingQuestion} />],
    });
  }
  const latest = exchanges.at(-1);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
    >
      {exchanges.slice(-MAX_EXCHANGES).map((exchange) => (
        <View
          key={exchange.key}
          style={styles.exchange(exchange === latest ? viewHeight : 0)}
          onLayout={({ nativeEvent }) => {
            if (exchange !== latest) return;
            latestLayout.current = nativeEvent.layout;
            scrollViewRef.current?.scrollTo({
              y: nativeEvent.layout.y,
              animated: !isMotionReduced,
            });
          }}
        >
          {exchange === latest && <TextChatNotice call={call} />}
          {exchange.content}
        </View>
      ))}
    </ScrollView>
  );
}

function PendingQuestion({ call, text }: { call: Call; text: string }) {
  const { t } = useTranslation("call");
  const isDelivered = useValue(call.state$.isQuestionDelivered);
  return (
    <View style={styles.pending}>
      <QuestionBubble text={text} />
      {!isDelivered && (
        <Text variant="callout" color="textSecondary">
          {t("sending")}
        </Text>
      )}
    </View>
  );
}

const CaptionView = memo(function CaptionView({ call, caption }: { call: Call; caption: Caption }) {
  const { id, role, text } = caption;
  const spokenLength = useValue(() => {
    const sentence = call.state$.playingSentence.get();
    return sentence?.turnId === id
      ? text.indexOf(sentence.text) + sentence.text.length
      : text.length;
  });
  if (role === "user") {
    return (
      <>
        {caption.at && <PastAdviceNotice at={caption.at} />}
        <QuestionBubble text={text} />
      </>
    );
  }
  const unspokenText = text.slice(spokenLength);
  return (
    <Answer turn={caption} onReply={call.sendQuestion}>
      <Text variant="heading" maxFontSizeMultiplier={1} weight="regular" style={styles.answer}>
        {text.slice(0, spokenLength)}
        {unspokenText ? <Text color="textSecondary">{unspokenText}</Text> : null}
      </Text>
    </Answer>
  );
});

const styles = StyleSheet.create((theme) => ({
  exchange: (minHeight: number) => ({
    minHeight,
    gap: theme.spacing.gap,
    paddingVertical: 8,
    paddingHorizontal: theme.spacing.screen,
  }),
  pending: { alignItems: "flex-end", gap: 4 },
  answer: { paddingHorizontal: 4 },
}));
