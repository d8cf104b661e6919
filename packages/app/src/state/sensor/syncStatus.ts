import { observable } from "@legendapp/state";
import type { BluetoothState } from "../../services/platform/bluetooth";

export type BluetoothProblem = Exclude<BluetoothState, "ready">;
export type SyncStatus = "syncing" | "synced" | "outOfRange" | "failed" | BluetoothProblem;

/** The latest sync of each sensor since the app started, by field id. */
export const syncStatuses$ = observable<Record<string, SyncStatus | undefined>>({});
