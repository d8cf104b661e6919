import type { Schemas } from "@neerbhoomi/api";
import {
  BackHeader,
  ConfirmSheet,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Skeleton,
  useToast,
} from "@neerbhoomi/ui";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query/QueryView";
import { useApi } from "../../hooks/api/useApi";
import { useApiQuery } from "../../hooks/api/useApiQuery";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormatters } from "../../hooks/useFormatters";
import { useGoBack } from "../../hooks/useGoBack";
import { useIsOnline } from "../../hooks/useIsOnline";

export function PhonesScreen() {
  const { t } = useTranslation("account");
  const goBack = useGoBack();
  const query = useApiQuery("GET /users/me/sessions", undefined, { staleTime: 0 });
  return (
    <Screen
      header={<BackHeader title={t("phones.title")} onBack={goBack} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<Skeleton height={144} />}>
        {({ items }) => (
          <>
            <ListGroup>
              {items.map((session) => (
                <PhoneRow key={session.id} session={session} onChange={query.refetch} />
              ))}
            </ListGroup>
            <Notice message={t(items.length > 1 ? "phones.hint" : "phones.onlyThis")} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface PhoneRowProps {
  session: Schemas["UserSessionResponse"];
  onChange: () => unknown;
}

function PhoneRow({ session, onChange }: PhoneRowProps) {
  const { t } = useTranslation("account");
  const { formatAge } = useFormatters();
  const api = useApi();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = session.deviceName ?? t("phones.unnamed");
  // Not queued: the farmer has to know that a lost phone is signed out.
  const revocation = useMutation({
    mutationFn: () =>
      api.request("DELETE /users/me/sessions/{sessionId}", { path: { sessionId: session.id } }),
    onMutate: () => setIsConfirming(false),
    onSuccess: () => showToast({ message: t("phones.done", { name }) }),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: "danger" }),
    onSettled: () => onChange(),
  });

  if (session.isCurrent) {
    return (
      <ListRow
        icon="phone-portrait"
        tone="primary"
        title={t("phones.current")}
        subtitle={session.deviceName ?? undefined}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="phone-portrait"
        title={name}
        subtitle={t("phones.lastUsed", { age: formatAge(session.lastSeenAt) })}
        trailing={
          <IconButton
            icon="log-out"
            variant="muted"
            label={t("phones.signOutLabel", { name })}
            isDisabled={!isOnline || revocation.isPending}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={name}
        message={t("phones.signOutMessage")}
        confirmLabel={t("phones.signOut")}
        onConfirm={revocation.mutate}
      />
    </>
  );
}
