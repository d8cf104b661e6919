import { useTranslation } from "react-i18next";
import type { Namespace } from "../i18n";
import { translateError } from "../i18n/translateError";

/** Returns the function that words an error, from `errors.<code>` of `namespace` or of "common". */
export function useErrorMessage(namespace: Namespace = "common"): (error: unknown) => string {
  const { i18n } = useTranslation();
  return (error) => translateError(i18n, namespace, error);
}
