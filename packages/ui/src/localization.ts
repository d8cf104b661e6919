import { createContext, use } from "react";

/** The words and date formats of the primitives, in the interface language. */
interface UiLocalization {
  labels: Record<
    | "back"
    | "close"
    | "cancel"
    | "clear"
    | "undo"
    | "increase"
    | "decrease"
    | "previousMonth"
    | "nextMonth"
    | "chooseDate",
    string
  >;
  formatDate: (date: string, style: "withYear" | "weekday" | "monthAndYear") => string;
}

export const UiLocalizationContext = createContext<UiLocalization | null>(null);

export function useUiLocalization(): UiLocalization {
  const localization = use(UiLocalizationContext);
  if (!localization) throw new Error("useUiLocalization requires a UiLocalizationContext provider");
  return localization;
}
