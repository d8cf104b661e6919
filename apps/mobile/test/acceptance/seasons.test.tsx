import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { waitForArchive } from "../support/archive";
import { chooseOption, pressButton, renderApp, setOnline, t } from "../support/renderApp";

const SEASON_ROUTE = "/field/{fieldId}/season";

async function renderSeason(scenario: string, route = SEASON_ROUTE) {
  const app = await renderApp({ scenario, route });
  const path = { fieldId: app.fieldIds[0]! };
  async function expectItems(resource: string, expected: object[]) {
    await waitFor(async () => {
      const { items } = await app.api.send(`GET /fields/{fieldId}/${resource}`, { path });
      expect(items).toMatchObject(expected);
    });
  }
  return { ...app, path, expectItems };
}

async function renderOffline(scenario: string, route = SEASON_ROUTE) {
  const app = await renderSeason(scenario, route);
  await waitForArchive(app);
  setOnline(false);
  return app;
}

async function enterText(key: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(t(key)), text);
  await screen.findByDisplayValue(text);
}

async function changeCropToMustard() {
  fireEvent.press(await screen.findByText("Change crop"));
  await chooseOption("Mustard");
  await pressButton("Start new season");
  await screen.findByText("Mustard 2027");
}

test("a harvest and the suggested next crop, entered offline, reach the server", async () => {
  const { expectItems } = await renderOffline("season_ripe", "/");
  await pressButton("Harvested");
  await enterText("seasons:harvest.yield", "19");
  await pressButton("Save");
  await pressButton("Sow the next crop");
  await pressButton("Start new season");

  setOnline(true);

  await expectItems("seasons", [
    { status: "active" },
    { cropCode: "wheat", isHarvested: true, yieldKg: 1900 },
    { cropCode: "maize" },
  ]);
});

test("a yield in kilograms is questioned", async () => {
  await renderSeason("season_ripe", "/");
  await pressButton("Harvested");
  await enterText("seasons:harvest.yield", "3200");

  await pressButton("Save");

  expect(await screen.findByText(t("seasons:harvest.invalidYield"))).toBeOnTheScreen();
});

test("undoing a harvest puts the crop back", async () => {
  await renderSeason("season_ripe", "/");
  await pressButton("Harvested");
  await pressButton("Save");
  await screen.findByText("The field is empty");

  await pressButton("Undo");

  expect(await screen.findByRole("heading", { name: "Ready to harvest" })).toBeOnTheScreen();
});

test("one tap starts a new season of a ripe crop", async () => {
  const { expectItems } = await renderSeason("season_ripe");

  await pressButton("New season: Wheat");

  await expectItems("seasons", [{ cropCode: "wheat", sowingDate: "2027-01-09" }, {}, {}]);
});

test("undoing a change of crop offline restores the field's crop", async () => {
  const { restart } = await renderOffline("season_current");
  await changeCropToMustard();

  await pressButton("Undo");

  await restart("/fields");
  expect(await screen.findByText(/^Wheat · /)).toBeOnTheScreen();
});

test("a season that was started by mistake can be deleted later", async () => {
  const { expectItems } = await renderSeason("season_current");
  await changeCropToMustard();
  await expectItems("seasons", [{ cropCode: "mustard" }, {}]);

  fireEvent.press(await screen.findByText("Delete this season"));
  await pressButton("Delete");

  await expectItems("seasons", [{ cropCode: "wheat", status: "active" }]);
});

test("a season that was never opened shows its journal offline", async () => {
  const { restart, path } = await renderOffline("season_current", "/");

  await restart(`/field/${path.fieldId}/season`);

  for (const text of [
    "Watered 15 h",
    "14 mm of rain",
    "The soil felt dry",
    /^You saw/,
    /urea/i,
    /rust/i,
  ])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("a stated routine turns the headline into the saving", async () => {
  await renderSeason("season_harvested");
  fireEvent.press(await screen.findByText("Did you save water?"));
  await enterText("seasons:usual.count", "6");
  await enterText("seasons:usual.hours", "15");

  await pressButton("Save");

  expect(await screen.findByText("26 pump hours fewer than usual")).toBeOnTheScreen();
});

test("a watering's sheet reopens with the stored values", async () => {
  await renderSeason("season_current");
  fireEvent.press(await screen.findByText("Watered 15 h"));
  await enterText("irrigation:watering.hours", "3");
  await pressButton("Close");

  fireEvent.press(screen.getByText("Watered 15 h"));

  expect(await screen.findByDisplayValue("15")).toBeOnTheScreen();
});

test("moving rain to a day that has an entry shows a warning", async () => {
  await renderSeason("season_current");
  fireEvent.press(await screen.findByText("4 mm of rain"));
  await pressButton(/^Date: /);

  fireEvent.press(await screen.findByLabelText("3 January 2027"));

  expect(await screen.findByText(/^3 January already has 12/)).toBeOnTheScreen();
});

test("an inspection can be deleted in the journal", async () => {
  const { expectItems } = await renderSeason("season_current");
  fireEvent.press(await screen.findByText("You saw: Pests or disease"));

  await pressButton("Delete");

  await expectItems("inspections", []);
});
