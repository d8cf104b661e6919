import type { Vector } from "@neerbhoomi/app/src/services/ar/vector";
import type { MotionSample, MotionService } from "@neerbhoomi/app/src/services/platform/motion";
import { Accelerometer, DeviceMotion, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";

const UPDATE_INTERVAL_MS = 50;

async function subscribeToSensors(listener: (sample: MotionSample) => void) {
  // Android offers DeviceMotion only on a phone with a gyroscope.
  const hasGyroscope = await DeviceMotion.isAvailableAsync();
  const platform = Platform.OS === "ios" ? "ios" : "android";
  let magneticField: Vector | undefined;

  for (const sensor of [Magnetometer, hasGyroscope ? DeviceMotion : Accelerometer])
    sensor.setUpdateInterval(UPDATE_INTERVAL_MS);
  const magnetometerSubscription = Magnetometer.addListener((measurement) => {
    magneticField = measurement;
  });
  const tiltSubscription = hasGyroscope
    ? DeviceMotion.addListener(({ rotation }) => {
        // Despite its type, rotation is absent from Android's first events.
        if (magneticField && rotation) listener({ platform, magneticField, rotation });
      })
    : Accelerometer.addListener((acceleration) => {
        if (magneticField) listener({ platform, magneticField, acceleration });
      });
  return [magnetometerSubscription, tiltSubscription];
}

export const motion: MotionService = {
  hasCompass: () => Magnetometer.isAvailableAsync(),

  watchSamples(listener) {
    const subscriptions = subscribeToSensors(listener);
    return () => void subscriptions.then((items) => items.forEach((item) => item.remove()));
  },
};
