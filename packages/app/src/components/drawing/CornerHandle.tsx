import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@neerbhoomi/ui";
import type { Point } from "../../services/geometry/plane";

const HANDLE_RADIUS = 24;
const DRAG_DISTANCE = 6;

interface CornerHandleProps {
  point: Point;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  onDragStart: () => void;
  onDrag: (offset: Point) => void;
  onDragEnd: () => void;
}

export function CornerHandle({
  point,
  label,
  isSelected,
  onPress,
  onDragStart,
  onDrag,
  onDragEnd,
}: CornerHandleProps) {
  const [wasDragged, setWasDragged] = useState(false);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_DISTANCE)
    .onBegin(() => setWasDragged(false))
    .onStart(() => {
      setWasDragged(true);
      onDragStart();
    })
    .onChange(({ changeX, changeY }) => onDrag({ x: changeX, y: changeY }))
    .onEnd(() => onDragEnd());

  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        style={{
          position: "absolute",
          left: point.x - HANDLE_RADIUS,
          top: point.y - HANDLE_RADIUS,
        }}
      >
        <Touchable
          aria-label={label}
          onPress={() => !wasDragged && onPress()}
          style={[styles.target, isSelected && styles.selectedTarget]}
        >
          <View style={[styles.dot, isSelected && styles.selectedDot]} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: {
    width: HANDLE_RADIUS * 2,
    height: HANDLE_RADIUS * 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.full,
  },
  selectedTarget: {
    borderWidth: 2,
    borderColor: theme.map.outline,
    backgroundColor: theme.map.fill,
  },
  dot: {
    width: 24,
    height: 24,
    borderRadius: theme.radii.full,
    borderWidth: 4,
    borderColor: theme.map.accent,
    backgroundColor: theme.map.outline,
  },
  selectedDot: { borderColor: theme.map.outline, backgroundColor: theme.map.accent },
}));
