import { Children, type ReactNode } from "react";
import { View, type Role } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface GridProps {
  columnCount: number;
  children: ReactNode;
  role?: Role;
}

/** Cells of equal width; the cells of one row have equal height. */
export function Grid({ columnCount, children, role }: GridProps) {
  return (
    <View role={role} style={styles.grid}>
      {Children.map(
        children,
        (cell) => cell && <View style={styles.cell(columnCount)}>{cell}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
  // Rounded down, so that rounding never pushes the last cell of a row to the next row.
  cell: (columnCount: number) => ({
    width: `${Math.floor(9999 / columnCount) / 100}%`,
    padding: 4,
  }),
});
