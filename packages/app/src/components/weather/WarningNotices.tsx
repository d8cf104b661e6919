import { Notice } from "@neerbhoomi/ui";
import { useWarningTexts } from "../../hooks/weather/useWarningTexts";
import { FLAG_APPEARANCES } from "../../services/weather/dayFlags";
import type { WeatherWarning } from "../../services/weather/forecast";
import { SpokenMessage } from "./SpokenMessage";

interface WarningNoticesProps {
  warnings: readonly WeatherWarning[];
  today: string;
}

export function WarningNotices({ warnings, today }: WarningNoticesProps) {
  return useWarningTexts(warnings, today).map(({ type, titles, action, speech }) => (
    <Notice key={type} {...FLAG_APPEARANCES[type]} title={titles.join("\n")}>
      <SpokenMessage message={action} speech={speech} />
    </Notice>
  ));
}
