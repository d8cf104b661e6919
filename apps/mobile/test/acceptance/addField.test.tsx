import type { ApiClient } from "@neerbhoomi/api";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { drawAtLocation, fakeMap, RECTANGLE } from "../support/drawing";
import { chooseOption, pressButton, renderApp, setOnline, t } from "../support/renderApp";

async function renderFields() {
  const app = await renderApp({
    scenario: "no_fields",
    route: "/fields",
    services: { map: fakeMap },
  });
  await screen.findByText(t("fields:empty.title"));
  return app;
}

async function openDetails() {
  await pressButton(t("fields:addField"));
  await drawAtLocation(RECTANGLE);
  await pressButton(t("drawing:next"));
}

async function saveAndReturnToList() {
  await pressButton(t("fields:form.save"));
  await screen.findByRole("button", { name: t("fields:menu.label") });
  await pressButton(t("common:actions.back"));
}

function waitForServerField(api: ApiClient) {
  return waitFor(async () => {
    const { items } = await api.request("GET /fields");
    expect(items).toHaveLength(1);
    return items[0]!;
  });
}

test("acceptance check 4: a 4-point boundary saved with Wheat shows its area in ha and status pending", async () => {
  const { api } = await renderFields();
  await openDetails();
  await chooseOption("Wheat");

  await saveAndReturnToList();

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(screen.getByText("Wheat · 0.60 ha (1.5 acres)")).toBeOnTheScreen();
  expect(await waitForServerField(api)).toMatchObject({
    areaHa: expect.closeTo(0.6),
    overview: { sceneStatus: "pending" },
  });
});

test("acceptance check 5: a self-crossing boundary cannot be saved and says so", async () => {
  await renderFields();
  await pressButton(t("fields:addField"));

  await drawAtLocation([0, 2, 1, 3].map((index) => RECTANGLE[index]!));

  expect(await screen.findByText("Boundary crosses itself")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: t("drawing:next") })).toBeDisabled();
  expect(screen.queryByRole("button", { name: t("fields:form.save") })).toBeNull();
});

test("the detected soil is pre-filled and saved as detected", async () => {
  const { api } = await renderFields();
  await openDetails();
  await chooseOption("Wheat");
  await screen.findByText(t("fields:soil.detected", { district: "Ludhiana" }));

  await saveAndReturnToList();

  expect(await waitForServerField(api)).toMatchObject({ soilType: "alluvial", soilDetected: true });
});

test("the farmer's soil replaces the detected one", async () => {
  const { api } = await renderFields();
  await openDetails();
  await chooseOption("Wheat");
  fireEvent.press(await screen.findByText("Alluvial"));
  await chooseOption(/Sandy/);

  await saveAndReturnToList();

  expect(await waitForServerField(api)).toMatchObject({ soilType: "sandy", soilDetected: false });
});

test("a transplanted crop asks for its transplanting date", async () => {
  await renderFields();
  await openDetails();

  await chooseOption("Paddy");

  expect(screen.getByText("Transplanting date")).toBeOnTheScreen();
});

test("only a crop that is already growing asks for its last watering", async () => {
  await renderFields();
  await openDetails();
  expect(screen.queryByText("When did you last water?")).toBeNull();

  await chooseOption("1 month ago");

  expect(screen.getByText("When did you last water?")).toBeOnTheScreen();
});

test("saving without a crop keeps the form and names the mistake", async () => {
  await renderFields();
  await openDetails();
  await screen.findByRole("radio", { name: "Wheat" });

  await pressButton(t("fields:form.save"));

  expect(screen.getAllByText(t("fields:form.cropRequired"))[0]).toBeOnTheScreen();
  expect(screen.getByText("0.60 ha (1.5 acres)")).toBeOnTheScreen();
});

test("a field added with no network survives a restart and reaches the server later", async () => {
  const { api, restart } = await renderFields();
  await openDetails();
  await screen.findByRole("radio", { name: "Wheat" });
  setOnline(false);
  await restart("/field/new");
  await pressButton(t("drawing:next"));
  await chooseOption("Wheat");
  await saveAndReturnToList();
  await restart("/fields");
  await screen.findByText("Waiting to sync");

  setOnline(true);

  expect(await waitForServerField(api)).toMatchObject({ name: "Field 1" });
  expect(await screen.findByText("Pending")).toBeOnTheScreen();
});
