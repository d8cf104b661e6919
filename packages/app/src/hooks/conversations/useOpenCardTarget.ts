import type { Schemas } from "@neerbhoomi/api";
import { useToast } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSelectedField } from "../fields/useSelectedField";
import { useDialer } from "../useDialer";

/** Returns the function that opens a card's screen on top of the call or transcript. */
export function useOpenCardTarget(): (target: Schemas["AnswerCardTarget"]) => void {
  const { t } = useTranslation("conversations");
  const router = useRouter();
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
