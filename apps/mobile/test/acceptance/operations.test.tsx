import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { chooseOption, pressButton, renderApp, setOnline, t } from "../support/renderApp";

const UREA_TITLE = /^Give .* of urea$/;

type App = Awaited<ReturnType<typeof renderApp>>;

async function fetchOperations({ api, fieldIds }: App) {
  const path = { fieldId: String(fieldIds[0]) };
  return (await api.request("GET /fields/{fieldId}/operations", { path })).items;
}

async function completeFertilizer() {
  await screen.findByText(UREA_TITLE);
  // It waits for a watering, so it is listed after the scouting.
  const button = screen.getAllByRole("button", { name: t("operations:week.done") }).at(-1);
  if (button) fireEvent.press(button);
}

function renderSeason(scenario: string) {
  return renderApp({ scenario, route: "/field/{fieldId}/season" });
}

describe("Also this week", () => {
  test("Done records the advised product and amount", async () => {
    const app = await renderApp({ scenario: "operations_due" });

    await completeFertilizer();

    await waitFor(async () =>
      expect(await fetchOperations(app)).toMatchObject([{ productCode: "urea", amountKg: 40 }]),
    );
  });

  test("an operation completed offline stays completed after a restart", async () => {
    const { restart } = await renderApp({ scenario: "operations_due" });
    await screen.findByText(UREA_TITLE);
    setOnline(false);

    await completeFertilizer();
    await restart();

    await screen.findByText("Look for yellow rust");
    expect(screen.queryByText(UREA_TITLE)).toBeNull();
  });

  test("Undo brings the operation back offline", async () => {
    await renderApp({ scenario: "operations_due" });
    await screen.findByText(UREA_TITLE);
    setOnline(false);
    await completeFertilizer();

    await pressButton(t("common:actions.undo"));

    expect(await screen.findByText(UREA_TITLE)).toBeOnTheScreen();
  });

  test("a recorded spray warns against harvesting", async () => {
    await renderApp({ scenario: "operations_sprayed" });

    expect(await screen.findByText(/^No harvest before/)).toBeOnTheScreen();
  });
});

describe("the operation sheet", () => {
  test("a spray found by its brand gets the registered waiting period", async () => {
    const app = await renderSeason("operations_sprayed");
    await pressButton(/Propiconazole/);
    fireEvent.changeText(screen.getByLabelText(t("operations:form.waitingDays")), "2");

    fireEvent.changeText(
      screen.getByPlaceholderText(t("operations:form.searchSpray")),
      "amistar top",
    );
    await chooseOption(/difenoconazole/i);
    await pressButton(t("common:actions.save"));

    await waitFor(async () =>
      expect(await fetchOperations(app)).toMatchObject([{ waitingDays: 35 }]),
    );
  });

  test("an impossible amount is refused beside its field", async () => {
    await renderSeason("operations_sprayed");
    await pressButton(/Propiconazole/);
    await chooseOption(t("operations:kinds.fertilizer"));

    fireEvent.changeText(await screen.findByLabelText(t("operations:form.amount")), "90000");
    await pressButton(t("common:actions.save"));

    expect(await screen.findByText(/^Enter a weight above 0/)).toBeOnTheScreen();
  });

  test("Delete removes the record", async () => {
    const app = await renderSeason("operations_sprayed");
    await pressButton(/Propiconazole/);

    await pressButton(t("common:actions.delete"));

    await waitFor(async () => expect(await fetchOperations(app)).toEqual([]));
  });
});

test("the harvest sheet warns of a spray's waiting period", async () => {
  await renderSeason("operations_sprayed");

  await pressButton("Harvested");

  expect(await screen.findByText(/^No harvest before/)).toBeOnTheScreen();
});

describe("a rainfed field", () => {
  test("moist soil turns waiting into sowing", async () => {
    await renderApp({ scenario: "operations_wait_to_sow" });

    await pressButton(new RegExp(t("operations:sowing.checkTitle")));
    await chooseOption(/Moist/);
    await pressButton(t("common:actions.save"));

    expect(await screen.findByText("Sow now")).toBeOnTheScreen();
  });

  test("corrected rain counts towards sowing", async () => {
    await renderApp({ scenario: "operations_wait_to_sow" });

    await pressButton(t("operations:rain.correct"));
    await chooseOption(t("irrigation:rain.amounts.heavy"));
    await pressButton(t("common:actions.save"));

    expect(await screen.findByText("82 mm has fallen")).toBeOnTheScreen();
  });

  test("I have sown starts the season on the chosen day", async () => {
    const { api } = await renderApp({ scenario: "operations_sow" });

    await pressButton(t("operations:sowing.confirm"));
    await chooseOption("7 January 2027");

    await screen.findByText("The soil has enough water");
    const [field] = (await api.request("GET /fields")).items;
    expect(field?.activeSeason.sowingDate).toBe("2027-01-07");
  });

  test("Not sown yet withdraws an assumed sowing", async () => {
    await renderApp({ scenario: "operations_assumed_sowing" });

    await pressButton(t("irrigation:actions.pickDay"));
    await pressButton(t("operations:sowing.notYet"));

    expect(await screen.findByText(t("operations:sowing.confirm"))).toBeOnTheScreen();
  });

  test("a dry spell lists the steps of the crop's stage", async () => {
    await renderApp({ scenario: "operations_dry_spell" });

    expect(await screen.findByText("Spread no fertilizer until it rains.")).toBeOnTheScreen();
  });
});
