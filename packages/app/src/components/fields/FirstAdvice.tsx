import { ListGroup, ListRow, Skeleton, SwitchRow } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useAdviceStatus } from "../../hooks/irrigation/useAdviceStatus";
import { usePlanQuery } from "../../hooks/irrigation/usePlanQuery";
import { useNotificationAccess } from "../../hooks/notifications/useNotificationAccess";
import { useUpdateUser } from "../../hooks/session/useUpdateUser";
import { useUser } from "../../hooks/session/useUser";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { selectPlanView } from "../../services/irrigation/planView";
import { AdviceCard } from "../irrigation/AdviceCard";

/** Leads a field that has no image yet with its water advice, the pump and the reminder. */
export function FirstAdvice({ field }: { field: Field }) {
  // Decided once, so that an arriving image does not remove the advice while it is being read.
  const [isAwaitingImage] = useState(field.overview.cloudSituation === "pending");
  return isAwaitingImage && field.isOnServer ? <AdviceAndOffers field={field} /> : null;
}

function AdviceAndOffers({ field }: { field: Field }) {
  const { t } = useTranslation("fields");
  const router = useRouter();
  const today = useToday(field.timeZone);
  const isOnline = useIsOnline();
  const { data: plan, error } = usePlanQuery(field);
  const status = useAdviceStatus(field.id);
  const { wateringReminderEnabled } = useUser();
  const updateUser = useUpdateUser();
  const { access, requestAccess } = useNotificationAccess();
  const view = plan && selectPlanView(plan, field, today, status);
  if (!view) return isOnline && !error ? <Skeleton height={220} /> : null;

  const needsPump = !view.delivery.flowLitresPerHour && field.irrigationType !== "manual";

  function changeReminder(isEnabled: boolean) {
    updateUser({ wateringReminderEnabled: isEnabled });
    if (isEnabled && access === "refused") void Linking.openSettings();
    if (isEnabled && access === "unrequested") void requestAccess();
  }

  return (
    <>
      <AdviceCard field={field} view={view} />
      {field.irrigationType !== "rainfed" && (
        <ListGroup>
          {needsPump && (
            <ListRow
              icon="flash"
              tone="warning"
              title={t("firstAdvice.pump")}
              subtitle={t("firstAdvice.pumpHint")}
              onPress={() => router.push(`/field/${field.id}/pump`)}
            />
          )}
          <SwitchRow
            icon="notifications"
            tone="water"
            title={t("firstAdvice.reminder")}
            value={wateringReminderEnabled && access === "granted"}
            onChange={changeReminder}
          />
        </ListGroup>
      )}
    </>
  );
}
