import { Card, Icon, Notice, Skeleton, Text, Touchable } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useApiQuery } from "../../hooks/api/useApiQuery";
import { useAdviceStatus } from "../../hooks/irrigation/useAdviceStatus";
import { useFormatters } from "../../hooks/useFormatters";
import { useLanguage } from "../../hooks/useLanguage";
import { useToday } from "../../hooks/useToday";
import { AdviceStatusNotice } from "../irrigation/AdviceStatusNotice";
import { QueryView } from "../query/QueryView";
import { ReadAloudButton } from "../ReadAloudButton";
import { FindingDetails, type FindingProps } from "./FindingDetails";

/** The plain-language reading of a field, with what to do about it. */
export function InsightCard(props: Omit<FindingProps, "finding">) {
  const { id: fieldId, timeZone } = props.field;
  const { t } = useTranslation("insights");
  const { formatDate } = useFormatters();
  const today = useToday(timeZone);
  const query = useApiQuery("GET /fields/{fieldId}/insight", {
    path: { fieldId },
    query: { language: useLanguage() },
  });
  const status = useAdviceStatus(fieldId, query.dataUpdatedAt);
  if (status !== "current") return <AdviceStatusNotice fieldId={fieldId} status={status} />;
  return (
    <QueryView query={query} hasOfflineNotice={false} skeleton={<Skeleton height={280} />}>
      {(insight) => (
        <Card style={styles.card}>
          {insight.date < today && (
            <Notice icon="time" message={t("outdated", { date: formatDate(insight.date) })} />
          )}
          <View style={styles.titleRow}>
            <Text role="heading" variant="subheading" style={styles.title}>
              {insight.title}
            </Text>
            <ReadAloudButton
              text={[
                `${insight.title}.`,
                insight.summary,
                ...insight.actions,
                insight.disclaimer,
              ].join(" ")}
              language={insight.language}
            />
          </View>
          <FindingDetails finding={insight} isReworded={insight.isReworded} {...props} />
          {insight.otherFindings.map((finding) => (
            <OtherFinding key={finding.id} finding={finding} {...props} />
          ))}
          <Text variant="caption" color="textSecondary">
            {insight.isReworded ? `${t("reworded")} ${insight.disclaimer}` : insight.disclaimer}
          </Text>
        </Card>
      )}
    </QueryView>
  );
}

function OtherFinding({ finding, ...props }: FindingProps) {
  const { t } = useTranslation("insights");
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.titleRow, styles.otherFinding]}
      >
        <View style={styles.title}>
          <Text variant="caption" color="textSecondary">
            {t("otherFindings")}
          </Text>
          <Text weight="semibold">{finding.title}</Text>
        </View>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && <FindingDetails finding={finding} {...props} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 10 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
  otherFinding: {
    minHeight: theme.sizes.touchTarget,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
}));
