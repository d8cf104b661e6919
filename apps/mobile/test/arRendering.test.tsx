import { PlatformContext } from "@neerbhoomi/app/src/hooks/usePlatform";
import { i18n } from "@neerbhoomi/app/src/i18n";
import { ArScreen } from "@neerbhoomi/app/src/screens/ar/ArScreen";
import {
  buildField,
  buildFinding,
  buildImage,
} from "@neerbhoomi/app/src/services/fields/testBuilders";
import { standInServices } from "@neerbhoomi/dev/standIns";
import { act, render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

const mockField = buildField({
  image: { ...buildImage("stressed"), zoneLevels: [0], affectedZoneCount: 1 },
  findings: [buildFinding()],
});
const mockRenderedNames: string[] = [];

// Every function component that JSX creates is wrapped, so that it records its renders.
jest.mock("react/jsx-runtime", () => {
  const runtime = jest.requireActual("react/jsx-runtime");
  const proxies = new Map();
  function wrapComponent(type: unknown) {
    if (typeof type !== "function") return type;
    const proxy = new Proxy(type, {
      apply(component, _this, callArguments) {
        mockRenderedNames.push(component.name);
        return component(...callArguments);
      },
    });
    if (!proxies.has(type)) proxies.set(type, proxy);
    return proxies.get(type);
  }
  return {
    ...runtime,
    jsx: (type: unknown, ...rest: unknown[]) => runtime.jsx(wrapComponent(type), ...rest),
    jsxs: (type: unknown, ...rest: unknown[]) => runtime.jsxs(wrapComponent(type), ...rest),
  };
});
jest.mock("expo-router", () => ({
  useIsFocused: () => true,
  useLocalSearchParams: () => ({}),
  useRouter: () => ({}),
}));
jest.mock("@neerbhoomi/app/src/hooks/fields/useFields", () => ({
  useField: () => ({ data: mockField }),
}));
jest.mock("@neerbhoomi/app/src/hooks/session/useSession", () => ({
  useAuthentication: () => ({}),
}));

const PRIMITIVES = ["Icon", "MapLayer", "MapMarker", "CloudHatch", "Text", "View"];

function listRenders(update: () => void): string[] {
  mockRenderedNames.length = 0;
  act(update);
  return mockRenderedNames.filter((name) => !PRIMITIVES.includes(name)).sort();
}

/** The phone stands 55 m south of a stressed field, and faces it. */
async function renderArView() {
  const watchFixes = jest.fn().mockReturnValue(() => {});
  const watchSamples = jest.fn().mockReturnValue(() => {});
  const services = {
    ...standInServices,
    location: { ...standInServices.location, watchFixes },
    motion: { ...standInServices.motion, watchSamples },
  };
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <PlatformContext value={services}>
          <ArScreen />
        </PlatformContext>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  await act(async () => {});

  function sendFix(lat: number) {
    watchFixes.mock.lastCall[0]({ lat, lon: 75.6405, accuracyM: 4 });
  }
  function sendYaw(alpha: number) {
    const rotation = { alpha, beta: Math.PI / 2, gamma: 0 };
    watchSamples.mock.lastCall[0]({
      platform: "android",
      magneticField: { x: 0, y: 0, z: 45 },
      rotation,
    });
  }
  await act(async () => sendFix(30.8295));
  act(() => sendYaw(0));
  return { sendFix, sendYaw };
}

beforeEach(() => jest.useFakeTimers());

test("a compass sample renders only the overlay and the two pointers, once each", async () => {
  const { sendYaw } = await renderArView();

  expect(listRenders(() => sendYaw(0.1))).toEqual([
    "DestinationPin",
    "DirectionArrow",
    "HeadingCone",
    "ProjectedGround",
  ]);
});

test("the instruction renders when a turn changes its words", async () => {
  const { sendYaw } = await renderArView();

  expect(listRenders(() => sendYaw(1.5))).toEqual([
    "DirectionArrow",
    "HeadingCone",
    "Instruction",
    "ProjectedGround",
  ]);
});

test("a GPS fix renders only what shows the position, once each", async () => {
  const { sendFix } = await renderArView();

  expect(listRenders(() => sendFix(30.82952))).toEqual([
    "DestinationPin",
    "DirectionArrow",
    "Directions",
    "GroundOverlay",
    "HeadingCone",
    "Instruction",
    "PositionLayer",
    "ProjectedGround",
    "WalkLayer",
    "WalkProgress",
  ]);
});
