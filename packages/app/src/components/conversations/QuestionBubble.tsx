import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { HighlightedText } from "./HighlightedText";

interface QuestionBubbleProps {
  text: string;
  matchedWords?: readonly string[];
}

export function QuestionBubble({ text, matchedWords }: QuestionBubbleProps) {
  return (
    <View style={styles.bubble}>
      <HighlightedText text={text} matchedWords={matchedWords} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: {
    maxWidth: "88%",
    alignSelf: "flex-end",
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderRadius: 22,
    borderBottomRightRadius: 6,
    borderCurve: "continuous",
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
