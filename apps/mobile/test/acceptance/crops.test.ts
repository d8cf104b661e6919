/** The app's crop rules against the crop list of the real server. */
import { searchByName } from "@neerbhoomi/app/src/services/search/nameSearch";
import { computeDefaultDuration, type Crop } from "@neerbhoomi/app/src/services/seasons/planting";
import { findMissedSeason } from "@neerbhoomi/app/src/services/seasons/sowingSeasons";
import { createAccount } from "@neerbhoomi/dev/testing/accounts";
import durationCases from "../../../server/tests/agronomy/duration_cases.json";
import { setNetworkState } from "../support/network";

let crops: Crop[];

beforeAll(async () => {
  setNetworkState(true);
  crops = (await (await createAccount("no_fields")).api.request("GET /crops")).items;
});

function getCrop(cropCode: string): Crop {
  return crops.find(({ code }) => code === cropCode)!;
}

test.each([
  ["गेहूं", "wheat"],
  ["मूंगफली", "groundnut"],
  ["चावल", "rice"],
  ["gehu", "wheat"],
  ["sarson", "mustard"],
  ["corn", "maize"],
  ["நெல்", "rice"],
  ["sugercane", "sugarcane"],
  ["black gram", "black_gram"],
])("a search for %s finds %s first", (text, expectedCode) => {
  expect(searchByName(crops, text)[0]?.code).toBe(expectedCode);
});

test("a search for an unlisted crop finds nothing", () => {
  expect(searchByName(crops, "avocado")).toEqual([]);
});

test.each(durationCases)(
  "$cropCode sown on $sowingDate at latitude $lat takes $expectedDays days",
  ({ cropCode, lat, sowingDate, expectedDays }) => {
    expect(computeDefaultDuration(getCrop(cropCode), lat, sowingDate)).toBe(expectedDays);
  },
);

test("wheat sown in January in Punjab has missed the timely and the late season", () => {
  expect(findMissedSeason(getCrop("wheat"), "2027-01-08", "Punjab")).toEqual({
    start: "2026-10-25",
    end: "2026-12-20",
  });
});

test.each([
  ["wheat", "2026-11-08", "Punjab", false],
  ["rice", "2026-07-15", "Punjab", false],
  ["rice", "2027-01-08", "Punjab", true],
  ["rice", "2027-01-08", "Tamil Nadu", false],
  ["rice", "2027-01-08", undefined, false],
  ["mango", "2017-01-08", "Punjab", false],
])("%s on %s in %s is out of season: %s", (cropCode, date, state, expected) => {
  expect(findMissedSeason(getCrop(cropCode), date, state) !== null).toBe(expected);
});
