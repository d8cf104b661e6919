import { useState, type ReactNode } from "react";
import { FormField, InputFrame, type FormFieldTexts } from "./FormField";
import { Input, type InputProps } from "./Input";

interface TextFieldProps extends InputProps, FormFieldTexts {
  leading?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  leading,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} error={error} hint={hint}>
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        {leading}
        <Input
          aria-label={label}
          textVariant="subheading"
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </InputFrame>
    </FormField>
  );
}
