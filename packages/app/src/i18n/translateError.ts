import type { ErrorDescription } from "@neerbhoomi/api";
import type { i18n as I18n } from "i18next";

/** Words an ApiError or a queue item's error. Its `details` fill the message's placeholders. */
export function translateError(i18n: I18n, namespace: string, error: unknown): string {
  const { code = "unknown", details = {} } = (error ?? {}) as Partial<ErrorDescription>;
  const keys = [`${namespace}:errors.${code}`, `common:errors.${code}`];
  const key = keys.find((candidate) => i18n.exists(candidate)) ?? "common:errors.unknown";
  return i18n.t(key, { replace: details, defaultValue: key });
}
