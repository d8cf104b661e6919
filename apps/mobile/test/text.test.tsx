import { Text } from "@neerbhoomi/ui";
import { render, screen } from "@testing-library/react-native";

test("aria-live makes a text a native live region", () => {
  render(<Text aria-live="polite">Water today</Text>);

  expect(screen.getByText("Water today")).toHaveProp("accessibilityLiveRegion", "polite");
});
