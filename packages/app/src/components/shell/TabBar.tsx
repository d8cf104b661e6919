import { Icon, Text, Touchable } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export const TABS = [
  { name: "index", icon: "water" },
  { name: "fields", icon: "leaf" },
  { name: "assistant", icon: "mic" },
  { name: "weather", icon: "partly-sunny" },
  { name: "settings", icon: "settings" },
] as const;

export interface TabBarProps {
  state: { index: number; routes: readonly { name: string }[] };
  navigation: { navigate(name: string): void };
  bottomInset: number;
}

export function TabBar({ state, navigation, bottomInset }: TabBarProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.bar(bottomInset)}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? "primary" : "textSecondary";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={styles.indicator(isSelected)}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? "semibold" : "medium"}
              color={color}
              maxFontSizeMultiplier={1}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    flexDirection: "row",
    paddingBottom: bottomInset,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  }),
  // The tabs share the free width, so that long Tamil labels stay apart.
  tab: { flexGrow: 1, alignItems: "center", gap: 2, paddingVertical: 8 },
  indicator: (isSelected: boolean) => ({
    width: 54,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.tile,
    backgroundColor: isSelected ? theme.colors.primaryContainer : theme.colors.surface,
  }),
}));
