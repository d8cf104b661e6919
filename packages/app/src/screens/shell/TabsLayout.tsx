import { ThemeBoundary, useReducedMotion } from "@neerbhoomi/ui";
import { TopTabs } from "expo-router/js-top-tabs";
import type { PropsWithChildren } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { TabBar, TABS, type TabBarProps } from "../../components/shell/TabBar";
import { UpdateBanner } from "../../components/updates/UpdateBanner";
import { useIsRestartSafe } from "../../hooks/updates/useIsRestartSafe";

export function TabsLayout() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isRestartSafe = useIsRestartSafe();
  return (
    // The tab bar covers the bottom inset, so the screens above it have none.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <TopTabs
        tabBarPosition="bottom"
        tabBar={({ state, navigation }: TabBarProps) => (
          <>
            <UpdateBanner isRestartSafe={isRestartSafe} />
            <TabBar state={state} navigation={navigation} bottomInset={insets.bottom} />
          </>
        )}
        screenLayout={({ children }: PropsWithChildren) => (
          <ThemeBoundary>{children}</ThemeBoundary>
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
