import { createAccountStorage } from "@neerbhoomi/app/src/services/session/credentials";
import { readJson } from "@neerbhoomi/app/src/services/storedJson";
import { createAccount } from "@neerbhoomi/dev/testing/accounts";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeMap } from "../support/drawing";
import { fetchServerIds, loadReleasedStorage, RECORDED_IDS } from "../support/releasedStorage";
import { renderSignedOutApp, setOnline, t } from "../support/renderApp";

const FIELD_ROUTE = `/field/${RECORDED_IDS.fieldId}`;
/** A sensor in range would add readings to the recorded ones. */
const standIns = { bluetooth: { devices: [], scanDurationMs: 0 } };
const NOT_CACHED = t("common:query.offlineMessage");

function readQueue(keyValueStore, userId: string) {
  return readJson(createAccountStorage(keyValueStore, userId), "requestQueue");
}

async function openOffline(route: string, { isRejected = false } = {}) {
  setOnline(false);
  await renderSignedOutApp({
    standIns,
    route,
    services: { ...loadReleasedStorage({ isRejected }), map: fakeMap },
  });
}

/** Gives today's server the changes that the recorded phone had delivered, and opens the app. */
async function openOnline({ isRejected }: { isRejected: boolean }) {
  const account = await createAccount("sample_farms");
  const serverIds = await fetchServerIds(account);
  const services = loadReleasedStorage({ serverIds, isRejected });
  const listItems = () => readQueue(services.keyValueStore, serverIds.userId);
  for (const item of listItems().filter(({ status }) => status === "delivered"))
    await account.api.send(item.route, item);
  await renderSignedOutApp({ standIns, route: "/changes", services });

  const waitForDelivery = () =>
    waitFor(() => expect(listItems().filter(({ status }) => status !== "delivered")).toEqual([]));
  return { api: account.api, serverIds, waitForDelivery };
}

async function expectRecordedChanges(api, { fieldId, conversationId, deletedConversationId }) {
  const fetchItems = async (route: string) => (await api.send(route, { path: { fieldId } })).items;
  const containItems = (...items: object[]) =>
    expect.arrayContaining(items.map((item) => expect.objectContaining(item)));
  const fields = await fetchItems("GET /fields");
  const events = await fetchItems("GET /fields/{fieldId}/irrigation-events");
  const plan = await api.request("GET /fields/{fieldId}/irrigation", { path: { fieldId } });
  const { turns } = await api.request("GET /conversations/{conversationId}", {
    path: { conversationId },
  });

  expect(await api.request("GET /users/me")).toMatchObject({ name: "Asha Devi" });
  expect(fields).toEqual(
    containItems(
      { name: "North plot" },
      { name: "Low field" },
      { name: "Well side", activeSeason: expect.objectContaining({ cropCode: "mustard" }) },
    ),
  );
  expect(fields).not.toEqual(containItems({ name: "Old plot" }));
  expect(events).toEqual(containItems({ mm: 21 }, { durationMinutes: 195 }));
  expect(events).not.toEqual(containItems({ mm: 11 }));
  expect(await fetchItems("GET /fields/{fieldId}/rain-corrections")).toMatchObject([
    { rainMm: 14 },
  ]);
  expect(plan.setup).toMatchObject({ drumLitres: 200, drumFillSeconds: 30, powerHoursPerDay: 8 });
  expect(await fetchItems("GET /sensors")).toEqual(containItems({ name: "SoilProbe" }));
  expect(await fetchItems("GET /conversations")).not.toEqual(
    containItems({ id: deletedConversationId }),
  );
  expect(turns.at(-1).isSaved).toBe(true);
}

test.each([
  ["the selected field", "/", "Well side"],
  ["the weather's offline state", "/weather", NOT_CACHED],
  ["a queued field", "/fields", "Low field"],
  ["the area unit", "/fields", /^3 fields.* bighas/],
  ["a queued field name", FIELD_ROUTE, "North plot"],
  ["a queued watering", `${FIELD_ROUTE}/season`, /3\sh 15\smin/],
  ["a queued sensor battery level", `${FIELD_ROUTE}/sensor`, /61\s?%/],
  ["a queued name", "/settings", "Asha Devi"],
  ["the theme", "/settings", t("settings:theme.dark.name")],
  ["the unfinished drawing", "/field/new", /0\.60\sha/],
])("offline with pending changes, the app shows %s", async (_name, route, expectedText) => {
  await openOffline(route);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test.each([
  ["the rejection", "/", t("sync:notice.rejected")],
  ["a field's crop and area", "/fields", /^Wheat · .*\(0\.60\sha\)/],
  ["the water badge", "/fields", t("farm:turns.today")],
  ["a field's detail", FIELD_ROUTE, "Canal plot"],
  ["a field's form", `${FIELD_ROUTE}/edit`, "Time to harvest"],
  ["the water log", `${FIELD_ROUTE}/season`, /11\smm/],
  ["the pump's offline state", `${FIELD_ROUTE}/pump`, NOT_CACHED],
  ["the season history", `${FIELD_ROUTE}/season`, /^Sown on /],
  ["the conversations", "/assistant", /Mustard price/],
  ["a transcript", `/conversation/${RECORDED_IDS.conversationId}`, "What is the price of mustard?"],
])("offline with rejected changes, the app shows %s", async (_name, route, expectedText) => {
  await openOffline(route, { isRejected: true });

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test("the server accepts every pending change", async () => {
  const { api, serverIds, waitForDelivery } = await openOnline({ isRejected: false });

  await waitForDelivery();

  await expectRecordedChanges(api, serverIds);
});

test("the server accepts every rejected change when it is retried", async () => {
  const { api, serverIds, waitForDelivery } = await openOnline({ isRejected: true });

  for (const button of await screen.findAllByRole("button", { name: t("common:actions.retry") }))
    fireEvent.press(button);
  await waitForDelivery();

  await expectRecordedChanges(api, serverIds);
});
