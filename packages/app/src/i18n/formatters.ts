import type { DateFormatters } from "./dateFormatters";
import type { QuantityFormatters } from "./quantityFormatters";

export type Formatters = DateFormatters & QuantityFormatters;
