import { GradientCard, GradientStats } from "@neerbhoomi/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import type { Season } from "../../services/seasons/season";
import { describeHeadline, describeStatus, listTotals } from "../../services/seasons/seasonText";
import { SeasonHeadline } from "./SeasonHeadline";

interface SeasonSummaryCardProps {
  season: Season;
  today: string;
  children?: ReactNode;
}

export function SeasonSummaryCard({ season, today, children }: SeasonSummaryCardProps) {
  const { t } = useTranslation("seasons");
  const context = { t, format: useFormatters() };
  const endIcon = season.isHarvested ? "basket" : "checkmark-circle";
  return (
    <GradientCard gradient="crop">
      <SeasonHeadline
        icon={season.endDate ? endIcon : "leaf"}
        status={describeStatus(context, season, today)}
        headline={describeHeadline(context, season, today)}
      />
      <GradientStats stats={listTotals(context, season)} />
      {children}
    </GradientCard>
  );
}
