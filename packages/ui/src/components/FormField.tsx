import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface FormFieldTexts {
  label: string;
  error?: string | null;
  hint?: string;
}

/** A label above a control, and its error or hint below. */
export function FormField({
  label,
  error,
  hint,
  children,
}: FormFieldTexts & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="callout" weight="medium" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="callout" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {!error && hint ? (
        <Text variant="callout" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function InputFrame({ isFocused, isInvalid, children }: InputFrameProps) {
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  error: { flexDirection: "row", alignItems: "center", gap: 6 },
  errorText: { flex: 1 },
  frame: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
  focused: { borderWidth: 2, paddingHorizontal: 15, borderColor: theme.colors.primary },
  invalid: { borderColor: theme.colors.danger },
}));
