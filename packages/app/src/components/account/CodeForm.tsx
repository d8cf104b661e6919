import { ApiError } from "@neerbhoomi/api";
import { Button, FormField, Notice, playHaptic, useToast } from "@neerbhoomi/ui";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCodeErrorMessage } from "../../hooks/account/useCodeErrorMessage";
import { hasErrorCode, requestCode, type CodeStatus } from "../../services/account/oneTimeCodes";
import type { SmsCodeService } from "../../services/platform/smsCode";
import { CodeInput } from "./CodeInput";
import { ResendButton } from "./ResendButton";

interface CodeFormProps {
  /** What `requestCode` returned for the first code. */
  initialStatus: CodeStatus;
  sendCode: () => Promise<unknown>;
  verifyCode: (code: string) => Promise<unknown>;
  /** Omitted where typing the code is the confirmation, as for deleting the account. */
  smsCode?: SmsCodeService;
}

/** Takes a one-time code, checks it as soon as it is complete, and offers a new one. */
export function CodeForm({ initialStatus, sendCode, verifyCode, smsCode }: CodeFormProps) {
  const { t } = useTranslation(["account", "common"]);
  const showToast = useToast();
  const getErrorMessage = useCodeErrorMessage();
  const [{ resendAt, isLocked }, setStatus] = useState(initialStatus);
  const [refusalCount, setRefusalCount] = useState(0);

  const verification = useMutation({
    mutationFn: (code: string) => verifyCode(code),
    onSuccess: () => playHaptic("success"),
    onError: (error) => {
      playHaptic("error");
      if (isRefusal(error)) setRefusalCount((count) => count + 1);
    },
  });
  const resending = useMutation({
    mutationFn: () => requestCode(sendCode),
    onSuccess: (status) => {
      setStatus(status);
      verification.reset();
      if (!status.isLocked) showToast({ message: t("code.resent") });
    },
  });

  const error = isLocked
    ? new ApiError("code_locked", "the previous code is locked")
    : verification.error;
  const isRefused = isRefusal(error);
  const needsNewCode = hasErrorCode(error, "code_locked", "code_expired");
  return (
    <>
      <FormField label={t("code.label")} error={isRefused ? getErrorMessage(error) : null}>
        <CodeInput
          key={`${resendAt}-${refusalCount}`}
          label={t("code.label")}
          isInvalid={isRefused}
          isDisabled={needsNewCode}
          smsCode={smsCode}
          onComplete={verification.mutate}
        />
      </FormField>
      {verification.isPending && <Button label={t("code.checking")} isLoading onPress={() => {}} />}
      {verification.isError && !isRefused && (
        <>
          <Notice tone="warning" message={getErrorMessage(verification.error)} />
          <Button
            label={t("common:actions.retry")}
            onPress={() => verification.mutate(verification.variables)}
          />
        </>
      )}
      {resending.isError && <Notice tone="warning" message={getErrorMessage(resending.error)} />}
      {!verification.isPending && (
        <ResendButton
          key={resendAt}
          resendAt={resendAt}
          isPrimary={needsNewCode}
          isLoading={resending.isPending}
          onPress={resending.mutate}
        />
      )}
    </>
  );
}

function isRefusal(error: unknown): boolean {
  return hasErrorCode(error, "code_wrong", "code_locked", "code_expired");
}
