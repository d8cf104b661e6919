import { useQueryClient } from "@tanstack/react-query";
import { usePathname, useRouter } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useFields } from "../../hooks/fields/useFields";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import { useNotificationAccess } from "../../hooks/notifications/useNotificationAccess";
import { usePushRegistration } from "../../hooks/notifications/usePushRegistration";
import { useUser } from "../../hooks/session/useUser";
import { usePlatform } from "../../hooks/usePlatform";
import { findTapTarget } from "../../services/notifications/tapTarget";
import { isCallHidden$ } from "../../state/call/callVisibility";

/** Keeps notifications working for the signed-in account, whichever screen is open. */
export function NotificationTasks() {
  useChannelNames();
  usePushRegistration();
  useRequestAfterNewField();
  useTapNavigation();
  return null;
}

function useChannelNames(): void {
  const { t } = useTranslation(["notifications", "farm"]);
  const { notifications } = usePlatform();
  const weather = t("weather.title");
  const watering = t("watering.title");
  const pump = t("farm:timer.channel");
  useEffect(() => {
    void notifications.saveChannels({ weather, watering, pump });
  }, [notifications, weather, watering, pump]);
}

/** Saving a field is the first moment at which there is something to warn about. */
function useRequestAfterNewField(): void {
  const { weatherAlertsEnabled } = useUser();
  const { access, requestAccess } = useNotificationAccess();
  const fieldCount = useFields().data?.length;
  const previousCount = useRef(Infinity);

  const handleNewField = useEffectEvent(() => {
    if (weatherAlertsEnabled && access === "unrequested") void requestAccess();
  });
  useEffect(() => {
    if (fieldCount === undefined) return;
    if (fieldCount > previousCount.current) handleNewField();
    previousCount.current = fieldCount;
  }, [fieldCount]);
}

function useTapNavigation(): void {
  const { notifications } = usePlatform();
  const { selectField } = useSelectedField();
  const queryClient = useQueryClient();
  const router = useRouter();
  const pathname = usePathname();

  const openTarget = useEffectEvent((data: Record<string, unknown>) => {
    const target = findTapTarget(data);
    if (!target) return;
    selectField(target.fieldId);
    // The notification is newer than anything in the cache.
    void queryClient.invalidateQueries();
    // Dismissing the call screen would end the call.
    if (pathname === "/call" || isCallHidden$.peek()) router.push(target.route);
    else if (router.canDismiss()) router.dismissTo(target.route);
    else router.navigate(target.route);
  });
  useEffect(() => notifications.subscribeToTaps((data) => openTarget(data)), [notifications]);
}
