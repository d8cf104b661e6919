import { TrueSheet } from "@lodev09/react-native-true-sheet";
import { Sheet, UiLocalizationContext } from "@neerbhoomi/ui";
import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

const LOCALIZATION = { labels: { close: "Close" } } as never;

function createSheet({ isOpen }: { isOpen: boolean }) {
  return (
    <UiLocalizationContext value={LOCALIZATION}>
      <Sheet isOpen={isOpen} onClose={() => {}} title="Remove the sensor?">
        {null}
      </Sheet>
    </UiLocalizationContext>
  );
}

function renderOpenSheet(): TrueSheet {
  render(createSheet({ isOpen: true }));
  return screen.UNSAFE_getByType(TrueSheet).instance;
}

beforeEach(() => void jest.replaceProperty(Platform, "OS", "ios"));
afterEach(() => void jest.restoreAllMocks());

test("on iOS, a sheet that is unmounted while open is dismissed", () => {
  const sheet = renderOpenSheet();

  screen.unmount();

  expect(sheet.dismiss).toHaveBeenCalledTimes(1);
});

test("on iOS, a sheet that isOpen closes is dismissed only once", async () => {
  const sheet = renderOpenSheet();

  await act(async () => screen.rerender(createSheet({ isOpen: false })));
  screen.unmount();

  expect(sheet.dismiss).toHaveBeenCalledTimes(1);
});

test("a sheet opens again while its dismissal is unfinished", async () => {
  const firstSheet = renderOpenSheet();
  jest.mocked(firstSheet.dismiss).mockReturnValue(new Promise(() => {}));
  await act(async () => screen.rerender(createSheet({ isOpen: false })));

  await act(async () => screen.rerender(createSheet({ isOpen: true })));

  expect(screen.UNSAFE_getByType(TrueSheet).instance).not.toBe(firstSheet);
});
