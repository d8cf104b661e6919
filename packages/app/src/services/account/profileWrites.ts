import type { FeatureWrites } from "../queue/writeDeclaration";

/** The server words its replies with these. */
const WORDING_PROPERTIES = ["language", "areaUnit", "bighasPerAcre"];

export const profileWrites = {
  namespace: "settings",
  routes: {
    "PATCH /users/me": {
      getRecordKey: () => ["user"],
      updates: { "GET /users/me": (user, { body }) => ({ ...user, ...body }) },
      invalidates: ({ body }) =>
        WORDING_PROPERTIES.some((name) => name in body) ? "all" : ["GET /users/me"],
      adviceStatus: "current",
      describe: ({ body: { name } }, { t }) =>
        name ? t("changes.name", { name }) : t("changes.preferences"),
      getEditPath: () => "/settings",
    },
  },
} satisfies FeatureWrites<"settings">;
