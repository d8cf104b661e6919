import { Button, EmptyState, Notice, Sheet } from "@neerbhoomi/ui";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useReport } from "../../hooks/report/useReport";
import { usePlatform } from "../../hooks/usePlatform";
import type { Field } from "../../services/fields/field";
import { ReportPicture } from "./ReportPicture";

interface ReportSheetProps {
  field: Field;
  isOpen: boolean;
  onClose: () => void;
}

export function ReportSheet({ field, isOpen, onClose }: ReportSheetProps) {
  const { t } = useTranslation("report");
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("title")}>
      <ReportProgress field={field} />
    </Sheet>
  );
}

function ReportProgress({ field }: { field: Field }) {
  const { t } = useTranslation(["report", "common"]);
  const { crashReports, print } = usePlatform();
  const { data: report, status, error, refetch } = useReport(field);
  const sharing = useMutation({ mutationFn: (uri: string) => print.sharePdf(uri) });

  useEffect(() => {
    if (error) crashReports.reportError(error);
  }, [crashReports, error]);

  return (
    <>
      <View aria-live="polite" aria-busy={status === "pending"} style={styles.status}>
        <EmptyState
          picture={<ReportPicture field={field} status={status} />}
          title={t(`sheet.${status}.title`)}
          message={t(`sheet.${status}.message`)}
        />
      </View>
      {report?.gaps ? <Notice tone="warning" message={report.gaps} /> : null}
      {sharing.isError && <Notice tone="danger" message={t("sheet.shareFailed")} />}
      {status === "error" ? (
        <Button label={t("common:actions.retry")} icon="refresh" onPress={() => void refetch()} />
      ) : (
        <Button
          label={t("sheet.share")}
          icon="share-social"
          isDisabled={!report}
          isLoading={sharing.isPending}
          onPress={() => report && sharing.mutate(report.uri)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: -24, marginBottom: -20 },
});
