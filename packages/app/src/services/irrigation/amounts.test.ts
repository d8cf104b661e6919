import { expect, test } from "vitest";
import { i18n } from "../../i18n";
import { createQuantityFormatters } from "../../i18n/quantityFormatters";
import { formatAmount } from "./amounts";

const context = {
  t: i18n.getFixedT("en", "irrigation"),
  format: createQuantityFormatters(i18n.getFixedT("en"), { areaUnit: "acre", bighasPerAcre: null }),
};

test.each([1.25, 12.5, 125])("an amount of %d litres is not rounded", (amount) => {
  expect(parseFloat(formatAmount(context, amount, { amountUnit: "litre" }))).toBe(amount);
});
