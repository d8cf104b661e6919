import { expect, test } from "../support/test";

test("a tapped alert opens that field's warning, and its day has the detail", async ({
  app,
  page,
}) => {
  const { fieldIds } = await app.open({ scenario: "weather_two_fields" });
  await expect(page.getByRole("radio", { name: /^Well side/ })).toBeChecked();

  await app.callStandIn("notifications", "tapNotification", {
    topic: "weather",
    fieldId: fieldIds[1],
  });

  await expect(page.getByRole("alert").getByText(/Heavy rain \w+ · 70\smm/)).toBeInViewport();
  await app.scrollAndTap(page.getByRole("button", { name: /rain 70\smm/ }));
  await expect(page.getByRole("dialog")).toContainText(app.t("weather:spray.reasons.rain"));
});
