import type { Schemas } from "@neerbhoomi/api";
import { PlatformContext } from "@neerbhoomi/app/src/hooks/usePlatform";
import type { PlatformServices } from "@neerbhoomi/app/src/services/platform/platformServices";
import { saveCredentials } from "@neerbhoomi/app/src/services/session/credentials";
import { standInServices } from "@neerbhoomi/dev/standIns";
import {
  createAccount,
  getApiUrl,
  resolveAppRoute,
  type TestAccount,
} from "@neerbhoomi/dev/testing/accounts";
import { createMemoryStore } from "@neerbhoomi/dev/testing/memoryStore";
import { createTranslate } from "@neerbhoomi/dev/testing/translations";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot, router, usePathname } from "expo-router";
import { readdirSync } from "node:fs";
import path from "node:path";
import { useEffect, type PropsWithChildren } from "react";
import { network, setNetworkState } from "./network";

const ROUTES_DIRECTORY = path.resolve(__dirname, "../../app");

/** What Metro's require.context gives the real entry point. */
const routeContext = Object.assign((key: string) => require(path.join(ROUTES_DIRECTORY, key)), {
  keys: () =>
    readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: "utf8" })
      .filter((file) => file.endsWith(".tsx"))
      .map((file) => `./${file}`),
  resolve: (key: string) => key,
  id: ROUTES_DIRECTORY,
});

configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // The calls that React Native's mocks record would keep every rendered tree in memory.
  jest.clearAllMocks();
  setNetworkState(true);
  // Replies of the real server arrive at any time, so their updates cannot be inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

interface RenderOptions {
  /** "{fieldId}" stands for the account's first field. */
  route?: string;
  /** Replaces stand-ins. */
  services?: Partial<PlatformServices>;
  /** What each named stand-in receives from `getStandInOptions`. */
  standIns?: Record<string, object>;
}

interface ScenarioOptions extends RenderOptions {
  scenario: string;
  profile?: Schemas["UserUpdate"];
}

interface RenderedApp {
  services: PlatformServices;
  /** Starts the app again with only what it has stored. */
  restart(route?: string): Promise<void>;
}

let currentPathname = "";

function PathnameRecorder({ children }: PropsWithChildren) {
  const pathname = usePathname();
  useEffect(() => {
    currentPathname = pathname;
  }, [pathname]);
  return children;
}

function createServices({ services, standIns }: RenderOptions): PlatformServices {
  globalThis.standInOptions = standIns;
  return {
    ...standInServices,
    config: { apiUrl: getApiUrl() },
    keyValueStore: createMemoryStore(),
    secureStore: createMemoryStore(),
    speech: { speak: jest.fn(async () => {}), stop: jest.fn() },
    network,
    ...services,
  };
}

async function startApp(services: PlatformServices, route = "/"): Promise<RenderedApp> {
  render(
    <PlatformContext value={services}>
      <ExpoRoot context={routeContext} location={route} wrapper={PathnameRecorder} />
    </PlatformContext>,
  );
  // The navigator mounts when the fonts have loaded.
  await act(async () => {});
  return {
    services,
    async restart(newRoute) {
      screen.unmount();
      await startApp(services, newRoute);
    },
  };
}

/** Renders the real routes, signed in to a new account in the server's `scenario`. */
export async function renderApp(options: ScenarioOptions): Promise<RenderedApp & TestAccount> {
  const account = await createAccount(options.scenario, options.profile);
  const services = createServices(options);
  saveCredentials(services, account);
  return {
    ...account,
    ...(await startApp(services, resolveAppRoute(options.route ?? "/", account))),
  };
}

export function renderSignedOutApp(options: RenderOptions = {}): Promise<RenderedApp> {
  return startApp(createServices(options), options.route);
}

export const t = createTranslate("en");

export function getPathname(): string {
  return currentPathname;
}

export function openScreen(route: string): void {
  act(() => router.navigate(route));
}

export function setOnline(isOnline: boolean): void {
  act(() => setNetworkState(isOnline));
}

/** Waits until the button labelled `name` is enabled, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("radio", { name }));
}
