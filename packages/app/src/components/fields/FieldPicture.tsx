import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FarmlandHero } from "../account/FarmlandHero";

/** The drawing of the empty states that ask for a first field. */
export function FieldPicture() {
  return (
    <View aria-hidden style={styles.frame}>
      <FarmlandHero />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    width: 264,
    height: 184,
    overflow: "hidden",
    borderRadius: theme.radii.card,
    borderCurve: "continuous",
  },
}));
