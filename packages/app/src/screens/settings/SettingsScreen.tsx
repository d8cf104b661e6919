import {
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SectionTitle,
  TitleHeader,
  useTitleCollapse,
} from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { NotificationSettings } from "../../components/notifications/NotificationSettings";
import { AccountRows } from "../../components/settings/AccountRows";
import { PreferenceRows } from "../../components/settings/PreferenceRows";
import { ProfileCard } from "../../components/settings/ProfileCard";
import { SupportRow } from "../../components/settings/SupportRow";
import { SyncNotice } from "../../components/sync/SyncNotice";
import { useUnsentItems } from "../../hooks/queue/useUnsentItems";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePlatform } from "../../hooks/usePlatform";

const PAGES = [
  { name: "help", icon: "map" },
  { name: "privacy", icon: "shield-checkmark" },
  { name: "about", icon: "information-circle" },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const router = useRouter();
  const { isCollapsed, handleScroll } = useTitleCollapse();
  const { supportContact } = usePlatform().config;
  const isOnline = useIsOnline();
  const unsyncedCount = useUnsentItems().length;

  return (
    <Screen
      header={<TitleHeader title={t("common:tabs.settings")} isCollapsed={isCollapsed} />}
      onScroll={handleScroll}
    >
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title={
            unsyncedCount > 0
              ? t("unsynced", { count: unsyncedCount })
              : t("common:query.offlineTitle")
          }
          message={t("offline")}
        />
      )}
      <SyncNotice />
      <ProfileCard />
      <PreferenceRows />
      <SectionTitle>{t("sections.notifications")}</SectionTitle>
      <NotificationSettings />
      <SectionTitle>{t("sections.help")}</SectionTitle>
      <ListGroup>
        {PAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="primary"
            title={t(`${name}.title`)}
            onPress={() => router.push(`/settings/${name}`)}
          />
        ))}
        {supportContact ? <SupportRow contact={supportContact} /> : null}
      </ListGroup>
      <SectionTitle>{t("sections.account")}</SectionTitle>
      <AccountRows />
    </Screen>
  );
}
