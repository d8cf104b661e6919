import { Button, DateField, FormField, Sheet, TextField } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useOperationActions } from "../../hooks/operations/useOperationActions";
import { useProducts } from "../../hooks/operations/useProducts";
import { useLanguage } from "../../hooks/useLanguage";
import { useSheetForm } from "../../hooks/useSheetForm";
import { useToday } from "../../hooks/useToday";
import { addCalendarDays } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";
import {
  findProduct,
  getWaitingDays,
  type Operation,
  type Product,
} from "../../services/operations/operation";
import {
  computeMaxAmountKg,
  createOperationForm,
  isQuantityValid,
  MAX_WAITING_DAYS,
  parseOperationForm,
  type OperationForm,
} from "../../services/operations/operationForm";
import { ChipGroup } from "../fields/ChipGroup";
import { SprayChooser } from "./SprayChooser";

const KINDS = ["fertilizer", "spray", "weeding", "scouting"] as const;
const DEFAULT_OPERATION = { kind: "fertilizer", productCode: "urea" } as const;
const MAX_AGE_DAYS = 365;

interface OperationSheetProps {
  field: Field;
  /** The operation to edit or delete. Without it, the sheet adds one. */
  operation?: Operation;
  isOpen: boolean;
  onClose: () => void;
}

export function OperationSheet({ field, operation, isOpen, onClose }: OperationSheetProps) {
  const { t } = useTranslation(["operations", "common"]);
  const today = useToday(field.timeZone);
  const products = useProducts(isOpen);
  const { addOperations, updateOperation, deleteOperation } = useOperationActions(field.id);
  const {
    values: form,
    errors,
    setValues,
    handleSubmit,
  } = useSheetForm({
    isOpen,
    onClose,
    initialValues: createOperationForm(operation ?? { date: today, ...DEFAULT_OPERATION }),
    validate: (values) => (isQuantityValid(values, field.areaHa) ? {} : { quantity: "invalid" }),
    onSubmit: (values) =>
      operation
        ? updateOperation(operation, parseOperationForm(values))
        : addOperations([parseOperationForm(values)]),
  });

  function changeForm(changes: Partial<OperationForm>) {
    void setValues({ ...form, ...changes });
  }

  function removeOperation() {
    if (operation) deleteOperation(operation);
    onClose();
  }

  const hasError = errors.quantity !== undefined;
  const detailProps = { field, products, form, hasError, onChange: changeForm };
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("form.title")}
      footer={<Button label={t("common:actions.save")} onPress={handleSubmit} />}
    >
      <ChipGroup
        options={KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
        value={form.kind}
        onChange={(kind) => {
          if (kind !== form.kind) changeForm({ kind, productCode: null, quantity: "" });
        }}
      />
      {form.kind === "fertilizer" && <FertilizerFields {...detailProps} />}
      {form.kind === "spray" && <SprayFields {...detailProps} />}
      <DateField
        label={t("form.date")}
        today={today}
        minDate={addCalendarDays(today, -MAX_AGE_DAYS)}
        maxDate={today}
        value={form.date}
        onChange={(date) => changeForm({ date })}
      />
      {operation && (
        <Button
          label={t("common:actions.delete")}
          icon="trash"
          variant="text"
          onPress={removeOperation}
        />
      )}
    </Sheet>
  );
}

interface DetailProps {
  field: Field;
  products: readonly Product[];
  form: OperationForm;
  hasError: boolean;
  onChange: (values: Partial<OperationForm>) => void;
}

function FertilizerFields({ field, products, form, hasError, onChange }: DetailProps) {
  const { t } = useTranslation("operations");
  const language = useLanguage();
  const bagKg = findProduct(products, form)?.bagKg;
  const options = products
    .filter(({ kind }) => kind === "fertilizer")
    .map(({ code, names }) => ({ value: code, label: names[language] }));
  const error = t("form.invalidAmount", { max: computeMaxAmountKg(field.areaHa) });
  return (
    <>
      <FormField label={t("form.fertilizer")}>
        <ChipGroup
          options={[...options, { value: "", label: t("form.otherProduct") }]}
          value={form.productCode ?? ""}
          onChange={(code) => onChange({ productCode: code || null })}
        />
      </FormField>
      <TextField
        label={t("form.amount")}
        hint={bagKg ? t("form.bagHint", { value: bagKg }) : undefined}
        error={hasError ? error : undefined}
        value={form.quantity}
        onChangeText={(quantity) => onChange({ quantity })}
        keyboardType="decimal-pad"
        maxLength={7}
      />
    </>
  );
}

function SprayFields({ field, products, form, hasError, onChange }: DetailProps) {
  const { t } = useTranslation("operations");

  function selectProduct(product: Product | undefined) {
    const waitingDays = getWaitingDays(product, field.activeSeason.cropCode);
    onChange({ productCode: product?.code ?? null, quantity: String(waitingDays ?? "") });
  }

  return (
    <>
      <SprayChooser
        products={products}
        value={findProduct(products, form)}
        onChange={selectProduct}
      />
      <TextField
        label={t("form.waitingDays")}
        hint={t("form.waitingHint")}
        error={hasError ? t("form.invalidDays", { max: MAX_WAITING_DAYS }) : undefined}
        value={form.quantity}
        onChangeText={(quantity) => onChange({ quantity })}
        keyboardType="number-pad"
        maxLength={3}
      />
    </>
  );
}
