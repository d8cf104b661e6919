import { useFontStyle } from "@neerbhoomi/ui";
import { useEffect, useRef } from "react";
import OtpTextInput from "react-native-otp-textinput";
import { useUnistyles } from "react-native-unistyles";
import { CODE_LENGTH } from "../../services/account/oneTimeCodes";
import type { SmsCodeService } from "../../services/platform/smsCode";

interface CodeInputProps {
  label: string;
  isInvalid: boolean;
  isDisabled: boolean;
  /** Fills in the code when its message arrives. */
  smsCode?: SmsCodeService;
  onComplete: (code: string) => void;
}

/** One cell for each digit of a one-time code. A new `key` clears it. */
export function CodeInput({ label, isInvalid, isDisabled, smsCode, onComplete }: CodeInputProps) {
  const { theme } = useUnistyles();
  const { fontFamily, fontSize } = useFontStyle("0", "heading");
  const inputRef = useRef<OtpTextInput>(null);
  const codeRef = useRef("");

  useEffect(() => smsCode?.watchCodes((code) => inputRef.current?.setValue(code)), [smsCode]);

  function handleCodeChange(code: string) {
    if (code !== codeRef.current && code.length === CODE_LENGTH) onComplete(code);
    codeRef.current = code;
  }

  /** A paste or autofill puts several digits in one cell. */
  function distributeDigits(cellText: string) {
    if (cellText.length <= 1) return;
    const code = cellText.length === CODE_LENGTH ? cellText : codeRef.current;
    inputRef.current?.setValue(code.slice(0, CODE_LENGTH));
  }

  /** The library throws on Backspace in a cell whose predecessor was never filled. */
  function preventSkippedCells() {
    const [firstEmptyCell, ...laterCells] =
      inputRef.current?.inputs.slice(codeRef.current.length) ?? [];
    if (laterCells.some((cell) => cell.isFocused())) firstEmptyCell?.focus();
  }

  // A plain object, because the library's inputs are not bound to Unistyles.
  const cellStyle = {
    flex: 1,
    minWidth: 0,
    height: 60,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: theme.radii.tile,
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: isDisabled ? theme.colors.surfaceMuted : theme.colors.surface,
    color: theme.colors.text,
    fontFamily,
    fontSize,
    fontWeight: "normal",
  } as const;
  const borderColor = isInvalid ? theme.colors.danger : theme.colors.outline;

  return (
    <OtpTextInput
      ref={inputRef}
      aria-label={label}
      inputCount={CODE_LENGTH}
      maxLength={CODE_LENGTH}
      keyboardType="number-pad"
      autoComplete="sms-otp"
      textContentType="oneTimeCode"
      allowFontScaling={false}
      autoFocus={!isDisabled}
      disabled={isDisabled}
      tintColor={isDisabled ? theme.colors.border : theme.colors.primary}
      offTintColor={isDisabled ? theme.colors.border : borderColor}
      containerStyle={{ gap: 8 }}
      textInputStyle={cellStyle}
      handleTextChange={handleCodeChange}
      handleCellTextChange={distributeDigits}
      onFocus={() => queueMicrotask(preventSkippedCells)}
    />
  );
}
