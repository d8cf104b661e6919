import { ListGroup, Notice, SwitchRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useNotificationAccess } from "../../hooks/notifications/useNotificationAccess";
import { usePushRegistration } from "../../hooks/notifications/usePushRegistration";
import { useUpdateUser } from "../../hooks/session/useUpdateUser";
import { useUser } from "../../hooks/session/useUser";

const SWITCHES = [
  { topic: "weather", preference: "weatherAlertsEnabled", icon: "thunderstorm", tone: "warning" },
  { topic: "watering", preference: "wateringReminderEnabled", icon: "water", tone: "water" },
] as const;

const ALL_DISABLED = { weatherAlertsEnabled: false, wateringReminderEnabled: false };

type Preference = (typeof SWITCHES)[number]["preference"];

/** The switches of both notifications, below whatever keeps this phone from showing them. */
export function NotificationSettings() {
  const { t } = useTranslation(["notifications", "common"]);
  const user = useUser();
  const updateUser = useUpdateUser();
  const { access, requestAccess } = useNotificationAccess();
  const registration = usePushRegistration();
  const isAnyEnabled = SWITCHES.some(({ preference }) => user[preference]);

  function changePreference(preference: Preference, isEnabled: boolean) {
    // Until permission is requested both switches show as off, and the other one must stay so.
    const shownValues = access === "unrequested" ? ALL_DISABLED : {};
    updateUser({ ...shownValues, [preference]: isEnabled });
    if (isEnabled && access !== "granted") void requestAccess();
  }

  return (
    <>
      {isAnyEnabled && access === "refused" && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title={t("refused.title")}
          message={t("refused.message")}
          action={{
            label: t("common:actions.openSettings"),
            onPress: () => void Linking.openSettings(),
          }}
        />
      )}
      {isAnyEnabled && registration.hasFailed && (
        <Notice
          tone="warning"
          title={t("failed.title")}
          message={t("failed.message")}
          action={{ label: t("common:actions.retry"), onPress: registration.retry }}
        />
      )}
      <ListGroup>
        {SWITCHES.map(({ topic, preference, icon, tone }) => (
          <SwitchRow
            key={topic}
            title={t(`${topic}.title`)}
            subtitle={t(`${topic}.description`)}
            icon={icon}
            tone={tone}
            value={user[preference] && access !== "unrequested"}
            onChange={(isEnabled) => changePreference(preference, isEnabled)}
          />
        ))}
      </ListGroup>
    </>
  );
}
