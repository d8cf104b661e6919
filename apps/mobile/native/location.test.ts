import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const expoLocation = jest.requireMock("expo-location");
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.useFakeTimers().resetAllMocks();
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expoLocation.watchHeadingAsync.mockResolvedValue(subscription);
  expoLocation.watchPositionAsync.mockResolvedValue(subscription);
});

test.each([
  [{ granted: true, android: { accuracy: "fine" } }, "granted"],
  [{ granted: true, android: { accuracy: "coarse" } }, "blocked"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "blocked"],
  [{ granted: false, canAskAgain: true }, "denied"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("the permission %j is %s", async (permission, expected) => {
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await location.requestAccess()).toBe(expected);
});

test("access is disabled when the user declines to switch location on", async () => {
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  expoLocation.enableNetworkProviderAsync.mockRejectedValue(new Error("declined"));

  expect(await location.requestAccess()).toBe("disabled");
});

test.each([null, 0, -1])("a reported accuracy of %s is unknown", async (accuracy) => {
  expoLocation.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 11, longitude: 79, accuracy },
  });

  expect(await location.getCurrentFix()).toEqual({ lat: 11, lon: 79, accuracyM: Infinity });
});

describe("when the user would decline Google's location accuracy dialog", () => {
  const position = { coords: { latitude: 11, longitude: 79, accuracy: 4 } };
  const expectedFix = { lat: 11, lon: 79, accuracyM: 4 };

  /** As LocationModule.kt while the network provider is disabled. */
  async function requestPosition({ mayShowUserSettingsDialog = true }) {
    if (mayShowUserSettingsDialog) throw new Error("unsatisfied device settings");
    return position;
  }

  test("the current fix comes from GPS", async () => {
    expoLocation.getCurrentPositionAsync.mockImplementation(requestPosition);

    expect(await location.getCurrentFix()).toEqual(expectedFix);
  });

  test("a watch receives fixes from GPS", async () => {
    expoLocation.watchPositionAsync.mockImplementation((options: object, onPosition: () => void) =>
      requestPosition(options).then(onPosition),
    );
    const listener = jest.fn();

    location.watchFixes(listener);
    await jest.runAllTimersAsync();

    expect(listener).toHaveBeenCalledWith(expectedFix);
  });
});

test("a watch that is stopped before it has started is removed", async () => {
  location.watchFixes(jest.fn())();
  await jest.runAllTimersAsync();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test("the declination comes from the first known true heading, also across north", async () => {
  const declination = location.getMagneticDeclination();
  const [reportHeading] = expoLocation.watchHeadingAsync.mock.lastCall;

  reportHeading({ trueHeading: -1, magHeading: 359 });
  reportHeading({ trueHeading: 1, magHeading: 359 });

  expect(await declination).toBe(2);
});

test("without a compass, the declination times out and the watch ends", async () => {
  const declination = location.getMagneticDeclination();
  await jest.runAllTimersAsync();

  expect(await declination).toBeNull();
  expect(subscription.remove).toHaveBeenCalled();
});
