import type { FeatureWrites } from "../queue/writeDeclaration";

export const waterOptionWrites = {
  namespace: "irrigation",
  routes: {
    "PUT /fields/{fieldId}/seasons/{seasonId}/water-options": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "waterOptions", path.seasonId],
      updates: {
        "GET /fields/{fieldId}/irrigation": (plan, { path, body: { date: _date, ...options } }) =>
          plan.seasonId === path.seasonId
            ? { ...plan, options: { ...plan.options, ...options } }
            : plan,
      },
      invalidates: "all",
      adviceStatus: "outdated",
      describe: (_request, { t }) => t("options.title"),
    },
    "PUT /fields/{fieldId}/drainage-reports/{date}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "drainage", path.date],
      updates: {},
      invalidates: "all",
      adviceStatus: "outdated",
      describe: (_request, { t }) => t("actions.noStandingWater"),
    },
    "DELETE /fields/{fieldId}/drainage-reports/{date}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "drainage", path.date],
      updates: {},
      invalidates: "all",
      adviceStatus: "outdated",
      describe: (_request, { t }) => t("changes.entryDeleted"),
    },
  },
} satisfies FeatureWrites<"irrigation">;
