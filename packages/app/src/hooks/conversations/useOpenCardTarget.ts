import type { Schemas } from "@neerbhoomi/api";
import { useToast } from "@neerbhoomi/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSelectedField } from "../fields/useSelectedField";
import { useDialer } from "../useDialer";

/** Returns the function that opens a card's screen on top of the call or transcript. */
export function useOpenCardTarget(): (target: Schemas["AnswerCardTarget"]) => void {
  const { t } = useTranslation("conversations");
  const router = useRouter();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const dialPhone = useDialer();
  const { query, selectField } = useSelectedField();

  return ({ screen, fieldId, conversationId, phone }) => {
    if (screen === "phone") {
      if (phone) dialPhone(phone);
      return;
    }
    // The tabs would otherwise show another field's advice.
    if (fieldId && query.data?.every(({ id }) => id !== fieldId)) {
      showToast({ tone: "warning", message: t("card.fieldDeleted") });
      return;
    }
    if (fieldId) selectField(fieldId);
    // The answer may have logged a watering.
    if (screen === "irrigation") void queryClient.invalidateQueries({ refetchType: "none" });
    const routes = {
      irrigation: "/",
      weather: "/weather",
      field: `/field/${fieldId}`,
      new_field: "/field/new",
      conversation: `/conversation/${conversationId}`,
    } as const;
    router.push(routes[screen]);
  };
}
