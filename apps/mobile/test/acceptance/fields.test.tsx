import { buildSquare } from "@neerbhoomi/app/src/services/fields/testBuilders";
import { themes } from "@neerbhoomi/ui";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { Path } from "react-native-svg";
import { chooseSowingDate, fakeMap } from "../support/drawing";
import { openStoredQueue } from "../support/queue";
import { chooseOption, pressButton, renderApp, setOnline, t } from "../support/renderApp";

// The offline heatmap must come from the field list alone, as it does before any prefetch.
jest.mock("@neerbhoomi/app/src/hooks/session/usePrefetch", () => ({ usePrefetch() {} }));

async function renderField(scenario: string, screenName = "") {
  const app = await renderApp({
    scenario,
    route: `/field/{fieldId}/${screenName}`,
    services: { map: fakeMap },
  });
  const path = { fieldId: app.fieldIds[0]! };
  return { ...app, path, fetchField: () => app.api.request("GET /fields/{fieldId}", { path }) };
}

async function chooseMenuAction(key: string) {
  await pressButton(t("fields:menu.label"));
  fireEvent.press(screen.getAllByText(t(key))[0]!);
}

async function listHeatmapColors(): Promise<string[]> {
  const map = await screen.findByLabelText(t("satellite:mapLabel"));
  const colors = within(map)
    .UNSAFE_getAllByType(Path)
    .map((path) => path.props.fill);
  return colors.filter((color) => themes.light.scales.health.includes(color));
}

test("acceptance check 10: changing Wheat to Mustard closes the old season and history keeps both", async () => {
  const { api, path } = await renderField("field_list");
  fireEvent.press(await screen.findByText("Change crop"));
  await chooseOption("Mustard");

  await pressButton(t("seasons:change.confirm"));

  await chooseMenuAction("seasons:title");
  await pressButton("Mustard 2027");
  expect(await screen.findByRole("radio", { name: /Wheat 2026–27/ })).toBeOnTheScreen();
  expect((await api.request("GET /fields/{fieldId}/seasons", { path })).items).toMatchObject([
    { cropCode: "mustard", status: "active", endDate: null },
    { cropCode: "wheat", status: "closed", endDate: expect.any(String) },
  ]);
});

test("acceptance check 11: in airplane mode, fields and the last heatmap are visible and the call button is disabled", async () => {
  const { api, restart } = await renderApp({ scenario: "field_list", route: "/fields" });
  const [firstField] = (await api.request("GET /fields")).items;
  await screen.findByText("Well side");

  setOnline(false);
  await restart("/fields");

  expect(await screen.findByText("Well side")).toBeOnTheScreen();
  fireEvent.press(screen.getByText(/^Wheat · 1.5 acres/));
  expect(await listHeatmapColors()).toHaveLength(firstField!.zones.length);
  await restart("/assistant");
  expect(await screen.findByRole("button", { name: "No connection" })).toBeDisabled();
});

test("an edited name reaches the server", async () => {
  const { fetchField } = await renderField("field_list");
  await chooseMenuAction("fields:menu.edit");
  fireEvent.changeText(await screen.findByLabelText(t("fields:form.name")), "North plot");

  await pressButton(t("fields:form.save"));

  expect(await screen.findByRole("heading", { name: "North plot" })).toBeOnTheScreen();
  await waitFor(async () => expect((await fetchField()).name).toBe("North plot"));
});

test("a field with unsaved edits is deleted after a confirmation", async () => {
  const { fetchField } = await renderField("field_list", "edit");
  fireEvent.changeText(await screen.findByLabelText(t("fields:form.name")), "North plot");
  await pressButton(t("fields:menu.delete"));
  await screen.findByText(t("fields:delete.message"));

  fireEvent.press(screen.getAllByRole("button", { name: t("fields:menu.delete") }).at(-1)!);

  expect(await screen.findByText(/^4 fields/)).toBeOnTheScreen();
  await waitFor(() => expect(fetchField()).rejects.toMatchObject({ status: 404 }));
});

test("a field that the server rejected can be corrected", async () => {
  const app = await renderApp({ scenario: "no_fields" });
  const { api, restart } = app;
  openStoredQueue(app).enqueue("POST /fields", {
    body: {
      id: randomUUID(),
      name: "Well side",
      boundary: buildSquare(80),
      soilType: "red",
      irrigationType: "drip",
      cropCode: "wheat",
      sowingDate: "2001-01-01",
      durationDays: 150,
    },
  });
  await restart("/fields");
  fireEvent.press(await screen.findByText(t("fields:statuses.rejected")));
  await pressButton(t("sync:notice.review"));
  await pressButton(t("sync:correct"));
  fireEvent.press(await screen.findByText("Sowing date"));
  await chooseSowingDate("1 month ago");

  await pressButton(t("fields:form.save"));

  await waitFor(async () =>
    expect((await api.request("GET /fields")).items).toMatchObject([{ name: "Well side" }]),
  );
});
