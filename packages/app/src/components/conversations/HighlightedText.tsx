import { Text } from "@neerbhoomi/ui";
import type { ComponentProps } from "react";
import { StyleSheet } from "react-native-unistyles";
import { splitAtMatches } from "../../services/search/words";

interface HighlightedTextProps extends ComponentProps<typeof Text> {
  text: string;
  matchedWords?: readonly string[];
}

export function HighlightedText({ text, matchedWords = [], ...textProps }: HighlightedTextProps) {
  return (
    <Text {...textProps}>
      {splitAtMatches(text, matchedWords).map((run, index) =>
        index % 2 === 0 ? (
          run
        ) : (
          <Text key={index} weight="semibold" color="warning" style={styles.match}>
            {run}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  match: { backgroundColor: theme.colors.warningContainer },
}));
