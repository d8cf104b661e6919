import { BackHeader, EmptyState, Screen, Skeleton } from "@neerbhoomi/ui";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useField } from "../../hooks/fields/useFields";
import { useGoBack } from "../../hooks/useGoBack";
import type { Field } from "../../services/fields/field";
import { QueryView } from "../query/QueryView";

interface FieldRouteProps {
  /** The screen's title while the field is missing. */
  title?: string;
  children: (field: Field) => ReactNode;
}

/** Renders a whole screen for the field of the `fieldId` route parameter, once it is known. */
export function FieldRoute({ title, children }: FieldRouteProps) {
  const { t } = useTranslation("fields");
  const router = useRouter();
  const goBack = useGoBack();
  const query = useField(useLocalSearchParams<{ fieldId: string }>().fieldId);
  if (query.data) return children(query.data);

  const skeleton = (
    <>
      <Skeleton height={220} radius={24} />
      <Skeleton height={120} radius={24} />
    </>
  );
  return (
    <Screen header={<BackHeader title={title} onBack={goBack} />}>
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="map-outline"
            tone="neutral"
            title={t("missing.title")}
            message={t("missing.message")}
            action={{ label: t("missing.action"), onPress: () => router.dismissTo("/fields") }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
