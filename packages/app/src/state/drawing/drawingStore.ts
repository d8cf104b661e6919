import { observable, type Observable } from "@legendapp/state";
import { applyFix, type WalkRecording } from "../../services/drawing/walkRecording";
import { closeTrace, simplifyTrace } from "../../services/drawing/walkTrace";
import {
  checkBoundary,
  MIN_CORNER_COUNT,
  type BoundaryCheck,
} from "../../services/fields/boundaryRules";
import { roundPosition, type Position } from "../../services/geometry/plane";
import type { KeyValueStoreService } from "../../services/platform/keyValueStore";
import type { LocationFix } from "../../services/platform/location";
import { readJson, trySetItem } from "../../services/storedJson";

/** About 10 m of a walk. */
const UNDONE_POINT_COUNT = 5;

type DrawingMode = "tap" | "walk";

/** What is stored after every change, so that it survives the app being killed. */
interface Draft {
  mode: DrawingMode;
  corners: Position[];
  isClosed: boolean;
  trace: Position[];
}

interface DrawingState extends Draft, WalkRecording {
  selectedIndex: number | null;
  /** "interrupted" is a walk from before the app's last start. */
  walkStatus: "idle" | "recording" | "interrupted";
}

export interface DrawingStore {
  state$: Observable<DrawingState>;
  /** Derived from the current corners, so an error never outlives its cause. */
  check$: Observable<BoundaryCheck>;
  /** False while the boundary is `corners`, by default the initial one, and no walk has begun. */
  hasChanges(corners?: Position[]): boolean;
  /** Replaces the drawing and any walk with a finished boundary. */
  restoreBoundary(corners: Position[]): void;
  setMode(mode: DrawingMode): void;
  insertCorner(index: number, position: Position): void;
  selectCorner(index: number | null): void;
  /** Everything until `finishDrag` is one step of undo. */
  startDrag(index: number): void;
  dragSelectedCorner(movePosition: (position: Position) => Position): void;
  finishDrag(): void;
  removeSelectedCorner(): void;
  closeShape(): void;
  /** False during a recording, where a stray touch would wipe the walk. */
  canClear(): boolean;
  /** Removes the current mode's corners or trace. */
  clearShape(): void;
  startWalk(): void;
  pauseWalk(): void;
  recordFix(fix: LocationFix): void;
  /** Continues a detached walk at `position`, with a straight edge from the end of the line. */
  bridgeGap(position: Position): void;
  finishWalk(): void;
  canUndo(): boolean;
  undoChange(): void;
  discardDraft(): void;
}

export function createDrawingStore(
  storage: KeyValueStoreService,
  storageKey: string,
  initialCorners: Position[],
): DrawingStore {
  const initialDraft = readJson<Draft>(storage, storageKey) ?? {
    mode: "tap",
    corners: initialCorners,
    isClosed: initialCorners.length > 0,
    trace: [],
  };
  const state$ = observable<DrawingState>({
    ...initialDraft,
    selectedIndex: null,
    isDetached: false,
    walkStatus: initialDraft.trace.length > 0 ? "interrupted" : "idle",
  });
  const history$ = observable<Draft[]>([]);

  function getDraft(): Draft {
    const { mode, corners, isClosed, trace } = state$.peek();
    return { mode, corners, isClosed, trace };
  }

  function saveChanges(changes: Partial<DrawingState>): void {
    state$.assign({ selectedIndex: null, ...changes });
    trySetItem(storage, storageKey, JSON.stringify(getDraft()));
  }

  function saveUndoableChanges(changes: Partial<DrawingState>): void {
    history$.push(getDraft());
    saveChanges(changes);
  }

  function hasPoints(): boolean {
    return (state$.mode.get() === "walk" ? state$.trace : state$.corners).get().length > 0;
  }

  function undoChange(): void {
    const { mode, corners, trace } = getDraft();
    if (mode === "walk" && trace.length > 0) {
      return saveChanges({ trace: trace.slice(0, -UNDONE_POINT_COUNT) });
    }
    // The history does not survive a restart, but an open shape's last step is its last corner.
    const previous = history$.pop() ?? { corners: corners.slice(0, -1), trace };
    // Undoing an earlier tap must not drop a walk that has begun since.
    saveChanges({
      ...previous,
      trace: trace.length > 0 ? trace : previous.trace,
      walkStatus: "idle",
    });
  }

  return {
    state$,
    check$: observable(() => checkBoundary(state$.corners.get())),
    hasChanges: (corners = initialCorners) =>
      state$.trace.get().length > 0 ||
      JSON.stringify(state$.corners.get()) !== JSON.stringify(corners),
    restoreBoundary: (corners) =>
      saveUndoableChanges({ mode: "tap", corners, isClosed: true, trace: [], walkStatus: "idle" }),
    setMode: (mode) => saveChanges({ mode, walkStatus: "idle" }),
    insertCorner(index, position) {
      const corners = [...getDraft().corners];
      corners.splice(index, 0, roundPosition(position));
      saveUndoableChanges({ corners });
    },
    selectCorner: (index) => state$.selectedIndex.set(index),
    startDrag: (index) => saveUndoableChanges({ selectedIndex: index }),
    dragSelectedCorner(movePosition) {
      const { corners, selectedIndex } = state$.peek();
      state$.corners.set(
        corners.map((corner, index) =>
          index === selectedIndex ? roundPosition(movePosition(corner)) : corner,
        ),
      );
    },
    finishDrag: () => saveChanges({}),
    removeSelectedCorner() {
      const { isClosed, selectedIndex } = state$.peek();
      const corners = getDraft().corners.filter((_corner, index) => index !== selectedIndex);
      saveUndoableChanges({ corners, isClosed: isClosed && corners.length >= MIN_CORNER_COUNT });
    },
    closeShape: () => saveUndoableChanges({ isClosed: true }),
    canClear: () => hasPoints() && state$.walkStatus.get() !== "recording",
    clearShape: () =>
      saveUndoableChanges(
        getDraft().mode === "walk" ? { trace: [] } : { corners: [], isClosed: false },
      ),
    startWalk: () => state$.walkStatus.set("recording"),
    pauseWalk: () => state$.walkStatus.set("idle"),
    recordFix(fix) {
      const { trace, isDetached, walkStatus } = state$.peek();
      if (walkStatus !== "recording") return;
      const recording = applyFix({ trace, isDetached }, fix);
      if (recording.trace === trace) state$.isDetached.set(recording.isDetached);
      else saveChanges(recording);
    },
    bridgeGap: (position) =>
      saveChanges({ trace: [...getDraft().trace, roundPosition(position)], isDetached: false }),
    finishWalk() {
      const corners = simplifyTrace(closeTrace(getDraft().trace));
      const isClosed = corners.length >= MIN_CORNER_COUNT;
      saveUndoableChanges({ mode: "tap", corners, isClosed, trace: [], walkStatus: "idle" });
    },
    canUndo() {
      const isOpen = state$.mode.get() === "walk" || !state$.isClosed.get();
      return history$.get().length > 0 || (isOpen && hasPoints());
    },
    undoChange,
    discardDraft() {
      state$.walkStatus.set("idle");
      storage.removeItem(storageKey);
    },
  };
}
