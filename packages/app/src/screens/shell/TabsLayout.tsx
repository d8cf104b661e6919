import { useReducedMotion } from "@neerbhoomi/ui";
import { TopTabs } from "expo-router/js-top-tabs";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { TabBar, TABS, type TabBarProps } from "../../components/shell/TabBar";

export function TabsLayout() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    // The tab bar covers the bottom inset, so the screens above it have none.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <TopTabs
        tabBarPosition="bottom"
        tabBar={({ state, navigation }: TabBarProps) => (
          <TabBar state={state} navigation={navigation} bottomInset={insets.bottom} />
        )}
        screenOptions={{ lazy: true, animationEnabled: !isMotionReduced }}
      >
        {TABS.map(({ name }) => (
          <TopTabs.Screen key={name} name={name} />
        ))}
      </TopTabs>
    </SafeAreaInsetsContext>
  );
}
