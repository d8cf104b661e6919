import { addCalendarDays, getCalendarDate } from "@neerbhoomi/app/src/services/calendarDates";
import { buildSquare } from "@neerbhoomi/app/src/services/fields/testBuilders";

export const TODAY = getCalendarDate(Date.now());
export const YESTERDAY = addCalendarDays(TODAY, -1);
const NOW = new Date().toISOString();

/** A route and a body for each way in which a write can change a field's advice, or leave it. */
export const ADVICE_CHANGES = [
  ["POST /fields/{fieldId}/irrigation-events", { id: "event", date: TODAY, mm: 40 }],
  ["POST /fields/{fieldId}/irrigation-events", { id: "earlier", date: YESTERDAY, fillsSoil: true }],
  ["PUT /fields/{fieldId}/irrigation-events/{eventId}", { date: TODAY, mm: 20 }],
  ["DELETE /fields/{fieldId}/irrigation-events/{eventId}"],
  ["PUT /fields/{fieldId}/rain-corrections/{date}", { rainMm: 30 }],
  ["DELETE /fields/{fieldId}/rain-corrections/{date}"],
  ["PUT /fields/{fieldId}/log-confirmation", { isSinceSowing: false }],
  ["PUT /fields/{fieldId}/irrigation-setup", { drumLitres: 200, drumFillSeconds: 30 }],
  ["PUT /fields/{fieldId}/seasons/{seasonId}/water-options", { date: TODAY, isSoilShallow: true }],
  ["PUT /fields/{fieldId}/drainage-reports/{date}"],
  ["DELETE /fields/{fieldId}/drainage-reports/{date}"],
  ["PUT /fields/{fieldId}/sensor", { id: "C4:7C", name: "Flower care" }],
  ["PATCH /fields/{fieldId}/sensor", { dismissedJumpDate: TODAY }],
  ["DELETE /fields/{fieldId}/sensor"],
  ["POST /fields/{fieldId}/sensor/readings", { readings: [{ at: NOW, moisturePct: 40 }] }],
  ["POST /fields/{fieldId}/sensor/readings", { readings: [{ at: NOW, moisturePct: 18 }] }],
  // The creation of the same field, whose reply was lost.
  ["POST /fields", { id: "{fieldId}", name: "Canal plot", boundary: buildSquare(50) }],
  ["PATCH /fields/{fieldId}", { name: "North plot" }],
  ["PATCH /fields/{fieldId}", { irrigationType: "drip" }],
  ["PATCH /fields/{fieldId}", { boundary: buildSquare(50) }],
  ["POST /fields/{fieldId}/seasons", { id: "season", cropCode: "mustard", sowingDate: TODAY }],
  ["PUT /fields/{fieldId}/seasons/{seasonId}/harvest", { date: TODAY }],
  ["DELETE /fields/{fieldId}/seasons/{seasonId}/harvest"],
  ["DELETE /fields/{fieldId}/seasons/{seasonId}"],
  ["PUT /fields/{fieldId}/soil-checks/{date}", { feel: "wet" }],
  ["PUT /fields/{fieldId}/soil-checks/{date}", { feel: "dry" }],
  ["DELETE /fields/{fieldId}/soil-checks/{date}"],
  ["PATCH /users/me", { theme: "dark" }],
];
