import { Icon, Skeleton } from "@neerbhoomi/ui";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const SIZE = 148;

/** Rings around the Bluetooth sign. The outer one pulses while `isScanning`. */
export function ScanIndicator({ isScanning }: { isScanning: boolean }) {
  return (
    <View aria-hidden style={styles.frame}>
      {isScanning && <Skeleton width={SIZE} height={SIZE} radius={SIZE / 2} />}
      <View style={styles.ring}>
        <View style={styles.center}>
          <Icon name="bluetooth" size={34} color="onGradient" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { height: SIZE, alignItems: "center", justifyContent: "center" },
  ring: {
    position: "absolute",
    padding: 20,
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.waterContainer,
  },
  center: {
    width: 68,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.full,
    backgroundColor: theme.gradients.water[0],
  },
}));
