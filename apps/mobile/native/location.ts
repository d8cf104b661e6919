import type { LocationFix, LocationService } from "@neerbhoomi/app/src/services/platform/location";
import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
  type LocationObject,
} from "expo-location";

const HEADING_TIMEOUT_MS = 5_000;
/** GPS works without Google's location accuracy, but a request fails if its dialog is declined. */
const WITHOUT_DIALOG = { mayShowUserSettingsDialog: false };

/** For calls whose failure the screen shows as a missing result, such as no fix. */
function ignoreError(): undefined {
  return undefined;
}

function convertFix({ coords }: LocationObject): LocationFix {
  // Android reports 0 and iOS a negative radius for an unknown accuracy.
  const accuracyM = coords.accuracy && coords.accuracy > 0 ? coords.accuracy : Infinity;
  return { lat: coords.latitude, lon: coords.longitude, accuracyM };
}

export const location: LocationService = {
  async requestAccess() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return permission.canAskAgain ? "denied" : "blocked";
    // An approximate location is kilometres off.
    if (permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced") {
      return "blocked";
    }
    if (await hasServicesEnabledAsync()) return "granted";
    // Android offers to switch location on, and rejects if the user declines.
    await enableNetworkProviderAsync().catch(ignoreError);
    return (await hasServicesEnabledAsync()) ? "granted" : "disabled";
  },

  getCurrentFix: async () =>
    convertFix(await getCurrentPositionAsync({ ...WITHOUT_DIALOG, accuracy: Accuracy.High })),

  watchFixes(listener) {
    const subscription = watchPositionAsync(
      {
        ...WITHOUT_DIALOG,
        accuracy: Accuracy.BestForNavigation,
        timeInterval: 1_000,
        distanceInterval: 0,
      },
      (position) => listener(convertFix(position)),
    ).catch(ignoreError);
    return () => void subscription.then((watcher) => watcher?.remove());
  },

  // getHeadingAsync is not used: without a compass it neither settles nor stops listening.
  getMagneticDeclination: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => finishWatching(null), HEADING_TIMEOUT_MS);
      const subscription = watchHeadingAsync(({ trueHeading, magHeading }) => {
        if (trueHeading >= 0) finishWatching(((trueHeading - magHeading + 540) % 360) - 180);
      }).catch(ignoreError);

      function finishWatching(declination: number | null) {
        clearTimeout(timer);
        void subscription.then((watcher) => watcher?.remove());
        resolve(declination);
      }
    }),
};
