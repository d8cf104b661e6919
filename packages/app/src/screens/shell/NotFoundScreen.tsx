import { EmptyState, Screen } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAuthentication } from "../../hooks/session/useSession";
import { getAccessLevel, ROUTES_BY_ACCESS_LEVEL } from "../../services/session/routeAccess";

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const [startRoute] = ROUTES_BY_ACCESS_LEVEL[getAccessLevel(useAuthentication().user)];
  return (
    <Screen>
      <EmptyState
        icon="trail-sign"
        title={t("notFound.title")}
        message={t("notFound.message")}
        action={{ label: t("notFound.action"), onPress: () => router.dismissTo(`/${startRoute}`) }}
      />
    </Screen>
  );
}
