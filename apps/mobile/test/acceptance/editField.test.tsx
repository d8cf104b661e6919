import { POLL_INTERVAL_MS } from "@neerbhoomi/app/src/hooks/fields/useFields";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shortenInterval } from "../support/clock";
import { fakeMap, RECTANGLE, tapMap } from "../support/drawing";
import { chooseOption, pressButton, renderApp, t } from "../support/renderApp";

afterEach(() => jest.restoreAllMocks());

async function renderEditor() {
  const app = await renderApp({
    scenario: "field_list",
    route: "/field/{fieldId}/edit",
    services: { map: fakeMap },
  });
  const path = { fieldId: app.fieldIds[0]! };
  return { ...app, fetchField: () => app.api.request("GET /fields/{fieldId}", { path }) };
}

async function redrawBoundary(cornerCount: number) {
  fireEvent.press(await screen.findByText(t("fields:form.editBoundary")));
  await pressButton(t("drawing:startOver"));
  tapMap(RECTANGLE.slice(0, cornerCount));
}

test.each(["drawing:useBoundary", "common:actions.close"])(
  "a redrawn boundary that is left with %s reaches the server",
  async (buttonKey) => {
    const { fetchField } = await renderEditor();
    await redrawBoundary(3);
    await pressButton(t("drawing:closeShape"));
    await pressButton(t(buttonKey));

    await pressButton(t("fields:form.save"));

    await waitFor(async () => expect((await fetchField()).areaHa).toBeCloseTo(0.3));
  },
);

test("an unfinished boundary is replaced by the old one only after a confirmation", async () => {
  await renderEditor();
  await redrawBoundary(1);
  await pressButton(t("common:actions.close"));

  await pressButton(t("common:actions.discard"));

  expect(screen.getByText("1.5 acres (0.60 ha)")).toBeOnTheScreen();
});

test("an orchard keeps its planting date after a mistaken tap on another crop", async () => {
  await renderApp({ scenario: "old_mango", route: "/field/{fieldId}/edit" });
  fireEvent.press(await screen.findByText("Mango"));
  await chooseOption("Wheat");
  await pressButton(t("common:actions.back"));
  fireEvent.press(screen.getByText("Wheat"));
  await chooseOption(t("seasons:crop.more"));

  fireEvent.press(screen.getAllByRole("radio", { name: "Mango" })[0]!);

  expect(screen.getByText("15 July 2015")).toBeOnTheScreen();
});

test("Fields keeps polling while the image of a month-old field is pending", async () => {
  shortenInterval(POLL_INTERVAL_MS);
  const { api, fieldIds } = await renderApp({ scenario: "old_mango", route: "/fields" });
  await screen.findByText("Pending");

  const body = { name: "Changed on the server" };
  await api.request("PATCH /fields/{fieldId}", { path: { fieldId: fieldIds[0]! }, body });

  expect(await screen.findByText(body.name)).toBeOnTheScreen();
});
