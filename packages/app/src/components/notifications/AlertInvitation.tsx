import { ListGroup, ListRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useNotificationAccess } from "../../hooks/notifications/useNotificationAccess";
import { useUser } from "../../hooks/session/useUser";

/** Offers alerts to a farmer who has fields but has not been asked on this phone. */
export function AlertInvitation() {
  const { t } = useTranslation("notifications");
  const { weatherAlertsEnabled } = useUser();
  const { access, requestAccess } = useNotificationAccess();
  if (!weatherAlertsEnabled || access !== "unrequested") return null;
  return (
    <ListGroup>
      <ListRow
        icon="notifications"
        tone="warning"
        title={t("invitation")}
        onPress={() => void requestAccess()}
      />
    </ListGroup>
  );
}
