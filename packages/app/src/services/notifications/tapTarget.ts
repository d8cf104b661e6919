interface TapTarget {
  route: "/" | "/weather";
  fieldId: string;
}

/** Returns what a tap on the notification with `data` opens, or null if it names no field. */
export function findTapTarget({ topic, fieldId }: Record<string, unknown>): TapTarget | null {
  if (typeof fieldId !== "string") return null;
  return { route: topic === "weather" ? "/weather" : "/", fieldId };
}
