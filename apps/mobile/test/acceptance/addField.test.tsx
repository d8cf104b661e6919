import type { ApiClient } from "@neerbhoomi/api";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  answerQuestions,
  chooseSowingDate,
  drawAtLocation,
  fakeMap,
  RECTANGLE,
} from "../support/drawing";
import { chooseOption, pressButton, renderApp, setOnline, t } from "../support/renderApp";
import { stallRequests } from "../support/stallRequests";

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
  await answerQuestions();

  await saveAndReturnToList();

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(screen.getByText("Wheat · 1.5 acres (0.60 ha)")).toBeOnTheScreen();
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
  await answerQuestions();
  await screen.findByText(t("fields:soil.detected", { district: "Ludhiana" }));

  await saveAndReturnToList();

  expect(await waitForServerField(api)).toMatchObject({ soilType: "alluvial", soilDetected: true });
});

test("the farmer's soil replaces the detected one", async () => {
  const { api } = await renderFields();
  await openDetails();
  await answerQuestions();
  fireEvent.press(await screen.findByText("Alluvial"));
  await chooseOption(/Sandy/);

  await saveAndReturnToList();

  expect(await waitForServerField(api)).toMatchObject({ soilType: "sandy", soilDetected: false });
});

test("a save before the soil's look-up has answered stores the soil of the area", async () => {
  const { api } = await renderFields();
  const releaseRequests = stallRequests("/soil");
  await openDetails();
  await answerQuestions();
  await pressButton(t("fields:form.save"));

  releaseRequests();

  expect(await waitForServerField(api)).toMatchObject({ soilType: "alluvial" });
});

test("a transplanted crop asks for its transplanting date", async () => {
  await renderFields();
  await openDetails();

  await chooseOption("Paddy");

  expect(screen.getByText("When did you transplant?")).toBeOnTheScreen();
});

test("a date outside the crop's season is questioned", async () => {
  await renderFields();
  await openDetails();
  await chooseOption("Mustard");

  await chooseOption("Today");

  expect(
    screen.getByText("Mustard is usually sown from 1 October to 31 October."),
  ).toBeOnTheScreen();
});

test("moving the sowing date past the last watering asks for the watering again", async () => {
  await renderFields();
  await openDetails();
  await answerQuestions();
  fireEvent.press(screen.getByText("Last watering"));
  await chooseOption("Another day");
  await pressButton(t("common:actions.previousMonth"));
  fireEvent.press(screen.getByText("1"));
  fireEvent.press(await screen.findByText("Sowing date"));

  await chooseSowingDate("2 weeks ago");

  expect(screen.getByText("When did you last water?")).toBeOnTheScreen();
});

test("after a restart, Fields offers to resume the form with its answers", async () => {
  const { api, restart } = await renderFields();
  await openDetails();
  await chooseOption("Mustard");
  await chooseSowingDate("Today");
  await restart("/fields");

  await pressButton(t("fields:draft.resume"));
  await chooseOption("Drip");
  await pressButton(t("fields:form.save"));

  expect(await waitForServerField(api)).toMatchObject({ activeSeason: { cropCode: "mustard" } });
});

test("a field added with no network survives a restart and reaches the server later", async () => {
  const { api, restart } = await renderFields();
  await openDetails();
  await screen.findByRole("radio", { name: "Wheat" });
  setOnline(false);
  await restart("/field/new");
  await answerQuestions();
  await chooseOption(/Sandy/);
  await saveAndReturnToList();
  await restart("/fields");
  await screen.findByText("Waiting to sync");

  setOnline(true);

  expect(await waitForServerField(api)).toMatchObject({ name: "Field 1" });
  expect(await screen.findByText("Pending")).toBeOnTheScreen();
});
