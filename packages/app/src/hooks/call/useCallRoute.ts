import { randomUUID } from "expo-crypto";
import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { findLanguage } from "../../i18n/languages";
import type { CallOptions } from "../../services/call/call";
import { hiddenCallParams$, isCallHidden$, type CallParams } from "../../state/call/callVisibility";
import { useSelectedField } from "../fields/useSelectedField";
import { useLanguage } from "../useLanguage";

export const OPENING_QUESTIONS = ["water", "urea", "rain", "health", "spray"] as const;

export function useOpenCall(): (params: CallParams) => void {
  const router = useRouter();
  return (params) => {
    if (!isCallHidden$.peek()) return router.navigate({ pathname: "/call", params });
    // A call that is already running must not get a second one on top of it.
    hiddenCallParams$.set(params);
    router.dismissTo("/call");
  };
}

interface CallRoute {
  options: CallOptions;
  getFieldName: (fieldId: string | undefined) => string | undefined;
  buildOptions: (params: CallParams) => CallOptions;
  replaceCall: (options: CallOptions) => void;
}

export function useCallRoute(): CallRoute {
  const { t } = useTranslation("call");
  const routeParams = useLocalSearchParams<CallParams>();
  const interfaceLanguage = useLanguage();
  const { query, field: selectedField } = useSelectedField();

  function buildOptions(params: CallParams): CallOptions {
    const field = query.data?.find(({ id }) => id === params.fieldId) ?? selectedField;
    const question = OPENING_QUESTIONS.find((key) => key === params.question);
    return {
      conversationId: params.conversationId ?? randomUUID(),
      language: findLanguage([params.language ?? null, interfaceLanguage]),
      fieldId: field?.isOnServer ? field.id : undefined,
      question: question && t(`questions.${question}`),
      isTextChat: params.input === "text",
    };
  }
  const [options, setOptions] = useState(() => buildOptions(routeParams));

  return {
    options,
    getFieldName: (fieldId) => query.data?.find(({ id }) => id === fieldId)?.name,
    buildOptions,
    replaceCall: setOptions,
  };
}
