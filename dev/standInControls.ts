/** Tests and the browser's console configure and drive the stand-ins through these two globals. */
declare global {
  var standInOptions: Record<string, object | undefined> | undefined;
  var standInControls: Record<string, object | undefined> | undefined;
}

/** Returns the options that were set for the stand-in `name` before the app started. */
export function getStandInOptions<Options extends object>(name: string): Partial<Options> {
  return globalThis.standInOptions?.[name] ?? {};
}

/** Publishes the functions that drive the stand-in `name` while the app runs. */
export function registerStandInControls(name: string, controls: object): void {
  globalThis.standInControls = { ...globalThis.standInControls, [name]: controls };
}
