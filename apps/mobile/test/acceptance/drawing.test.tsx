import { createLocalPlane, type Point } from "@neerbhoomi/app/src/services/geometry/plane";
import type { LocationAccess, LocationFix } from "@neerbhoomi/app/src/services/platform/location";
import { standInServices } from "@neerbhoomi/dev/standIns";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  drawAtLocation,
  fakeMap,
  getMapCamera,
  listSteps,
  RECTANGLE,
  tapMap,
} from "../support/drawing";
import { chooseOption, getPathname, pressButton, renderApp, t } from "../support/renderApp";
import { stallRequests } from "../support/stallRequests";

const plane = createLocalPlane({ lat: 30.83, lon: 75.64 });

async function renderEditor(access: LocationAccess = "granted") {
  const listeners = new Set<(fix: LocationFix) => void>();
  const phone = { isScreenAwake: false };
  const location = {
    ...standInServices.location,
    requestAccess: async () => access,
    watchFixes(listener: (fix: LocationFix) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  const wakeLock = {
    keepScreenAwake() {
      phone.isScreenAwake = true;
      return () => void (phone.isScreenAwake = false);
    },
  };

  async function startWalk(buttonName = t("drawing:walk.start")) {
    await chooseOption("Walk");
    await pressButton(buttonName);
    await waitFor(() => expect(listeners.size).toBe(1));
  }

  function reportFixes(points: Point[], accuracyM = 4) {
    for (const point of points) {
      act(() =>
        listeners.forEach((listener) => listener({ ...plane.unproject(point), accuracyM })),
      );
    }
  }

  const app = await renderApp({
    scenario: "no_fields",
    route: "/fields",
    services: { map: fakeMap, location, wakeLock },
  });
  await screen.findByText(t("fields:empty.title"));
  await pressButton(t("fields:addField"));
  return { ...app, phone, startWalk, reportFixes };
}

async function searchPlaces(text: string) {
  await pressButton(t("drawing:search.placeholder"));
  fireEvent.changeText(screen.getByPlaceholderText(t("drawing:search.placeholder")), text);
}

describe("tap mode", () => {
  test("a tap on a side of the closed shape inserts a corner", async () => {
    await renderEditor();
    await drawAtLocation(RECTANGLE);
    await pressButton("Corner 1");

    tapMap([{ x: 0, y: 40 }]);

    expect(screen.getByText(/^0\.65\sha ·/)).toBeOnTheScreen();
  });

  test("a selected corner can be removed", async () => {
    await renderEditor();
    await drawAtLocation(RECTANGLE);
    await pressButton("Corner 2");

    await pressButton(t("drawing:removeCorner"));

    expect(screen.getByText(/^0\.30\sha ·/)).toBeOnTheScreen();
  });

  test("going back from a one-point shape asks first and saves nothing", async () => {
    const { api } = await renderEditor();
    await drawAtLocation(RECTANGLE.slice(0, 1));

    act(() => router.back());
    await pressButton(t("common:actions.discard"));

    await waitFor(() => expect(getPathname()).toBe("/fields"));
    expect((await api.request("GET /fields")).items).toEqual([]);
  });
});

describe("walk mode", () => {
  test("a walk that the system killed is resumed and finished", async () => {
    const { startWalk, reportFixes, restart } = await renderEditor();
    await startWalk();
    reportFixes(listSteps(RECTANGLE.slice(0, 2)));

    await restart("/field/new");
    await screen.findByText(t("drawing:walk.interrupted"));
    await startWalk(t("drawing:walk.resume"));
    reportFixes(listSteps(RECTANGLE.slice(1)));
    await pressButton(t("drawing:walk.finish"));

    expect(await screen.findByText(/^0\.60\sha ·/)).toBeOnTheScreen();
  });

  test("fixes worse than 10 m are shown as weak GPS and not recorded", async () => {
    const { startWalk, reportFixes } = await renderEditor();
    await startWalk();

    reportFixes(RECTANGLE, 18);

    expect(screen.getByText(t("drawing:walk.weak"))).toBeOnTheScreen();
    expect(screen.getByText("0 m")).toBeOnTheScreen();
  });

  test("a position from before the walk is not recorded", async () => {
    const { startWalk, reportFixes } = await renderEditor();
    await drawAtLocation([]);
    await startWalk();

    reportFixes(listSteps(RECTANGLE.slice(0, 2)));

    expect(screen.getByText("100 m")).toBeOnTheScreen();
  });

  test("the screen stays awake until the walk is paused", async () => {
    const { phone, startWalk, reportFixes } = await renderEditor();
    await startWalk();
    reportFixes(RECTANGLE);
    expect(phone.isScreenAwake).toBe(true);

    await pressButton(t("drawing:walk.pause"));

    expect(phone.isScreenAwake).toBe(false);
  });

  test("a walk that is resumed far from its end sends the farmer back", async () => {
    const { startWalk, reportFixes } = await renderEditor();
    await startWalk();
    reportFixes([{ x: 0, y: 0 }]);
    await pressButton(t("drawing:walk.pause"));
    reportFixes([{ x: 117, y: 0 }]);

    await pressButton(t("drawing:walk.resume"));

    expect(screen.getByText("Go to the end of the line")).toBeOnTheScreen();
  });

  test("a side that cannot be walked is joined with a straight line", async () => {
    const { startWalk, reportFixes } = await renderEditor();
    await startWalk();
    reportFixes(RECTANGLE.slice(0, 2));

    await pressButton(t("drawing:walk.gap.bridge"));

    expect(screen.getByText("100 m")).toBeOnTheScreen();
  });

  test("without permission, the farmer can tap the corners instead", async () => {
    await renderEditor("denied");
    await chooseOption("Walk");

    await pressButton(t("drawing:walk.tapInstead"));

    expect(screen.getByRole("radio", { name: "Tap" })).toBeChecked();
  });
});

describe("place search", () => {
  test("a misspelled town moves the map to it", async () => {
    await renderEditor();
    await searchPlaces("Ludhiyana");

    fireEvent.press((await screen.findAllByText("Ludhiana"))[0]!);

    expect(getMapCamera()).toEqual({
      lat: expect.closeTo(30.9, 1),
      lon: expect.closeTo(75.85, 1),
      zoom: 16,
    });
  });

  test("a place with an imprecise position opens a wider map", async () => {
    await renderEditor();
    await searchPlaces("Rampura, Fazilka");

    fireEvent.press((await screen.findAllByText(/rough position/))[0]!);

    expect(getMapCamera().zoom).toBe(12);
  });

  test("a short link is answered with what to paste instead", async () => {
    await renderEditor();

    await searchPlaces("https://maps.example/Xy12AbC");

    expect(await screen.findByText(t("drawing:search.linkMessage"))).toBeOnTheScreen();
  });

  test("an unanswered search replaces the previous results with a loading state", async () => {
    await renderEditor();
    await searchPlaces("Jagraon");
    await screen.findAllByText("Jagraon");
    stallRequests("/places");

    fireEvent.changeText(screen.getByPlaceholderText(t("drawing:search.placeholder")), "Nagpur");

    await screen.findByLabelText(t("drawing:search.loading"));
    expect(screen.queryByText("Jagraon")).toBeNull();
  });

  test("without results, the location and PIN search are offered", async () => {
    await renderEditor();

    await searchPlaces("Xqzzyx");

    await screen.findByText(t("drawing:search.noneTitle"));
    expect(screen.getByText(t("drawing:search.locateHint"))).toBeOnTheScreen();
    expect(screen.getByText(t("drawing:search.byPin"))).toBeOnTheScreen();
  });
});
