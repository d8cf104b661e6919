import { randomUUID } from "expo-crypto";
import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { findLanguage, type Language } from "../../i18n/languages";
import type { CallOptions } from "../../services/call/call";
import { isCallHidden$ } from "../../state/call/callVisibility";
import { useSelectedField } from "../fields/useSelectedField";
import { useLanguage } from "../useLanguage";

export const OPENING_QUESTIONS = ["water", "urea", "rain", "health", "spray"] as const;

type CallParams = {
  /** A key and not a text, so that a link cannot put words in the farmer's mouth. */
  question?: (typeof OPENING_QUESTIONS)[number];
  input?: "text";
  /** The conversation to continue, with its field and language. */
  conversationId?: string;
  fieldId?: string;
  language?: Language;
};

export function useOpenCall(): (params: CallParams) => void {
  const router = useRouter();
  // A call that is already running must not get a second one on top of it.
  return (params) =>
    isCallHidden$.peek()
      ? router.dismissTo("/call")
      : router.navigate({ pathname: "/call", params });
}

interface CallRoute {
  options: CallOptions;
  fieldName: string | undefined;
  /** Replaces `options` with those of another call in the same conversation. */
  callAgain: (changes: Partial<CallOptions>) => void;
}

export function useCallRoute(): CallRoute {
  const { t } = useTranslation("call");
  const params = useLocalSearchParams<CallParams>();
  const interfaceLanguage = useLanguage();
  const { query, field: selectedField } = useSelectedField();

  const [options, setOptions] = useState<CallOptions>(() => {
    const field = query.data?.find(({ id }) => id === params.fieldId) ?? selectedField;
    const question = OPENING_QUESTIONS.find((key) => key === params.question);
    return {
      conversationId: params.conversationId ?? randomUUID(),
      language: findLanguage([params.language ?? null, interfaceLanguage]),
      fieldId: field?.isOnServer ? field.id : undefined,
      question: question && t(`questions.${question}`),
      isTextChat: params.input === "text",
    };
  });

  return {
    options,
    fieldName: query.data?.find(({ id }) => id === options.fieldId)?.name,
    callAgain: (changes) => setOptions({ ...options, ...changes }),
  };
}
