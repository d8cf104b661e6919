import type { ReactNode } from "react";
import { playHaptic } from "../haptics";
import { ListGroup } from "./ListGroup";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet, type SheetControlProps } from "./Sheet";

interface SheetOption<Value> extends Pick<ListRowProps, "icon" | "tone" | "leading"> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends SheetControlProps {
  options: readonly SheetOption<Value>[];
  /** The current choice. Without it, the sheet is a menu of actions. */
  value?: Value | null;
  onSelect: (value: Value) => void;
  footer?: ReactNode;
}

/** A list of options that closes when one is chosen. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(option: SheetOption<Value>) {
    playHaptic("selection");
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            tone={option.tone}
            leading={option.leading}
            isSelected={value === undefined ? undefined : option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
