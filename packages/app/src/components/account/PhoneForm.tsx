import { Button, Notice, TextField } from "@neerbhoomi/ui";
import { useMutation } from "@tanstack/react-query";
import { getCalendars, getLocales } from "expo-localization";
import { useFormik } from "formik";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useCodeErrorMessage } from "../../hooks/account/useCodeErrorMessage";
import { usePublicApi } from "../../hooks/account/usePublicApi";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePlatform } from "../../hooks/usePlatform";
import { hasErrorCode, requestCode, type CodeStatus } from "../../services/account/oneTimeCodes";
import { detectCountry, parsePhone } from "../../services/account/phoneNumbers";
import { CountryPicker } from "./CountryPicker";

interface PhoneFormProps {
  onCodeSent: (phone: string, status: CodeStatus) => void;
}

export function PhoneForm({ onCodeSent }: PhoneFormProps) {
  const { t } = useTranslation(["account", "common"]);
  const { simNumber } = usePlatform();
  const api = usePublicApi();
  const isOnline = useIsOnline();
  const getErrorMessage = useCodeErrorMessage();
  const sending = useMutation({
    mutationFn: (phone: string) =>
      requestCode(() => api.request("POST /auth/code", { body: { phone } })),
    onSuccess: (status, phone) => onCodeSent(phone, status),
  });
  const form = useFormik({
    initialValues: {
      text: "",
      country: detectCountry(getCalendars()[0].timeZone, getLocales()[0].regionCode),
    },
    onSubmit: async ({ text, country }) => {
      const phone = parsePhone(text, country);
      if (phone && isOnline && !sending.isPending) sending.mutate(phone.number);
    },
  });
  const { text, country } = form.values;

  /** The calling code of a pasted or autofilled number moves to the country picker. */
  function changeText(newText: string) {
    const phone = newText.includes("+") ? parsePhone(newText, country) : null;
    if (sending.isError) sending.reset();
    void form.setValues(
      phone?.country
        ? { text: phone.nationalNumber, country: phone.country }
        : { text: newText, country },
    );
  }

  const prefillNumber = useEffectEvent((simPhone: string | null) => {
    if (simPhone && text === "") changeText(parsePhone(simPhone, country)?.number ?? simPhone);
  });
  useEffect(() => {
    void simNumber.requestNumber().then((simPhone) => prefillNumber(simPhone));
  }, [simNumber]);

  const isRefused = hasErrorCode(sending.error, "invalid_phone", "phone_not_mobile");
  const isInvalid = isRefused || (form.submitCount > 0 && !parsePhone(text, country));
  const invalidMessage = isRefused ? getErrorMessage(sending.error) : t("errors.invalid_phone");
  const canRetry =
    sending.isError && !isRefused && !hasErrorCode(sending.error, "too_many_requests");
  const idleLabel = t(canRetry ? "common:actions.retry" : "signIn.sendCode");
  return (
    <>
      <TextField
        label={t("signIn.phone")}
        placeholder={country === "IN" ? t("signIn.indianPlaceholder") : undefined}
        error={isInvalid ? invalidMessage : null}
        leading={
          <CountryPicker
            value={country}
            onChange={(newCountry) => form.setFieldValue("country", newCountry)}
          />
        }
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        maxLength={24}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={form.submitForm}
      />
      {!isOnline && (
        <Notice icon="cloud-offline-outline" message={t("common:query.offlineTitle")} />
      )}
      {isOnline && sending.isError && !isInvalid && (
        <Notice tone="warning" message={getErrorMessage(sending.error)} />
      )}
      <Button
        label={sending.isPending ? t("signIn.sending") : idleLabel}
        isLoading={sending.isPending}
        isDisabled={!isOnline}
        onPress={form.submitForm}
      />
    </>
  );
}
