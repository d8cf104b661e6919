import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../services/account/oneTimeCodes";
import { useErrorMessage } from "../useErrorMessage";
import { useFormatters } from "../useFormatters";

/** Returns the function that words an error of sending or checking a one-time code. */
export function useCodeErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation("account");
  const { formatDuration } = useFormatters();
  const getErrorMessage = useErrorMessage("account");
  return (error) => {
    if (!hasErrorCode(error, "too_many_requests")) return getErrorMessage(error);
    const waitMinutes = Math.ceil(Number(error.details.retryAfterSeconds) / 60);
    return t("code.waitLimit", { duration: formatDuration(waitMinutes) });
  };
}
