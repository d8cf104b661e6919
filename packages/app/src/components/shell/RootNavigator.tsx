import { DarkTheme, DefaultTheme, Stack, ThemeProvider, useRouter } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useRef } from "react";
import { useUnistyles } from "react-native-unistyles";
import { useAuthentication } from "../../hooks/session/useSession";
import { getAccessLevel, ROUTES_BY_ACCESS_LEVEL } from "../../services/session/routeAccess";
import { CallBarLayout } from "../call/CallBarLayout";
import { AccountTasks } from "./AccountTasks";

export function RootNavigator() {
  const router = useRouter();
  const { theme } = useUnistyles();
  const accessLevel = getAccessLevel(useAuthentication().user);
  const previousAccessLevel = useRef(accessLevel);

  // The route exists only after the guards have changed, so Profile setup cannot open it itself.
  useEffect(() => {
    if (previousAccessLevel.current === "newUser" && accessLevel === "user")
      router.push("/field/new");
    previousAccessLevel.current = accessLevel;
  }, [accessLevel, router]);

  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } }}
    >
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      {accessLevel !== "anonymous" && <AccountTasks />}
      <CallBarLayout>
        {/* From iOS 26, a swipe anywhere goes back by default, which competes with a map. */}
        <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
          {Object.entries(ROUTES_BY_ACCESS_LEVEL).map(([level, routeNames]) => (
            <Stack.Protected key={level} guard={level === accessLevel}>
              {routeNames.map((name) => (
                <Stack.Screen key={name} name={name} />
              ))}
            </Stack.Protected>
          ))}
        </Stack>
      </CallBarLayout>
    </ThemeProvider>
  );
}
