import { useTranslation } from "react-i18next";
import { addCalendarDays } from "../../services/calendarDates";
import { findProduct, OPERATION_ICONS, type Operation } from "../../services/operations/operation";
import { useFormatters } from "../useFormatters";
import { useLanguage } from "../useLanguage";
import { useProducts } from "./useProducts";

/** Returns a function that gives the icon and the texts of an operation's row in a list. */
export function useDescribeOperation() {
  const { t } = useTranslation("operations");
  const { formatDate, formatNumber } = useFormatters();
  const language = useLanguage();
  const products = useProducts();

  return (operation: Operation) => {
    const { kind, date, amountKg, waitingDays } = operation;
    const details = [
      findProduct(products, operation)?.names[language],
      amountKg && t("kilograms", { value: formatNumber(amountKg, 1) }),
      waitingDays && t("harvestFrom", { date: formatDate(addCalendarDays(date, waitingDays)) }),
    ];
    return {
      icon: OPERATION_ICONS[kind],
      title: t(`kinds.${kind}`),
      detail: details.filter(Boolean).join(" · "),
    };
  };
}
