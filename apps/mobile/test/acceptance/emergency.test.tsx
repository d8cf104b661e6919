import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { pressButton, renderApp, setOnline, t } from "../support/renderApp";

async function openAssistant() {
  await renderApp({
    scenario: "no_conversations",
    route: "/assistant",
    standIns: { callAudio: { access: "denied" } },
  });
  await screen.findByText("Canal plot");
}

test("an emergency card dials 108, in the language that the farmer used", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openAssistant();
  await pressButton(t("call:start"));
  await pressButton(t("call:controls.interrupt"));
  fireEvent.changeText(screen.getByPlaceholderText(t("call:placeholder")), "सांप ने काट लिया");
  await pressButton(t("call:controls.send"));

  await pressButton("108 पर फ़ोन करें");

  expect(openUrl).toHaveBeenCalledWith("tel:108");
});

test("first aid opens from the Assistant tab without a network", async () => {
  await openAssistant();
  setOnline(false);

  await pressButton(t("emergency:title"));
  await pressButton(t("emergency:kinds.electric_shock"));

  expect(await screen.findByText(t("emergency:steps.switchOffPower"))).toBeOnTheScreen();
});
