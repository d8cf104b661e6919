import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { pressButton, renderApp, setOnline, t } from "../support/renderApp";

const CLOUDED_NOTE = /^Clouded\. Showing /;

async function renderFieldDetail(state: string) {
  const app = await renderApp({ scenario: `satellite_${state}`, route: "/field/{fieldId}" });
  const path = { fieldId: app.fieldIds[0]! };
  const scenes = await app.api.request("GET /fields/{fieldId}/scenes", { path });
  return { ...app, ...scenes, path };
}

function formatLongDate(date: string): string {
  const format = { day: "numeric", month: "long", timeZone: "UTC" } as const;
  return new Date(date).toLocaleDateString("en-GB", format);
}

function findImageTile(date: string, state: { checked?: boolean } = {}) {
  return screen.findByRole("radio", {
    name: RegExp(`^Image of ${formatLongDate(date)}`),
    ...state,
  });
}

test("acceptance check 6: a scene with 60 % cloud shows the previous scene with the clouded note", async () => {
  const { items } = await renderFieldDetail("clouded");
  const previousScene = items.find((scene) => scene.status === "ready")!;

  await screen.findByText(`Clouded. Showing ${formatLongDate(previousScene.date)}`);

  expect(items[0]).toMatchObject({ status: "cloudy", cloudPct: expect.closeTo(60, 0) });
  expect(screen.getByRole("button", { name: /60\s% cloud over the field/ })).toBeOnTheScreen();
  expect(await findImageTile(previousScene.date, { checked: true })).toBeOnTheScreen();
  expect(screen.getByText(previousScene.indices!.ndvi.mean.toFixed(2))).toBeOnTheScreen();
});

test("the last heatmap and its guidance are shown after a restart offline", async () => {
  const { restart, path } = await renderFieldDetail("clouded");
  await screen.findByText(CLOUDED_NOTE);

  setOnline(false);
  await restart(`/field/${path.fieldId}`);

  expect(await screen.findByText(CLOUDED_NOTE)).toBeOnTheScreen();
  expect(screen.getByText(/^Stressed [1-9]/)).toBeOnTheScreen();
});

test("an index chip changes the figures", async () => {
  const { items } = await renderFieldDetail("ready");

  fireEvent.press(await screen.findByRole("radio", { name: /MSI/ }));

  expect(await screen.findByText(items[0]!.indices!.msi.mean.toFixed(2))).toBeOnTheScreen();
});

test("a tap on the map shows that zone's five values", async () => {
  await renderFieldDetail("ready");
  await screen.findByText(/^Healthy \d/);

  const nativeEvent = { locationX: Dimensions.get("window").width / 2, locationY: 150 };
  fireEvent(screen.getByLabelText(t("satellite:mapLabel")), "responderRelease", { nativeEvent });

  expect(await screen.findAllByText(/^Field -?\d\.\d\d$/)).toHaveLength(5);
});

test("the season's first image is loaded on demand and shows no stress on seedlings", async () => {
  const { passes } = await renderFieldDetail("ready");

  fireEvent.press(await findImageTile(passes.find((pass) => pass.status === "ready")!.date));

  await screen.findByText(t("satellite:classes.small"));
  expect(screen.queryByText(/^Stressed/)).toBeNull();
});

test("a field that was never clear is told how to test its soil", async () => {
  await renderFieldDetail("never_clear");

  await pressButton(t("satellite:guidance.steps"));

  expect(await screen.findByText(/Squeeze soil/)).toBeOnTheScreen();
});

test("trying a failed scene again makes it pending", async () => {
  await renderFieldDetail("failed");
  await screen.findByText("Could not get the satellite image");

  fireEvent.press(screen.getByLabelText(t("common:actions.retry")));

  expect(await screen.findByText("Getting the first satellite image")).toBeOnTheScreen();
});

test("a tap on a dot of the chart opens its image", async () => {
  const { passes } = await renderFieldDetail("ready");
  const chart = await screen.findByLabelText("Health through the season");

  fireEvent(chart, "responderRelease", { nativeEvent: { locationX: 32 } });

  const { date } = passes.find((pass) => pass.status === "ready")!;
  expect(await findImageTile(date, { checked: true })).toBeOnTheScreen();
});
