import type { Formatters } from "../../i18n/formatters";
import type { Language } from "../../i18n/languages";
import type { Field } from "../fields/field";
import type { Crop } from "../seasons/planting";
import type { SeasonMetric } from "../seasons/season";
import type { WeatherFormatters } from "../weather/weatherFormatters";

/** What every section of the report needs besides its own data. */
export interface ReportContext {
  field: Field;
  language: Language;
  today: string;
  farmerName: string | null;
  crop: Crop | undefined;
  cropName: string;
  seasonMetrics: SeasonMetric[];
  format: Formatters & WeatherFormatters & { formatInstant(instant: string | number): string };
}
