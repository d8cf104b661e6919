import { fireEvent, screen } from "@testing-library/react-native";
import { pressButton, renderApp, t } from "../support/renderApp";

const route = "/field/{fieldId}";

test("tapping a finding's location outlines its zones", async () => {
  await renderApp({ scenario: "insight_water_stress", route });

  fireEvent.press(await screen.findByText(/^The north-east corner, about [\d.]+ acres$/));

  expect(await screen.findByText(t("insights:map.hide"))).toBeOnTheScreen();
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
