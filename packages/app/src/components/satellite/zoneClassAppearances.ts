import type { ColorRole, IconName } from "@neerbhoomi/ui";
import type { ZoneCondition } from "../../services/satellite/heatmap";

export const ZONE_CLASS_APPEARANCES: Record<ZoneCondition, { name: IconName; color: ColorRole }> = {
  stressed: { name: "alert-circle", color: "danger" },
  watch: { name: "eye", color: "warning" },
  healthy: { name: "checkmark-circle", color: "primary" },
  small: { name: "leaf", color: "primary" },
  ripening: { name: "sunny", color: "warning" },
  unconfirmed: { name: "help-circle", color: "textSecondary" },
  checked: { name: "checkmark-done", color: "primary" },
  not_crop: { name: "trail-sign", color: "textSecondary" },
  covered: { name: "cloud", color: "textSecondary" },
};
