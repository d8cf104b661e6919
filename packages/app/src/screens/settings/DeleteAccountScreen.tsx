import { BackHeader, Button, ListGroup, ListRow, Notice, Screen, useToast } from "@neerbhoomi/ui";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { CodeForm } from "../../components/account/CodeForm";
import { StepIntroduction } from "../../components/account/StepIntroduction";
import { useCodeErrorMessage } from "../../hooks/account/useCodeErrorMessage";
import { useApi } from "../../hooks/api/useApi";
import { useFields } from "../../hooks/fields/useFields";
import { useAuthentication } from "../../hooks/session/useSession";
import { useUser } from "../../hooks/session/useUser";
import { useGoBack } from "../../hooks/useGoBack";
import { useIsOnline } from "../../hooks/useIsOnline";
import { requestCode } from "../../services/account/oneTimeCodes";
import { formatPhone } from "../../services/account/phoneNumbers";

export function DeleteAccountScreen() {
  const { t } = useTranslation("settings");
  const api = useApi();
  const goBack = useGoBack();
  const showToast = useToast();
  const getErrorMessage = useCodeErrorMessage();
  const isOnline = useIsOnline();
  const { deleteAccount } = useAuthentication();
  const phone = formatPhone(useUser().phone);
  const fieldNames = useFields().data?.map(({ name }) => name);
  const sendCode = () => api.request("POST /users/me/deletion-code");
  const codeRequest = useMutation({ mutationFn: () => requestCode(sendCode) });

  async function confirmDeletion(code: string) {
    await deleteAccount(code);
    showToast({ message: t("deletion.done"), isAtTop: true });
  }

  if (codeRequest.isSuccess) {
    return (
      <Screen header={<BackHeader onBack={goBack} />}>
        <StepIntroduction
          icon="trash"
          tone="danger"
          title={t("deletion.codeTitle")}
          message={t("deletion.codeMessage", { phone })}
        />
        <CodeForm
          initialStatus={codeRequest.data}
          sendCode={sendCode}
          verifyCode={confirmDeletion}
        />
        <Button label={t("deletion.keep")} variant="text" onPress={goBack} />
      </Screen>
    );
  }

  const footer = (
    <>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t("deletion.offline")} />}
      {isOnline && codeRequest.isError && (
        <Notice tone="warning" message={getErrorMessage(codeRequest.error)} />
      )}
      <Button
        label={t("deletion.sendCode")}
        variant="danger"
        isLoading={codeRequest.isPending}
        isDisabled={!isOnline}
        onPress={codeRequest.mutate}
      />
    </>
  );
  return (
    <Screen header={<BackHeader onBack={goBack} />} footer={footer}>
      <StepIntroduction
        icon="trash"
        tone="danger"
        title={t("deletion.title")}
        message={t("deletion.message")}
      />
      <ListGroup>
        <ListRow icon="leaf" title={t("deletion.fields")} subtitle={fieldNames?.join(", ")} />
        <ListRow icon="water" title={t("deletion.records")} />
        <ListRow icon="chatbubbles" title={t("deletion.conversations")} />
        <ListRow icon="person" title={t("deletion.profile")} subtitle={phone} />
      </ListGroup>
      <Notice icon="document-text" message={t("deletion.reportHint")} />
    </Screen>
  );
}
