import { useFormik, type FormikErrors, type FormikValues } from "formik";
import { useEffectEvent, useLayoutEffect } from "react";

interface SheetFormOptions<Values> {
  isOpen: boolean;
  onClose: () => void;
  initialValues: Values;
  validate: (values: Values) => FormikErrors<Values>;
  onSubmit: (values: Values) => void;
}

/** The form of a sheet. Each opening starts from `initialValues`, and a valid submit closes it. */
export function useSheetForm<Values extends FormikValues>(options: SheetFormOptions<Values>) {
  const { isOpen, onClose, initialValues, validate, onSubmit } = options;
  const form = useFormik({
    initialValues,
    validate,
    onSubmit: (values) => {
      onClose();
      onSubmit(values);
    },
  });
  const resetForm = useEffectEvent(() => form.resetForm({ values: initialValues }));
  useLayoutEffect(() => {
    if (isOpen) resetForm();
  }, [isOpen]);
  const errors: FormikErrors<Values> = form.submitCount > 0 ? form.errors : {};
  return { ...form, errors };
}
