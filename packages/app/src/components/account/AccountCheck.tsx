import { Button, ConfirmSheet, Notice, TextField } from "@neerbhoomi/ui";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { AccountProof } from "../../hooks/account/useCodeVerification";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { hasErrorCode } from "../../services/account/oneTimeCodes";
import { StepIntroduction } from "./StepIntroduction";

const MAX_ANSWER_LENGTH = 100;

export type AccountQuestion = "place" | "name";

interface AccountCheckProps {
  question: AccountQuestion;
  submitProof: (proof: AccountProof) => Promise<void>;
  onRequestCode: () => void;
}

/** Asks whether a dormant account is the user's own, since its number may have been reassigned. */
export function AccountCheck({ question, submitProof, onRequestCode }: AccountCheckProps) {
  const { t } = useTranslation("account");
  const getErrorMessage = useErrorMessage("account");
  const [answer, setAnswer] = useState("");
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, error, isPending } = useMutation({
    mutationFn: (proof: AccountProof) => submitProof(proof),
  });
  const isWrong = hasErrorCode(error, "account_answer_wrong");
  const isLocked = hasErrorCode(error, "too_many_requests");
  const isExpired = hasErrorCode(error, "code_expired");
  const errorMessage = error && (isLocked ? t("check.locked") : getErrorMessage(error));
  const canSubmit = answer.trim() !== "" && !isLocked && !isExpired;

  function submitAnswer() {
    if (canSubmit && !isPending) mutate({ accountAnswer: answer });
  }

  function startNewAccount() {
    setIsConfirming(false);
    mutate({ startsNewAccount: true });
  }

  return (
    <>
      <StepIntroduction
        icon="shield-checkmark"
        title={t("check.title")}
        message={t("check.message")}
      />
      <TextField
        label={t(`check.${question}`)}
        error={isWrong ? errorMessage : null}
        autoCapitalize="words"
        enterKeyHint="done"
        maxLength={MAX_ANSWER_LENGTH}
        value={answer}
        onChangeText={setAnswer}
        onSubmitEditing={submitAnswer}
      />
      {errorMessage && !isWrong ? (
        <Notice
          tone="warning"
          message={errorMessage}
          action={isExpired ? { label: t("code.resend"), onPress: onRequestCode } : undefined}
        />
      ) : null}
      <Button
        label={t("check.open")}
        isLoading={isPending}
        isDisabled={!canSubmit}
        onPress={submitAnswer}
      />
      <Button label={t("check.startNew")} variant="text" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("check.startNewTitle")}
        message={t("check.startNewMessage")}
        confirmLabel={t("check.startNewConfirm")}
        onConfirm={startNewAccount}
      />
    </>
  );
}
