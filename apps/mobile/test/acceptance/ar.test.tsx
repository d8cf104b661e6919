import { standInServices } from "@neerbhoomi/dev/standIns";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { pressButton, renderApp, setOnline, t } from "../support/renderApp";

const scenario = "satellite_ready";
const route = "/field/{fieldId}/ar";

test("the AR view leads to a stressed zone after a start without a network", async () => {
  const { fieldIds, restart } = await renderApp({ scenario, route: "/fields" });
  await screen.findByText("Canal plot");
  setOnline(false);

  await restart(`/field/${fieldIds[0]}/ar`);

  expect(await screen.findByText(t("ar:targets.stressed"))).toBeOnTheScreen();
});

test("on arrival, the farmer's answer ends the guidance to that part", async () => {
  const { api, fieldIds, restart } = await renderApp({ scenario, route: "/fields" });
  const fieldId = fieldIds[0]!;
  const { zones, overview } = await api.request("GET /fields/{fieldId}", { path: { fieldId } });
  const { lat, lon } = zones[overview.image!.zoneConditions.indexOf("stressed")]!;
  await restart(`/field/${fieldId}/ar`);
  await screen.findByText(t("ar:targets.stressed"));
  act(() => Reflect.get(globalThis, "standInControls").location.setFix({ lat, lon, accuracyM: 3 }));

  await pressButton(t("insights:inspection.action"));
  fireEvent.press(await screen.findByLabelText(t("insights:inspection.outcomes.nothing_wrong")));

  expect(await screen.findByText(t("ar:conditions.healthy.title"))).toBeOnTheScreen();
});

test.each([
  ["satellite_partly_clouded", "healthy"],
  ["satellite_small_crop", "small"],
  ["satellite_ripening", "ripening"],
  ["satellite_unconfirmed_drop", "unconfirmed"],
  ["satellite_never_clear", "covered"],
])("%s has no stressed zone to walk to", async (scenario, condition) => {
  await renderApp({ scenario, route });

  expect(await screen.findByText(t(`ar:conditions.${condition}.title`))).toBeOnTheScreen();
});

test("without a compass, the map guides and the camera is not requested", async () => {
  const camera = { ...standInServices.camera, requestAccess: jest.fn() };
  await renderApp({
    scenario,
    route,
    services: { camera },
    standIns: { motion: { hasCompass: false } },
  });

  expect(await screen.findByText(t("ar:instructions.northEast"))).toBeOnTheScreen();
  expect(camera.requestAccess).not.toHaveBeenCalled();
});

test("the camera replaces the map once it is allowed", async () => {
  const requestAccess = jest.fn().mockResolvedValueOnce("denied").mockResolvedValue("granted");
  await renderApp({
    scenario,
    route,
    services: { camera: { ...standInServices.camera, requestAccess } },
  });

  await pressButton(t("ar:camera.allow"));

  expect(await screen.findByRole("button", { name: t("ar:showMap") })).toBeOnTheScreen();
});

test("leaving the view stops GPS, the compass and the wake lock", async () => {
  const stop = jest.fn();
  const start = jest.fn(() => stop);
  const services = {
    location: { ...standInServices.location, watchFixes: start },
    wakeLock: { keepScreenAwake: start },
    motion: { ...standInServices.motion, watchSamples: start },
  };
  await renderApp({ scenario, route: "/field/{fieldId}", services });
  await pressButton(new RegExp(t("ar:title")));
  await waitFor(() => expect(start).toHaveBeenCalledTimes(3));

  await pressButton(t("common:actions.back"));

  await waitFor(() => expect(stop).toHaveBeenCalledTimes(3));
});
