import {
  createAccount,
  createPhoneNumber,
  createWrongCode,
  fetchLastCode,
  makeAccountDormant,
} from "@neerbhoomi/dev/testing/accounts";
import { createTranslate } from "@neerbhoomi/dev/testing/translations";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shiftPhoneClock } from "../support/clock";
import { waitForProfile } from "../support/profile";
import {
  getPathname,
  pressButton,
  renderApp,
  renderSignedOutApp,
  setOnline,
  t,
} from "../support/renderApp";
import { enterCode, sendCode, signIn } from "../support/signIn";

afterEach(() => jest.restoreAllMocks());

async function lockCodeEntry(phone: string) {
  const wrongCode = await createWrongCode(phone);
  for (const remainingTries of [4, 3, 2, 1]) {
    enterCode(wrongCode);
    await screen.findByText(t("account:errors.code_wrong", { remainingTries }));
  }
  enterCode(wrongCode);
  await screen.findByText(t("account:errors.code_locked"));
}

test("acceptance check 1: the correct code for a new number opens Profile setup", async () => {
  await renderSignedOutApp();

  await signIn(createPhoneNumber());

  expect(await screen.findByText(t("account:profile.title"))).toBeOnTheScreen();
});

test("acceptance check 2: five wrong codes lock the entry", async () => {
  const phone = createPhoneNumber();
  await renderSignedOutApp();
  await sendCode(phone);

  await lockCodeEntry(phone);

  expect(screen.getByTestId("otp_input_0")).toBeDisabled();
});

test("acceptance check 2: a locked entry offers a new code after the countdown", async () => {
  const phone = createPhoneNumber();
  await renderSignedOutApp();
  await sendCode(phone);
  await lockCodeEntry(phone);

  shiftPhoneClock(60_000);

  expect(await screen.findByRole("button", { name: t("account:code.resend") })).toBeEnabled();
});

test("a new code unlocks the entry", async () => {
  await renderSignedOutApp({ route: `/code?digits=91${createPhoneNumber()}&isLocked=true` });

  await pressButton(t("account:code.resend"));

  await waitFor(() => expect(screen.getByTestId("otp_input_0")).toBeEnabled());
});

test("sending to a locked number again within a minute shows the lock", async () => {
  const phone = createPhoneNumber();
  await renderSignedOutApp();
  await sendCode(phone);
  await lockCodeEntry(phone);
  await pressButton(t("account:code.changeNumber"));

  await sendCode(phone);

  expect(screen.getByText(t("account:errors.code_locked"))).toBeOnTheScreen();
  expect(screen.queryByText(/We sent a message/)).toBeNull();
});

describe("a dormant account on a new phone", () => {
  beforeEach(async () => {
    const account = await createAccount("no_conversations");
    await makeAccountDormant(account);
    await renderSignedOutApp();
    await signIn(account.user.phone);
  });

  test("opens after the name of a town near its field", async () => {
    fireEvent.changeText(
      await screen.findByLabelText(t("account:check.place")),
      "Mullanpur, Ludhiana",
    );
    await pressButton(t("account:check.open"));

    expect(await screen.findByRole("tab", { name: "Irrigation" })).toBeSelected();
  });

  test("can be replaced by a new account", async () => {
    await pressButton(t("account:check.startNew"));
    await pressButton(t("account:check.startNewConfirm"));

    expect(await screen.findByText(t("account:profile.title"))).toBeOnTheScreen();
  });
});

test("a lost phone is signed out from the list of phones", async () => {
  const { api } = await renderApp({ scenario: "lost_phone", route: "/settings/phones" });

  await pressButton("Sign out Redmi 9A");
  await pressButton(t("account:phones.signOut"));

  await screen.findByText(t("account:phones.onlyThis"));
  expect((await api.request("GET /users/me/sessions")).items).toMatchObject([{ isCurrent: true }]);
});

test("an invalid number is refused beside the field", async () => {
  await renderSignedOutApp();

  fireEvent.changeText(await screen.findByLabelText(t("account:signIn.phone")), "98765");
  await pressButton(t("account:signIn.sendCode"));

  expect(await screen.findByText(t("account:errors.invalid_phone"))).toBeOnTheScreen();
});

test("the SIM's number and country are prefilled", async () => {
  await renderSignedOutApp({ standIns: { simNumber: { phone: "+971501234567" } } });

  expect(await screen.findByDisplayValue("501234567")).toBeOnTheScreen();
  expect(screen.getByText("+971")).toBeOnTheScreen();
});

test("Send code is disabled without a connection", async () => {
  await renderSignedOutApp();

  setOnline(false);

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: t("account:signIn.sendCode") })).toBeDisabled();
});

test("a code typed without a connection can be retried without typing it again", async () => {
  const phone = createPhoneNumber();
  await renderSignedOutApp();
  await sendCode(phone);
  const code = await fetchLastCode(phone);
  setOnline(false);
  enterCode(code);
  await screen.findByText(t("common:errors.network_error"));

  setOnline(true);
  await pressButton(t("common:actions.retry"));

  expect(await screen.findByText(t("account:profile.title"))).toBeOnTheScreen();
});

test("a returning user reaches the tabs in the language of their profile", async () => {
  const { user } = await createAccount("no_fields", { language: "ta" });
  await renderSignedOutApp();

  await signIn(user.phone);

  expect(
    await screen.findByRole("tab", { name: createTranslate("ta")("common:tabs.index") }),
  ).toBeSelected();
});

test("a link to a field opens Sign-in while nobody is signed in", async () => {
  await renderSignedOutApp({ route: "/field/new" });

  expect(await screen.findByText(t("account:signIn.title"))).toBeOnTheScreen();
});

test("Profile setup saves the name and unit, and opens Add field", async () => {
  const { api } = await renderApp({ scenario: "no_profile" });

  fireEvent.changeText(await screen.findByLabelText(t("account:profile.name")), " Gurpreet ");
  fireEvent.press(screen.getByRole("radio", { name: t("account:areaUnit.bigha") }));
  fireEvent.changeText(await screen.findByLabelText(t("account:bigha.label")), "२,५");
  await pressButton(t("account:profile.save"));

  await waitFor(() => expect(getPathname()).toBe("/field/new"));
  await waitForProfile(api, { name: "Gurpreet", areaUnit: "bigha", bighasPerAcre: 2.5 });
});

test("Profile setup requires a name", async () => {
  await renderApp({ scenario: "no_profile" });

  await pressButton(t("account:profile.save"));

  expect(await screen.findByText(t("account:profile.nameRequired"))).toBeOnTheScreen();
});
