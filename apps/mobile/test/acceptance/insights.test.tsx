import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openStoredQueue } from "../support/queue";
import { pressButton, renderApp, setOnline, t } from "../support/renderApp";

const route = "/field/{fieldId}";

test("tapping a finding's location opens the map of its index", async () => {
  await renderApp({ scenario: "insight_nitrogen_shortage", route });

  fireEvent.press(await screen.findByText(/, about [\d.]+ acres$/));

  expect(await screen.findByRole("radio", { name: /NDRE/, checked: true })).toBeOnTheScreen();
});

test("an inspection resolves the finding", async () => {
  await renderApp({ scenario: "insight_needs_scouting", route });
  await pressButton(t("insights:inspection.action"));

  fireEvent.press(await screen.findByLabelText(t("insights:inspection.outcomes.not_crop")));

  expect(await screen.findByText("The crop looks healthy")).toBeOnTheScreen();
});

test("a double tap in a sheet saves one answer", async () => {
  const app = await renderApp({ scenario: "insight_needs_scouting", route });
  await pressButton(t("insights:inspection.action"));
  const tile = await screen.findByLabelText(t("insights:inspection.outcomes.pests"));

  // fireEvent.press would call the tile's own onPress prop, and bypass Touchable.
  fireEvent(tile, "click");
  fireEvent(tile, "click");

  expect(openStoredQueue(app).getItems()).toHaveLength(1);
});

test("a soil check that is saved offline reaches the server later", async () => {
  const { api, fieldIds } = await renderApp({ scenario: "insight_soil_check", route });
  fireEvent.press(await screen.findByText(t("insights:soilCheck.reasons.unknown_watering")));
  setOnline(false);
  fireEvent.press(await screen.findByLabelText(t("insights:soilCheck.feels.dry.name")));
  await pressButton(t("common:actions.save"));

  setOnline(true);

  const path = { fieldId: fieldIds[0]! };
  await waitFor(async () => {
    const { items } = await api.request("GET /fields/{fieldId}/soil-checks", { path });
    expect(items).toMatchObject([{ feel: "dry" }]);
  });
});

test("the soil check says what the answer changes before it is saved", async () => {
  await renderApp({ scenario: "insight_soil_check", route });
  fireEvent.press(await screen.findByText(t("insights:soilCheck.reasons.unknown_watering")));

  fireEvent.press(await screen.findByLabelText(t("insights:soilCheck.feels.dry.name")));

  expect(await screen.findByText(t("insights:soilCheck.effects.today"))).toBeOnTheScreen();
});

test("the insight is read aloud, and ends with the disclaimer", async () => {
  const { services } = await renderApp({ scenario: "insight_water_stress", route });
  await screen.findByText("The north-east corner is dry");

  await pressButton(t("common:readAloud.start"));

  expect(services.speech.speak).toHaveBeenCalledWith(
    expect.stringMatching(/^The north-east corner is dry\..*check your field before you act\.$/),
    "en",
  );
});

test("the evidence marks the source that disagrees", async () => {
  await renderApp({ scenario: "insight_disagreement", route });

  fireEvent.press(await screen.findByText(t("insights:evidence")));

  expect(await screen.findByText(t("insights:disagrees"))).toBeOnTheScreen();
  expect(screen.getByText(/^Your sensor found the soil moist/)).toBeOnTheScreen();
});
