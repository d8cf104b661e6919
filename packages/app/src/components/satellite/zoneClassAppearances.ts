import type { ColorRole, IconName } from "@neerbhoomi/ui";
import type { ShownClass } from "../../services/satellite/heatmap";

export const ZONE_CLASS_APPEARANCES: Record<ShownClass, { name: IconName; color: ColorRole }> = {
  stressed: { name: "alert-circle", color: "danger" },
  watch: { name: "eye", color: "warning" },
  healthy: { name: "checkmark-circle", color: "primary" },
  small: { name: "leaf", color: "primary" },
  ripening: { name: "sunny", color: "warning" },
  unconfirmed: { name: "help-circle", color: "textSecondary" },
  covered: { name: "cloud", color: "textSecondary" },
};
