import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Tone } from "../theme/tokens";
import { useFontScale } from "../typography/fontScale";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MAX_FONT_SCALE_FOR_TWO_COLUMNS = 1.15;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one of a set of radio buttons. */
  isSelected?: boolean;
  /** For rows that follow each other without a separator. */
  isCompact?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  isSelected,
  isCompact,
}: ListRowProps) {
  const isRadio = isSelected !== undefined;
  const hasChevron = onPress && !isRadio && trailing === undefined;
  const isValueBelow = useFontScale() > MAX_FONT_SCALE_FOR_TWO_COLUMNS;
  const valueText = value ? (
    <Text
      weight={onPress ? "regular" : "semibold"}
      color={onPress ? "textSecondary" : "text"}
      style={!isValueBelow && styles.value}
    >
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="callout" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isValueBelow && valueText}
      </View>
      {!isValueBelow && valueText}
      {trailing ? <View>{trailing}</View> : null}
      {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
      {isSelected === false && <Icon name="ellipse-outline" size={24} color="outline" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  const style = [styles.row, isCompact && styles.compact];
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? "radio" : "button"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: 16,
  },
  compact: { paddingVertical: 6 },
  texts: { flex: 1 },
  value: { maxWidth: "40%", textAlign: "right" },
});
