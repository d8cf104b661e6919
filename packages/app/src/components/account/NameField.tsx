import { TextField } from "@neerbhoomi/ui";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

const MAX_NAME_LENGTH = 60;

interface NameFieldProps {
  value: string;
  onChange: (name: string) => void;
  /** Shows the error of an empty name. */
  isSubmitted: boolean;
  ref?: Ref<TextInput>;
}

export function NameField({ value, onChange, isSubmitted, ref }: NameFieldProps) {
  const { t } = useTranslation("account");
  return (
    <TextField
      ref={ref}
      label={t("profile.name")}
      error={isSubmitted && value.trim() === "" ? t("profile.nameRequired") : null}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={MAX_NAME_LENGTH}
      value={value}
      onChangeText={onChange}
    />
  );
}
