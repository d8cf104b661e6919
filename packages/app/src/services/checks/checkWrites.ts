import type { Schemas } from "@neerbhoomi/api";
import { appendItem, createItem, removeItems, updateItems } from "../queue/listUpdates";
import type { FeatureWrites } from "../queue/writeDeclaration";

/** Marks `finding` as answered. Only the server derives the diagnosis that follows. */
function applyInspection<F extends Schemas["FieldFinding"]>(
  finding: F,
  { zoneIds, outcome }: Schemas["InspectionCreation"],
): F {
  const isInspected = finding.indexName !== null && finding.zoneIds.join() === zoneIds.join();
  return isInspected ? { ...finding, outcome } : finding;
}

export const checkWrites = {
  namespace: "insights",
  routes: {
    "PUT /fields/{fieldId}/soil-checks/{date}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "soilCheck", path.date],
      updates: {
        "GET /fields/{fieldId}/soil-checks": (page, { path: { date }, body }) =>
          appendItem(removeItems(page, { date }), { date, ...body }),
        "GET /fields/{fieldId}/soil-check-advice": (advice, { path }) =>
          path.date >= advice.date ? { ...advice, reason: null } : advice,
      },
      isShownWhenRejected: true,
      invalidates: "all",
      // Dry soil on a watering day, or wet soil with none due, only confirms today's advice.
      adviceStatus: ({ body: { feel } }, { day }) => {
        if (day?.watering) return feel === "dry" ? "current" : "outdated";
        return day?.decision === "not_yet" && feel === "wet" ? "current" : "outdated";
      },
      describe: ({ path }, { t, format }) =>
        t("changes.soilCheck", { date: format.formatDate(path.date) }),
    },
    "DELETE /fields/{fieldId}/soil-checks/{date}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "soilCheck", path.date],
      updates: {
        "GET /fields/{fieldId}/soil-checks": (page, { path: { date } }) =>
          removeItems(page, { date }),
      },
      invalidates: "all",
      adviceStatus: "outdated",
      describe: (_request, { t }) => t("changes.deleted"),
    },
    "POST /fields/{fieldId}/inspections": {
      getRecordKey: ({ path, body }) => ["fields", path.fieldId, "inspection", body.id],
      updates: {
        "GET /fields/{fieldId}/inspections": (page, { body: { id, date, outcome } }) =>
          createItem(page, { id, date, outcome }),
        "GET /fields/{fieldId}/insight": (insight, { body }) => ({
          ...applyInspection(insight, body),
          otherFindings: insight.otherFindings.map((finding) => applyInspection(finding, body)),
        }),
        "GET /fields": (page, { path, body }) =>
          updateItems(page, { id: path.fieldId }, (field) => {
            const findings = field.overview.findings.map((item) => applyInspection(item, body));
            return { ...field, overview: { ...field.overview, findings } };
          }),
      },
      invalidates: "all",
      adviceStatus: "current",
      describe: ({ body }, { t, format }) =>
        t("changes.inspection", { date: format.formatDate(body.date) }),
    },
    "DELETE /fields/{fieldId}/inspections/{inspectionId}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "inspection", path.inspectionId],
      updates: {
        "GET /fields/{fieldId}/inspections": (page, { path }) =>
          removeItems(page, { id: path.inspectionId }),
      },
      invalidates: "all",
      adviceStatus: "current",
      describe: (_request, { t }) => t("changes.deleted"),
    },
  },
} satisfies FeatureWrites<"insights">;
