import {
  answerQuestions,
  chooseCrop,
  chooseOption,
  chooseSowingDate,
  drawBoundary,
} from "../support/drawing";
import { expect, test } from "../support/test";

test("fields list", async ({ app }) => {
  await app.open({ scenario: "field_list", route: "/fields" });
  await expect(app.getText("fields:statuses.healthy")).toBeVisible();
  await app.capture("fields");
  await app.capture("fields-every-status", { isFullHeight: true });

  await app.setOnline(false);
  await app.capture("fields-offline");
});

test("fields list without data", async ({ app, page }) => {
  await app.stallRequests("/fields");
  await app.open({ scenario: "no_fields", route: "/fields" });
  await expect(page.getByLabel(app.t("common:query.loading")).last()).toBeVisible();
  await app.capture("fields-loading");

  await app.failRequests("/fields");
  await page.reload();
  await expect(app.getButton("common:actions.retry")).toBeVisible();
  await app.capture("fields-error");

  await page.unrouteAll();
  await app.getButton("common:actions.retry").tap();
  await expect(app.getText("fields:empty.title")).toBeVisible();
  await app.capture("fields-empty");
});

test("a new field, from its details to a rejection", async ({ app, page }) => {
  await app.open({ scenario: "no_fields", route: "/fields" });
  await app.getButton("fields:addField").tap();
  await drawBoundary(app);
  await expect(app.getText("seasons:crop.more")).toBeVisible();
  await app.capture("add-field-crop");

  await page.goto(`${process.env.APP_URL}/fields`);
  await expect(app.getText("fields:empty.title")).toBeVisible();
  await app.capture("fields-draft");

  await app.getButton("fields:draft.resume").tap();
  await chooseOption(app, "seasons:crop.more");
  await expect(app.getText("crops:groups.cereal")).toBeVisible();
  await app.capture("add-field-crop-picker", { isFullHeight: true });

  await chooseCrop(app, "mustard");
  await expect(app.getText("fields:questions.sowing")).toBeVisible();
  await app.capture("add-field-date");

  await chooseOption(app, "seasons:ages.today");
  await app.capture("add-field-date-question");

  await app.getButton("seasons:date.change").tap();
  await chooseSowingDate(app, "seasons:ages.twoMonths");
  await app.capture("add-field-method");

  await chooseOption(app, "fields:irrigationTypes.flood");
  await app.capture("add-field-last-watering");

  await chooseOption(app, "common:ages.days", { count: 7 });
  await app.getText("fields:soils.alluvial.name").tap();
  await expect(app.getText("fields:soils.black.name")).toBeVisible();
  await app.capture("add-field-soil");

  await app.getButton("common:actions.back").tap();
  await app.capture("add-field-details");

  await app.setOnline(false);
  await app.getButton("fields:form.save").tap();
  await expect(app.getText("sync:notice.pending")).toBeVisible();
  await app.getButton("common:actions.back").tap();
  await expect(app.getText("fields:statuses.waitingToSync")).toBeVisible();
  await app.capture("fields-waiting-to-sync");

  const openTab = (name: string) =>
    page.getByRole("tab", { name: app.t(`common:tabs.${name}`) }).tap();
  await openTab("index");
  await expect(app.getText("irrigation:waiting.sync.message")).toBeInViewport({ ratio: 1 });
  await app.capture("irrigation-waiting-to-sync");
  await openTab("weather");
  await expect(app.getText("weather:empty.unsynced.message")).toBeInViewport({ ratio: 1 });
  await app.capture("weather-waiting-to-sync");
  await openTab("fields");

  await app.failRequests("/fields", {
    status: 409,
    code: "too_many_fields",
    details: { maxCount: 100 },
  });
  await app.setOnline(true);
  await expect(app.getText("fields:statuses.rejected")).toBeVisible();
  await app.capture("fields-rejected");

  await app.getText("fields:statuses.rejected").tap();
  await expect(app.getButton("sync:notice.review")).toBeVisible();
  await app.capture("field-detail-rejected");
});

test("first advice", async ({ app }) => {
  await app.open({ scenario: "no_fields", route: "/field/new" });
  await drawBoundary(app);
  await answerQuestions(app);
  await app.getButton("fields:form.save").tap();
  await expect(app.getText("fields:firstAdvice.pump")).toBeVisible();
  await app.capture("field-detail-first-advice");
});

test("edit field", async ({ app, page }) => {
  await app.open({ scenario: "field_list", route: "/field/{fieldId}/edit" });
  await expect(app.getText("seasons:duration.label")).toBeVisible();
  await app.capture("edit-field", { isFullHeight: true });

  await app.getButton("fields:menu.delete").tap();
  await expect(app.getText("fields:delete.message")).toBeVisible();
  await app.capture("edit-field-delete-confirmation");

  await app.getButton("common:actions.cancel").tap();
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.getText("fields:form.editBoundary").tap();
  await expect(app.getButton("drawing:useBoundary")).toBeVisible();
  await app.capture("edit-field-boundary");
});
