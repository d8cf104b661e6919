import { fetchLastCode } from "@neerbhoomi/dev/testing/accounts";
import { fireEvent, screen } from "@testing-library/react-native";
import { pressButton, t } from "./renderApp";

export async function sendCode(phone: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(t("account:signIn.phone")), phone);
  await pressButton(t("account:signIn.sendCode"));
  await screen.findByText(t("account:code.title"));
}

export function enterCode(code: string): void {
  code
    .split("")
    .forEach((digit, index) =>
      fireEvent.changeText(screen.getByTestId(`otp_input_${index}`), digit),
    );
}

export async function signIn(phone: string): Promise<void> {
  await sendCode(phone);
  enterCode(await fetchLastCode(phone));
}
