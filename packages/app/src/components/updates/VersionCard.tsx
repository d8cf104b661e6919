import { Button, IconButton, ListGroup, ListRow } from "@neerbhoomi/ui";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { useAppUpdate } from "../../hooks/updates/useAppUpdate";
import { useIsRestartSafe } from "../../hooks/updates/useIsRestartSafe";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePlatform } from "../../hooks/usePlatform";

export function VersionCard() {
  const { t } = useTranslation("settings");
  const { updates } = usePlatform();
  const { data: isReady, isFetching, isSuccess, refetch } = useAppUpdate();
  const isOnline = useIsOnline();
  const isRestartSafe = useIsRestartSafe();

  function describeStatus(): string {
    if (isReady) return t("update.appliesAtStart");
    if (isFetching) return t("update.checking");
    return t(isOnline && isSuccess ? "update.current" : "update.failed");
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="arrow-up-circle"
          tone={isReady ? "primary" : "neutral"}
          title={t("update.version", { version: Constants.expoConfig?.version })}
          subtitle={describeStatus()}
          trailing={
            !isReady && (
              <IconButton
                icon="refresh"
                variant="muted"
                label={t("update.check")}
                isDisabled={isFetching}
                onPress={() => void refetch()}
              />
            )
          }
        />
      </ListGroup>
      {isReady && isRestartSafe && (
        <Button label={t("update.restart")} onPress={updates.restartApp} />
      )}
    </>
  );
}
