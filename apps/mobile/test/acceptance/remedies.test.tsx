import { fireEvent, screen } from "@testing-library/react-native";
import { waitForStoredReply } from "../support/archive";
import { chooseOption, pressButton, renderApp, setOnline, t } from "../support/renderApp";

async function chooseSymptom(label: string) {
  const app = await renderApp({
    scenario: "remedies_potato",
    route: "/assistant",
    standIns: { callAudio: { access: "denied" } },
  });
  await screen.findByText("Canal plot");
  await pressButton(t("call:start"));
  await pressButton(t("call:controls.interrupt"));
  fireEvent.changeText(
    screen.getByPlaceholderText(t("call:placeholder")),
    "The potato leaves have dark patches",
  );
  await pressButton(t("call:controls.send"));
  await chooseOption(label);
  return app;
}

test("a picture leads to the dose for its cause", async () => {
  await chooseSymptom("Dry, with rings");

  expect(await screen.findByText("Mancozeb 75% WP")).toBeOnTheScreen();
  expect(screen.getByText("30 g")).toBeOnTheScreen();
});

test("the shop is shown the amount for the whole field", async () => {
  await chooseSymptom("Dry, with rings");

  await pressButton(t("conversations:remedy.showShop"));

  expect(await screen.findByText("900 grams for 1.5 acres")).toBeOnTheScreen();
});

test("a spray is recorded once without a network", async () => {
  await chooseSymptom("Dry, with rings");
  await screen.findByText("30 g");
  setOnline(false);

  await pressButton(t("conversations:remedy.sprayed"));

  expect(await screen.findByText(t("conversations:remedy.recorded"))).toBeOnTheScreen();
  expect(screen.queryByText(t("conversations:remedy.sprayed"))).toBeNull();
});

test("a spray that is recorded offline warns for its registered 35 days", async () => {
  const app = await chooseSymptom("Dry, with rings");
  await screen.findByText("30 g");
  await waitForStoredReply(app, "GET /products");
  await waitForStoredReply(app, "GET /fields/{fieldId}/irrigation");
  setOnline(false);

  await pressButton(t("conversations:remedy.sprayed"));
  await app.restart();

  expect(await screen.findByText(/^No harvest before 13\sFeb/)).toBeOnTheScreen();
});
