import type { Schemas } from "@neerbhoomi/api";
import { expect, test } from "vitest";
import { updateGuidance } from "./imageAge";

function createPass(date: string): Schemas["NextPassResponse"] {
  return { date, clearChancePct: null, outlook: "unknown", text: `Next pass on ${date}.` };
}

/** As sent on 9 January. */
const GUIDANCE: Schemas["CloudGuidanceResponse"] = {
  language: "en",
  situation: "clouded",
  title: "Clouded. Showing 28 December",
  message: "Next pass on 2027-01-12. Advice follows the weather.",
  explanation: "Advice follows the weather.",
  imageDate: "2026-12-28",
  imageAgeDays: 12,
  confidence: "low",
  confidencePeriods: [
    { startDate: "2027-01-08", confidence: "low" },
    { startDate: "2027-01-17", confidence: "none" },
  ],
  nextPass: createPass("2027-01-12"),
  upcomingPasses: [createPass("2027-01-12"), createPass("2027-01-17")],
  steps: [],
  walkZoneIds: [],
};

test("the image ages while the phone is offline", () => {
  expect(updateGuidance(GUIDANCE, "2027-01-13").imageAgeDays).toBe(16);
});

test("the confidence falls on the date that the server gave", () => {
  expect(updateGuidance(GUIDANCE, "2027-01-17").confidence).toBe("none");
});

test("a past pass is replaced by the next one", () => {
  expect(updateGuidance(GUIDANCE, "2027-01-13").message).toBe(
    "Advice follows the weather. Next pass on 2027-01-17.",
  );
});

test("no pass is named once every predicted one is in the past", () => {
  expect(updateGuidance(GUIDANCE, "2027-01-18").message).toBe("Advice follows the weather.");
});
